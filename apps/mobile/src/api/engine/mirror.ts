import { type Change, type Edit, type EditBatch, hasValues } from '@bookbox/schemas';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../platform/storage.types';
import type { Entry, Position } from './entries';
import { type Journal, openJournal } from './journal';
import { keepUsedEditions } from './keptEditions';
import { prepareEdits, runsOf } from './prepare';
import { LayeredTables, type Tables } from './tables';

export interface MirrorState {
  /** Undefined until the first pull has finished. */
  position: Position | undefined;
  tables: Tables;
  /** Oldest first. */
  queue: readonly EditBatch[];
}

export interface MirrorOptions {
  storage: KeyValueStorage;
  /** The prefix of this account's keys. */
  scope: string;
  now(): number;
  newId(): string;
}

const BATCH_LIMIT = { count: 500, length: 200_000 };
const MAX_JOURNAL_PARTS = 400;

export const EMPTY_MIRROR: MirrorState = { position: undefined, tables: {}, queue: [] };

/** An account that reads the same keeps its identity, so that a pull redraws nothing for it. */
function keepAccount(old: Position | undefined, position: Position): Position {
  const isSame = old && hasValues(old.account, position.account);
  return isSame ? { ...position, account: old.account } : position;
}

/** An account's records and its queue of edits. Nothing shows in `state` before it is on disk. */
export class Mirror {
  readonly state: StoreApi<MirrorState> = createStore(() => EMPTY_MIRROR);
  readonly journal: Journal;
  private tables = new LayeredTables();
  private queue = new Map<string, EditBatch>();
  /** Rows and edits in the journal, the superseded ones included. */
  private written = 0;
  private snapshotParts = 0;

  constructor(private options: MirrorOptions) {
    this.journal = openJournal(options.storage, options.scope, (entries, anew) => {
      if (anew) this.written = 0;
      this.apply(anew ? [{ reset: true, settled: [...this.queue.keys()] }, ...entries] : entries);
    });
  }

  private apply(entries: Entry[]): void {
    let { position } = this.state.getState();
    for (const { reset, deltas = [], settled = [], queued = [], ...entry } of entries) {
      if (reset) this.tables.forgetConfirmed();
      for (const delta of deltas) {
        this.tables.confirm(delta);
        for (const rows of Object.values(delta.records)) this.written += rows.length;
      }
      if (entry.position) position = keepAccount(position, entry.position);
      else if (reset) position = undefined;
      for (const id of settled) {
        this.tables.dequeue(this.queue.get(id)?.changes ?? []);
        this.queue.delete(id);
      }
      for (const batch of queued) {
        this.tables.enqueue(batch.changes);
        this.queue.set(batch.id, batch);
        this.written += batch.changes.length;
      }
    }
    this.state.setState({ position, tables: this.tables.show(), queue: [...this.queue.values()] });
  }

  private batchesOf(edits: Edit[], madeAt: number, seen: Position | undefined): EditBatch[] {
    return [...runsOf(edits, () => 1, BATCH_LIMIT)].map((changes) => ({
      id: this.options.newId(),
      madeAt: Math.floor(madeAt),
      after: seen?.time ?? 0,
      changes,
    }));
  }

  /** Rejects, with nothing changed, if a change is invalid or the disk refuses. */
  save(changes: readonly Change[]): Promise<void> {
    const madeAt = this.options.now();
    return this.journal.append(() => {
      const { tables, position } = this.state.getState();
      const queued = this.batchesOf(prepareEdits(changes, tables), madeAt, position);
      return queued.length ? { queued } : undefined;
    });
  }

  /** Stores a pull that began at `from`. False if another tab has stored one in the meantime. */
  async receive(from: string | undefined, pulled: Entry): Promise<boolean> {
    let isCurrent = false;
    await this.journal.append(() => {
      const { position } = this.state.getState();
      isCurrent = position?.cursor === from;
      const news = (at?: Position) => JSON.stringify([at?.cursor, at?.account]);
      const isNews = pulled.settled?.length || news(position) !== news(pulled.position);
      return isCurrent && isNews ? { ...pulled, queued: this.repairsFor(pulled) } : undefined;
    });
    return isCurrent;
  }

  private repairsFor(pulled: Entry): EditBatch[] | undefined {
    const { position, queue } = this.state.getState();
    const mayLoseEditions = pulled.reset || pulled.deltas?.some(({ deleted }) => deleted.editions);
    if (!position || !mayLoseEditions) return undefined;
    const { now, newId } = this.options;
    const unsent = queue.flatMap(({ id, changes }) =>
      pulled.settled?.includes(id) ? [] : changes,
    );
    const edits = keepUsedEditions(this.tables.snapshot(), pulled, unsent, newId);
    return this.batchesOf(edits, now(), pulled.position);
  }

  /** Rewrites the journal once it has grown long or mostly stale, which keeps a start quick. */
  async tidy(): Promise<void> {
    const isLong = this.journal.length() > this.snapshotParts + MAX_JOURNAL_PARTS;
    if (isLong || this.written > 1.5 * this.tables.confirmedCount() + 2000) await this.compact();
  }

  /** Removes the cached records from the device. Unsent edits stay. */
  async forgetRecords(): Promise<void> {
    await this.journal.append(() => ({ reset: true }));
    await this.compact();
  }

  private async compact(): Promise<void> {
    await this.journal.compact(() => {
      const { position, queue } = this.state.getState();
      return { deltas: [this.tables.snapshot()], position, queued: [...queue] };
    });
    this.written = this.tables.confirmedCount();
    this.snapshotParts = this.journal.length();
  }
}
