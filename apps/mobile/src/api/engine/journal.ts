import type { KeyValueStorage } from '../../platform/storage.types';
import { type Entry, entryToLine, lineToEntry } from './entries';

/** Raise it when a stored entry changes shape, and convert older ones when they are read. */
const DEVICE_FORMAT = 2;

/** In UTF-16 units. Android cannot read a row above 2 MB. */
const PART_LENGTH = 250_000;

/** The journal is the text of the parts from `first` up to `next`: one entry a line. */
interface Head {
  format: number;
  first: number;
  next: number;
}

export class NewerFormatError extends Error {}

export interface Journal {
  /** Takes in what other tabs have written. */
  catchUp(): Promise<void>;
  /** Writes `plan()`'s entry whole or not at all, then applies it. `plan` sees the latest state. */
  append(plan: () => Entry | undefined): Promise<void>;
  /** Replaces the whole journal with one entry that says the same. */
  compact(snapshot: () => Entry): Promise<void>;
  length(): number;
  watch(listener: () => void): () => void;
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Half a surrogate pair would not survive SQLite's UTF-8.
    if ((text.charCodeAt(end) & 0xfc00) === 0xdc00) end += 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * An append-only log, so that a write costs only its own size. Tabs share it by moving the head
 * with a guarded write. `apply` gets each entry once, in order; `anew` says to start from nothing.
 */
export function openJournal(
  storage: KeyValueStorage,
  scope: string,
  apply: (entries: Entry[], anew: boolean) => void,
): Journal {
  const headKey = `${scope}head`;
  const partPrefix = `${scope}part/`;
  const empty: Head = { format: DEVICE_FORMAT, first: 0, next: 0 };
  let head = empty;
  let headText: string | null = null;
  let work: Promise<unknown> = Promise.resolve();

  function inTurn(task: () => Promise<void>): Promise<void> {
    const turn = work.then(task);
    work = turn.catch(() => {});
    return turn;
  }

  async function catchUp(brokenHead?: string | null): Promise<void> {
    const [text = null] = await storage.read([headKey]);
    if (text === headText) return;
    if (text === brokenHead) throw new Error('The data on this device is incomplete.');
    const latest: Head = text ? JSON.parse(text) : empty;
    if (latest.format > DEVICE_FORMAT) throw new NewerFormatError();
    const anew = latest.first !== head.first || latest.next < head.next;
    const from = anew ? latest.first : head.next;
    const parts = await storage.read(
      Array.from({ length: latest.next - from }, (_, index) => partPrefix + (from + index)),
    );
    // Another tab has compacted the journal since its head was read.
    if (parts.includes(null)) return catchUp(text);
    const lines = parts.join('').split('\n').slice(0, -1);
    const entries = lines.map(lineToEntry);
    [head, headText] = [latest, text];
    apply(entries, anew);
  }

  async function write(plan: () => Entry | undefined, replaces: boolean): Promise<void> {
    await catchUp();
    const entry = plan();
    if (entry === undefined) return;
    const parts = splitText(`${entryToLine(entry)}\n`);
    const first = replaces ? head.next : head.first;
    const latest: Head = { format: DEVICE_FORMAT, first, next: head.next + parts.length };
    const text = JSON.stringify(latest);
    const rows = Object.fromEntries(parts.map((part, at) => [partPrefix + (head.next + at), part]));
    if (!(await storage.write({ ...rows, [headKey]: text }, [headKey, headText]))) {
      return write(plan, replaces);
    }
    [head, headText] = [latest, text];
    if (!replaces) apply([entry], false);
  }

  return {
    catchUp: () => inTurn(() => catchUp()),
    append: (plan) => inTurn(() => write(plan, false)),
    compact: (snapshot) =>
      inTurn(async () => {
        await write(snapshot, true);
        const keys = await storage.keys(partPrefix);
        await storage.remove(
          keys.filter((key) => Number(key.slice(partPrefix.length)) < head.first),
        );
      }),
    length: () => head.next - head.first,
    watch: (listener) => storage.watch(headKey, listener),
  };
}
