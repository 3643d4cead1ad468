import type { Account, AnyRow, EditBatch } from '@bookbox/schemas';
import { type Delta, rowsOf } from './tables';

/** How far this device has got. */
export interface Position {
  cursor: string;
  time: number;
  stamp: number;
  account: Account;
}

/** One atomic step of the journal, applied in the order of these fields. */
export interface Entry {
  reset?: boolean;
  deltas?: Delta[];
  position?: Position;
  settled?: string[];
  queued?: EditBatch[];
}

/** Format 1 has each kind's rows in place, and format 2 their count. */
type StoredEntry = Omit<Entry, 'deltas'> & { deltas?: Delta<AnyRow[] | number>[] };

function mapRows<From, To>(
  deltas: Delta<From>[] | undefined,
  change: (rows: From) => To,
): Delta<To>[] | undefined {
  return deltas?.map(({ records, deleted }) => ({
    records: Object.fromEntries(
      Object.entries(records).map(([kind, rows]) => [kind, change(rows)]),
    ),
    deleted,
  }));
}

/** The entry and then each list of rows, as JSON between tabs, so that each can be parsed alone. */
export function entryToLine(entry: Entry): string {
  const lists: AnyRow[][] = [];
  const deltas = mapRows(entry.deltas, (rows) => {
    lists.push(rowsOf(rows));
    return rows.length;
  });
  return [{ ...entry, deltas }, ...lists].map((part) => JSON.stringify(part)).join('\t');
}

export function lineToEntry(line: string): Entry {
  const [first = '', ...lists] = line.split('\t');
  const stored: StoredEntry = JSON.parse(first);
  const deltas = mapRows(stored.deltas, (rows) =>
    typeof rows === 'number' ? { length: rows, json: lists.shift() ?? '' } : rows,
  );
  return { ...stored, deltas };
}
