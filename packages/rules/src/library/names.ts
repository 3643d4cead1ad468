import type { Change, Fields } from '@bookbox/schemas';
import { foldText } from './foldText';

interface Named {
  id: string;
  name: string;
}

/** Shelves and series are the same when their names differ only in case or spacing. */
function sameNameKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function findByName<Row extends Named>(rows: readonly Row[], name: string): Row | undefined {
  const key = sameNameKey(name);
  return rows.find((row) => sameNameKey(row.name) === key);
}

export function sortByName<Row extends Named>(rows: readonly Row[]): Row[] {
  return rows
    .map((row) => ({ row, key: foldText(row.name) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ row }) => row);
}

export function compareKeys(a: string, b: string): number {
  return a === b ? 0 : a < b ? -1 : 1;
}

/** Finds shelves or series by name, and collects the changes that create the missing ones. */
export class NamedRecords {
  readonly changes: Change[] = [];
  private readonly ids: Map<string, string>;

  constructor(
    private readonly kind: 'shelves' | 'series',
    existing: readonly Named[],
    private readonly newId: () => string,
    private readonly fields: Partial<Fields<'shelves'>> = {},
  ) {
    this.ids = new Map(existing.map(({ id, name }) => [sameNameKey(name), id]));
  }

  idOf(name: string): string {
    const key = sameNameKey(name);
    let id = this.ids.get(key);
    if (!id) {
      id = this.newId();
      this.ids.set(key, id);
      this.changes.push({ op: 'put', kind: this.kind, id, fields: { ...this.fields, name } });
    }
    return id;
  }
}
