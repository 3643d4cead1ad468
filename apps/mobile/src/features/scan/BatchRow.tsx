import { type BatchEntry, duplicateVerdict } from '@bookbox/rules';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordMap } from '../../api/records';
import { useConnection } from '../../api/sync';
import { IconAction } from '../../components/Action';
import { FilterChip } from '../../components/FilterChip';
import { Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Tag } from '../../components/Tag';
import { Touch } from '../../components/Touch';
import { Txt } from '../../components/Txt';
import { editScanned, removeFromBatch } from './batchStore';
import { ScannedLine } from './ScannedLine';

export function BatchRow({
  entry,
  onEdit,
}: {
  entry: BatchEntry;
  onEdit(id: string): void;
}): ReactElement {
  const { t } = useTranslation('scan');
  const { offline } = useConnection();
  const shelves = useRecordMap('shelves');
  const { scanned, details, matches, claims, isOwned, isSaved } = entry;
  const title = details.title || t('result.isbn', { isbn: scanned.isbn });
  const shelfNames = details.shelfIds.flatMap((id) => shelves.get(id)?.name ?? []).join(', ');
  const hasOther = duplicateVerdict(matches)?.kind === 'other_edition';
  const needsTitle = isSaved && !details.title && scanned.found === null;
  const note = claims
    ? t('batch.claims')
    : needsTitle
      ? t('batch.untitled')
      : hasOther && t('batch.otherEdition');
  return (
    <Panel testID="scanned-book">
      <Inline top>
        <Touch
          style={styles.book}
          accessibilityHint={t('batch.edit', { title })}
          onPress={() => onEdit(scanned.id)}
        >
          <ScannedLine entry={entry} isLooking={!offline}>
            {isSaved && shelfNames ? (
              <Txt type="small" ink="faint">
                {shelfNames}
              </Txt>
            ) : null}
            {note && (
              <Txt type="small" ink="note">
                {note}
              </Txt>
            )}
          </ScannedLine>
        </Touch>
        <IconAction
          kind="quiet"
          icon={X}
          label={t('batch.remove', { title })}
          onPress={() => void removeFromBatch([scanned], t('batch.removed'))}
        />
      </Inline>
      {isOwned && (
        <Inline wrap spread>
          <Tag tone="caution" label={t('batch.owned')} />
          <FilterChip
            label={t('batch.addAnyway')}
            on={isSaved}
            onPress={() => void editScanned(scanned.id, { isExtra: !isSaved })}
          />
        </Inline>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ book: { flex: 1 } });
