import type { BatchEntry } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DuplicateWarning } from '../library/DuplicateWarning';
import { addToBatch, editScanned, useScanBatch } from './batchStore';
import { DetailsSheet } from './DetailsSheet';

/** Badges belong to one copy, so a second copy takes only the title, author and box. */
function addSecondCopy(id: string): void {
  const first = useScanBatch.getState().books.find((book) => book.id === id);
  if (!first) return;
  const shared = Object.entries(first.own ?? {}).filter(([name]) =>
    ['title', 'author', 'box'].includes(name),
  );
  void addToBatch({ ...first, own: Object.fromEntries(shared), isExtra: true });
}

export function EntrySheet({
  entry,
  onClose,
}: {
  entry: BatchEntry;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('scan');
  const { id, isbn, own } = entry.scanned;
  return (
    <DetailsSheet
      named
      title={t('result.isbn', { isbn })}
      details={entry.details}
      extra={{ label: t('batch.secondCopy'), onPress: () => addSecondCopy(id) }}
      onApply={(changed) => editScanned(id, { own: { ...own, ...changed } })}
      onClose={onClose}
    >
      <DuplicateWarning matches={entry.matches.filter(({ copy }) => copy.owned)} />
    </DetailsSheet>
  );
}
