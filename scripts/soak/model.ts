import type { Change } from '@bookbox/schemas';

type Values = Record<string, unknown>;

/**
 * What must be true once everything has synced, from the edits in the order they were made.
 * It shares no code with the queue or the server.
 */
export class Model {
  readonly lost = new Set<string>();
  readonly duplicated = new Set<string>();
  private records = new Map<string, Values>();
  private deleted = new Set<string>();

  add(change: Change): void {
    const key = `${change.kind}/${change.id}`;
    if (change.op === 'delete') return void this.deleted.add(key);
    const values = this.records.get(key) ?? {};
    // Close month decides only what nobody else decides, before it or after.
    if (change.onlyIf && values.decision) return;
    this.records.set(key, { ...values, ...change.fields });
  }

  private expected(key: string): Values | undefined {
    const values = this.records.get(key);
    const isGone =
      this.deleted.has(key) || this.deleted.has(`subscriptions/${values?.subscriptionId}`);
    return isGone ? undefined : values;
  }

  /** Notes each difference between the model and all that one party holds of a kind. */
  compare(party: string, kind: string, rows: (Values & { id: string })[]): void {
    const held = new Map(rows.map((row) => [`${kind}/${row.id}`, row]));
    const note = (faults: Set<string>, what: string) => {
      if (!faults.has(what) && faults.size < 10) console.log(`${party}: ${what}`);
      faults.add(what);
    };
    if (held.size < rows.length) note(this.duplicated, `${kind} has an id twice`);
    for (const key of held.keys()) {
      if (!this.records.has(key)) note(this.duplicated, `${key} was never made`);
      else if (!this.expected(key)) note(this.lost, `${key} should be deleted`);
    }
    for (const key of this.records.keys()) {
      const values = key.startsWith(`${kind}/`) ? this.expected(key) : undefined;
      const row = held.get(key);
      if (values && !row) note(this.lost, `${key} is missing`);
      for (const [field, value] of Object.entries((row && values) ?? {})) {
        if (row?.[field] !== value) note(this.lost, `${key} should have ${field} ${value}`);
      }
    }
  }
}
