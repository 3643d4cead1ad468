import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Flex';
import { Txt } from '../../components/Txt';
import { BatchRow } from './BatchRow';
import { useBatchEntries } from './batchStore';
import { EntrySheet } from './EntrySheet';
import type { ScanEvent } from './useScanner';

const MOST_SHOWN = 3;

interface Props {
  last: ScanEvent | null;
  editing: string | null;
  onEdit(id: string | null): void;
}

/** The top of the batch, under the camera. A book shown again comes first. */
export function LatestScans({ last, editing, onEdit }: Props): ReactElement {
  const { t } = useTranslation('scan');
  const entries = useBatchEntries();
  const again = entries.find(({ scanned }) => last?.kind === 'again' && scanned.isbn === last.isbn);
  const shown = again ? [again] : entries.slice(0, MOST_SHOWN);
  const edited = entries.find(({ scanned }) => scanned.id === editing);
  return (
    <Column>
      <Txt type="caption">
        {again ? t('batch.again') : t('batch.waiting', { count: entries.length })}
      </Txt>
      {shown.map((entry) => (
        <BatchRow key={entry.scanned.id} entry={entry} onEdit={onEdit} />
      ))}
      {edited && <EntrySheet entry={edited} onClose={() => onEdit(null)} />}
    </Column>
  );
}
