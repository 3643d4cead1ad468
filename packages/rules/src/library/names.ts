import type { Change, Fields } from '@bookbox/schemas';
import { perRecord } from './books';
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

const foldedName = perRecord(({ name }: Named) => foldText(name));

export function sortByName<Row extends Named>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => compareKeys(foldedName(a), foldedName(b)));
}

/** A few names that contain what has been typed, until it is one of them. */
export function suggestNames(rows: readonly Named[], typed: string): string[] {
  const wanted = foldText(typed);
  if (!wanted || rows.some(({ name }) => name === typed)) return [];
  const found = rows.filter((row) => foldedName(row).includes(wanted));
  return found.slice(0, 3).map(({ name }) => name);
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
