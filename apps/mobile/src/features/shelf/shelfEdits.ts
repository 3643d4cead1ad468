import { type Book, bulkEditChanges, moveOnShelf } from '@bookbox/rules';
import type { Copy } from '@bookbox/schemas';
import { t } from 'i18next';
import { saveChanges } from '../../api/records';
import { readClock } from '../../state/clock';
import { showToast } from '../../state/toasts';

export async function moveBook(row: readonly Book[], copyId: string, to: number): Promise<void> {
  const changes = moveOnShelf(row, copyId, to, readClock().now);
  if (changes.length > 0) await saveChanges(changes);
}

export function turnCopy({ id }: Copy, display: Copy['display']): Promise<boolean> {
  return saveChanges([{ op: 'put', kind: 'copies', id, fields: { display } }]);
}

export async function turnAll(row: readonly Book[], display: Copy['display']): Promise<void> {
  const copies = row.map(({ copy }) => copy).filter((copy) => copy.display !== display);
  const { changes, undo } = bulkEditChanges(copies, { fields: { display } });
  if (changes.length === 0 || !(await saveChanges(changes))) return;
  showToast({ text: t('shelf:turned', { count: changes.length }), undo: () => saveChanges(undo) });
}
