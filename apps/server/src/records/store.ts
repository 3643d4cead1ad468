import {
  type AnyRow,
  PARENTS,
  type RecordKind,
  recordSchemas,
  type Row,
  type SharedKind,
} from '@bookbox/schemas';
import type { Db } from '../db/open';
import type { Services } from '../services';

/** A user's id, or null for the shared catalog. */
export type Owner = string | null;
export type Stamps = Record<string, number>;

export interface StoredRecord {
  /** Null once deleted. */
  row: AnyRow | null;
  stamps: Stamps;
}

function createStore({ $client: sqlite }: Db) {
  // A unary plus keeps SQLite from planning the query again for each value.
  const ofKind = 'from records where owner is +? and kind = +?';
  const live = `${ofKind} and body is not null`;
  const find = sqlite.prepare<
    unknown[],
    { seq: number; body: string | null; stamps: string | null }
  >(`select seq, body, stamps ${ofKind} and id = ?`);
  const page = sqlite
    .prepare<unknown[], string>(`select body ${live} and id > +? order by id limit +?`)
    .pluck();
  const children = sqlite.prepare<unknown[], string>(`select body ${live} and parent = ?`).pluck();
  const count = sqlite.prepare<unknown[], number>(`select count(*) ${live}`).pluck();
  const remove = sqlite.prepare(`delete ${ofKind} and id = ?`);
  const insert = sqlite.prepare(
    'insert into records (owner, kind, id, parent, body, stamps) values (?, ?, ?, ?, ?, ?)',
  );
  const atomically = sqlite.transaction((work: () => unknown) => work());
  const committed: (() => void)[] = [];
  let depth = 0;

  const store = {
    find(owner: Owner, kind: RecordKind, id: string): StoredRecord | undefined {
      const found = find.get(owner, kind, id);
      if (!found) return undefined;
      return { row: JSON.parse(found.body ?? 'null'), stamps: JSON.parse(found.stamps ?? '{}') };
    },
    get<K extends RecordKind>(owner: Owner, kind: K, id: string): Row<K> | undefined {
      return JSON.parse(find.get(owner, kind, id)?.body ?? 'null') ?? undefined;
    },
    list<K extends RecordKind>(owner: Owner, kind: K): Row<K>[] {
      return page.all(owner, kind, '', -1).map((body) => JSON.parse(body));
    },
    /** Rows as JSON text, in order of id. */
    page: (owner: Owner, kind: RecordKind, afterId: string, limit: number) =>
      page.all(owner, kind, afterId, limit),
    childrenOf<K extends RecordKind>(owner: Owner, kind: K, parentId: string): Row<K>[] {
      return children.all(owner, kind, parentId).map((body) => JSON.parse(body));
    },
    count: (owner: Owner, kind: RecordKind): number => count.get(owner, kind) ?? 0,

    /** Stores the record as given. `RecordWriter` applies the rules for a user's own records. */
    write(owner: Owner, kind: RecordKind, id: string, { row, stamps }: StoredRecord): void {
      const parent = row?.[PARENTS[kind]?.field ?? ''] ?? null;
      store.transaction(() => {
        remove.run(owner, kind, id);
        insert.run(
          owner,
          kind,
          id,
          parent,
          row && JSON.stringify(row),
          row && JSON.stringify(stamps),
        );
      });
    },

    /** Creates or replaces a record of the catalog, or with null removes it. Throws if invalid. */
    putShared<K extends SharedKind>(kind: K, id: string, fields: object | null): void {
      const row = fields && { id, ...recordSchemas[kind].parse(fields) };
      if (JSON.stringify(store.get(null, kind, id) ?? null) === JSON.stringify(row)) return;
      store.write(null, kind, id, { row, stamps: {} });
    },

    /** The server's own word on a user's record. No rules run, and a missing record stays so. */
    setFields<K extends RecordKind>(
      userId: string,
      kind: K,
      id: string,
      fields: Partial<Row<K>>,
    ): void {
      const { row, stamps = {} } = store.find(userId, kind, id) ?? {};
      if (row) store.write(userId, kind, id, { row: { ...row, ...fields }, stamps });
    },

    /** May be nested: an error undoes only the innermost work. */
    transaction<T>(work: () => T): T {
      const planned = committed.length;
      depth += 1;
      try {
        return atomically.immediate(work) as T;
      } catch (error) {
        committed.length = planned;
        throw error;
      } finally {
        if (--depth === 0) for (const task of committed.splice(0)) task();
      }
    },

    /** For what a rollback cannot undo, such as removing a file. The task must not throw. */
    afterCommit(task: () => void): void {
      if (depth > 0) committed.push(task);
      else task();
    },
  };
  return store;
}

export type RecordStore = ReturnType<typeof createStore>;

const stores = new WeakMap<Db, RecordStore>();

export function recordStore({ db }: Pick<Services, 'db'>): RecordStore {
  const store = stores.get(db) ?? createStore(db);
  stores.set(db, store);
  return store;
}
