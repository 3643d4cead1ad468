import { foundBook, reviewBatch } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useIsbnLookUp } from '../../api/isbn';
import { useRecordMap } from '../../api/records';
import { Action } from '../../components/Action';
import { Column, Inline } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { useBusy } from '../../components/useBusy';
import { showToast } from '../../state/toasts';
import { DuplicateWarning } from '../library/DuplicateWarning';
import { useDuplicateIndex } from '../library/useBooks';
import { saveEntries } from './batchStore';
import { ScannedLine } from './ScannedLine';

/** Whether the user owns this book, which needs no network, and the ways to add it. */
export function ScanResult({ isbn, onDone }: { isbn: string; onDone(): void }): ReactElement {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const { data: match, isPending } = useIsbnLookUp(isbn);
  const catalog = useRecordMap('boxes');
  const books = [{ id: isbn, isbn, found: match && foundBook(match, catalog) }];
  const entry = reviewBatch({ books, all: {} }, useDuplicateIndex())[0]!;
  const { details, matches, isOwned } = entry;
  const { title, author, box } = details;
  const sameIsbn = matches.find(({ reason }) => reason === 'same_isbn');
  const isUnanswered = !title && !sameIsbn && match === undefined;

  // Without a title, a copy that was entered with no ISBN cannot be ruled out.
  const allClear = matches.length === 0 && t(title ? 'result.notOwned' : 'result.isbnNotOwned');
  useEffect(() => {
    if (allClear && !isPending) AccessibilityInfo.announceForAccessibility(`${title} ${allClear}`);
  }, [allClear, isPending, title]);

  function openForm(): void {
    const params = sameIsbn?.edition.title
      ? { editionId: sameIsbn.edition.id }
      : { isbn, title, author, boxId: box.boxId ?? undefined, boxName: box.boxName };
    navigation.navigate('CopyForm', params);
    onDone();
  }

  const saveNow = useBusy(async () => {
    if (!(await saveEntries([entry]))) return;
    showToast({ text: t('result.saved') });
    onDone();
  });

  const formLabel = sameIsbn || isOwned ? 'addAnother' : title ? 'add' : 'enter';
  return (
    <Column testID="scan-result">
      <DuplicateWarning matches={matches} />
      {allClear && <Notice tone="good" icon={Check} title={allClear} />}
      {!sameIsbn && (
        <Panel>
          <ScannedLine entry={entry} isLooking={isPending}>
            {match?.edition ? <Txt type="small">{match.edition}</Txt> : null}
          </ScannedLine>
          {isUnanswered && !isPending && <Txt type="small">{t('result.unreachable')}</Txt>}
        </Panel>
      )}
      <Inline wrap>
        {isUnanswered && <Action grow kind="main" label={t('result.saveBare')} {...saveNow} />}
        <Action
          grow
          kind={isUnanswered || isOwned || sameIsbn ? 'plain' : 'main'}
          label={t(`result.${formLabel}`)}
          onPress={openForm}
        />
      </Inline>
    </Column>
  );
}
