import { type Change, ownSchemas } from '@bookbox/schemas';
import { joinBooks, type LibraryRecords, type NewCopy, newCopyChanges } from '../../src';

/** A user's records in memory, validated as the app validates them. */
export function memoryLibrary() {
  const records: LibraryRecords = {
    copies: [],
    editions: [],
    shelves: [],
    series: [],
    photos: [],
    preorders: [],
  };
  const deleted = new Set<string>();
  let ids = 0;
  const stamp = { newId: () => `id${++ids}`, now: '2027-01-06T09:00:00.000Z' };

  function save(changes: Change[]) {
    for (const change of changes) {
      const rows = records[change.kind as keyof LibraryRecords] as { id: string }[];
      const at = rows.findIndex(({ id }) => id === change.id);
      if (change.op === 'delete') {
        deleted.add(change.id);
        if (at >= 0) rows.splice(at, 1);
      } else if (!deleted.has(change.id)) {
        const fields = ownSchemas[change.kind].parse({ ...rows[at], ...change.fields });
        rows[at < 0 ? rows.length : at] = { ...fields, id: change.id };
      }
    }
  }

  function add(edition: NewCopy['edition'], copy?: NewCopy['copy']) {
    save(newCopyChanges({ edition, copy }, stamp).changes);
    return records.copies.at(-1)!;
  }

  const books = () =>
    joinBooks(records.copies, new Map(records.editions.map((row) => [row.id, row])));
  return { records, stamp, save, add, books };
}
