import {
  type ChangePage,
  changePageSchema,
  type EditBatch,
  type Push,
  PUSH_LIMIT,
  pushReplySchema,
} from '@bookbox/schemas';
import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isFinalRefusal, requestedWait } from './failures';
import type { Mirror } from './mirror';
import { runsOf } from './prepare';

export interface SyncerOptions {
  http: AxiosInstance;
  now(): number;
  /** Milliseconds to wait after this many failures in a row. */
  backoff(failures: number): number;
  /** Edits were dropped and the screen is restored. Each reason is a sentence or an HTTP error. */
  onRejected(reasons: unknown[]): void;
}

export interface SyncerState {
  /** Why the last round failed. Undefined after one that worked. */
  failure: unknown;
}

const TIMEOUT_MS = 15_000;
const PUSH_SIZE = { count: PUSH_LIMIT, length: 300_000 };

/** Sends the queue in order, then pulls. An edit leaves the queue only with the pull that has it. */
export class Syncer {
  readonly state: StoreApi<SyncerState> = createStore<SyncerState>(() => ({ failure: undefined }));
  /** Batches that the server has answered, with its reasons for what it dropped. */
  private answered = new Map<string, unknown[]>();
  private stamp = 0;
  /** Outlives a failure, so that a long first pull resumes. */
  private download: { from?: string; pages: ChangePage[] } = { pages: [] };
  private running: Promise<boolean> | undefined;
  private isWanted = false;
  private failures = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private aborter = new AbortController();

  constructor(
    private mirror: Mirror,
    private options: SyncerOptions,
  ) {}

  /** Syncs now, even during a backoff. Resolves to whether everything was sent and received. */
  run(): Promise<boolean> {
    this.isWanted = true;
    return (this.running ??= this.rounds());
  }

  /** Syncs now, unless a retry is already planned. */
  nudge(): void {
    if (this.running || this.failures === 0) void this.run();
  }

  /** Ends the requests under way, so that none can go out under the next account's token. */
  stop(): void {
    this.aborter.abort();
    clearTimeout(this.retry);
  }

  private async rounds(): Promise<boolean> {
    clearTimeout(this.retry);
    try {
      do {
        this.isWanted = false;
        await this.mirror.journal.catchUp();
        await this.push().catch(async (error) => {
          // A server that cannot take edits, as when its disk is full, may still have news.
          await this.pull();
          throw error;
        });
        if (!(await this.pull())) this.isWanted = true;
        if (this.failures > 0) this.state.setState({ failure: undefined });
        this.failures = 0;
        await this.mirror.tidy();
      } while (this.isWanted);
      return true;
    } catch (failure) {
      if (this.aborter.signal.aborted) return false;
      const wait = Math.max(this.options.backoff(++this.failures), requestedWait(failure));
      this.retry = setTimeout(() => void this.run(), wait);
      this.state.setState({ failure });
      return false;
    } finally {
      this.running = undefined;
    }
  }

  /** Each failure allows longer, so that a slow connection gets through in the end. */
  private requestOptions(): { signal: AbortSignal; timeout: number } {
    return { signal: this.aborter.signal, timeout: TIMEOUT_MS * Math.min(1 + this.failures, 8) };
  }

  private async push(): Promise<void> {
    const { queue, position } = this.mirror.state.getState();
    this.stamp = Math.max(this.stamp, position?.stamp ?? 0);
    const unsent = queue.filter(({ id }) => !this.answered.has(id));
    for (const batches of runsOf(unsent, ({ changes }) => changes.length, PUSH_SIZE)) {
      await this.send(batches);
    }
  }

  private async send(batches: EditBatch[]): Promise<void> {
    const { http, now } = this.options;
    const push: Push = { sentAt: Math.floor(now()), notBefore: this.stamp, batches };
    try {
      const { data } = await http.post('/sync/push', push, this.requestOptions());
      const { stamp, rejected } = pushReplySchema.parse(data);
      this.stamp = stamp;
      for (const { id } of batches) this.answered.set(id, []);
      for (const { batchId, message } of rejected) this.answered.get(batchId)?.push(message);
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      // Sent one by one, only the batch at fault is dropped.
      for (const batch of batches) {
        if (batches.length > 1) await this.send([batch]);
        else this.answered.set(batch.id, [error]);
      }
    }
  }

  /** Resolves false when another round is needed. */
  private async pull(): Promise<boolean> {
    const from = this.mirror.state.getState().position?.cursor;
    if (this.download.from !== from) this.download = { from, pages: [] };
    const { pages } = this.download;
    let page = pages[pages.length - 1];
    do {
      const request = { ...this.requestOptions(), params: { cursor: page?.cursor ?? from } };
      page = changePageSchema.parse((await this.options.http.get('/sync/changes', request)).data);
      if (page.reset) {
        // A restored server may have lost what it had answered, so that is sent again.
        if (request.params.cursor) this.answered.clear();
        pages.length = 0;
      }
      pages.push(page);
    } while (page.more);
    this.download = { pages: [] };

    const { cursor, time, account } = page;
    const isStored = await this.mirror.receive(from, {
      reset: pages[0]?.reset,
      deltas: pages.map(({ records, deleted }) => ({ records, deleted })),
      position: { cursor, time, account, stamp: this.stamp },
      settled: [...this.answered.keys()],
    });
    if (!isStored) return false;
    const reasons = [...this.answered.values()].flat();
    this.answered.clear();
    if (reasons.length) this.options.onRejected(reasons);
    return this.mirror.state.getState().queue.length === 0;
  }
}
