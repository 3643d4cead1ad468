import {
  type Account,
  type AnyRow,
  blueprintOf,
  checkPut,
  DERIVED_IDS,
  type Edit,
  hasValues,
  overLimit,
  OWN_KINDS,
  type OwnKind,
  PARENTS,
  pickFields,
} from '@bookbox/schemas';
import { readAccount } from '../account/users';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { kindRules } from './rules';
import type { KindRules, RuleContext } from './rules/types';
import { type RecordStore, recordStore } from './store';

type Put = Extract<Edit, { op: 'put' }>;

function rulesOf(kind: OwnKind): KindRules<OwnKind> {
  return (kindRules[kind] ?? {}) as KindRules<OwnKind>;
}

function wasDeleted(): Refusal {
  return new Refusal(410, 'deleted', 'That record has been deleted.');
}

/** Applies one user's edits during one request. Each throws a `Refusal` or is applied whole. */
export class RecordWriter {
  private store: RecordStore;
  private counts: Partial<Record<OwnKind, number>> = {};

  constructor(
    private services: Services,
    private account: Account,
  ) {
    this.store = recordStore(services);
  }

  /** `stamp` is when the edit was made. Without one it is the latest word on each field. */
  apply(edit: Edit, stamp?: number): void {
    this.store.transaction(() =>
      edit.op === 'put' ? this.put(edit, stamp) : this.delete(edit.kind, edit.id),
    );
  }

  private context(row: AnyRow, before: AnyRow | undefined): RuleContext<OwnKind> {
    const { services, store, account } = this;
    return { services, store, account, row, before } as RuleContext<OwnKind>;
  }

  private put({ kind, id, fields, onlyIf }: Put, stamp: number | undefined): void {
    const rules = rulesOf(kind);
    if (rules.membersOnly && !this.account.isMember) {
      throw new Refusal(403, 'members_only', 'This needs the membership.');
    }
    const { row: before, stamps = {} } = this.store.find(this.account.id, kind, id) ?? {};
    if (before === null) throw wasDeleted();
    if (onlyIf && !hasValues(before ?? blueprintOf(kind).defaults, onlyIf)) return;

    const serverFields: PropertyKey[] = rules.serverFields ?? [];
    const isBeaten = (field: string) => !onlyIf && (stamps[field] ?? 0) > (stamp ?? Infinity);
    const won = Object.keys(fields).filter(
      (name) => !serverFields.includes(name) && !isBeaten(name),
    );
    if (before && won.length === 0) return;
    const checked = checkPut(kind, id, before, pickFields(fields, won));
    if ('problem' in checked) throw new Refusal(400, 'invalid', checked.problem);
    this.checkParent(kind, checked.row);

    const count = before ? 0 : (this.counts[kind] ?? this.store.count(this.account.id, kind)) + 1;
    const excess = overLimit(kind, count);
    if (excess) throw new Refusal(409, 'over_limit', excess);

    // A guarded edit leaves no stamp, so an unguarded one beats it whenever that arrives.
    for (const field of onlyIf ? [] : Object.keys(checked.patch)) {
      stamps[field] = Math.max(stamps[field] ?? 0, stamp ?? this.services.now());
    }
    const row = {
      ...checked.row,
      ...(rules.beforeWrite?.(this.context(checked.row, before)) ?? {}),
    };
    this.store.write(this.account.id, kind, id, { row, stamps });
    rules.afterWrite?.(this.context(row, before));
    if (!before) this.counts[kind] = count;
  }

  private checkParent(kind: OwnKind, row: AnyRow): void {
    const parent = PARENTS[kind];
    if (!parent) return;
    const found = this.store.find(this.account.id, parent.kind, String(row[parent.field]));
    if (!found) throw new Refusal(400, 'invalid', `${parent.field}: There is no such record`);
    if (!found.row) throw wasDeleted();
  }

  private delete(kind: OwnKind, id: string, withParent = false): void {
    const { id: owner } = this.account;
    const row = this.store.find(owner, kind, id)?.row;
    if (!row) return;
    // A deleted id never returns, and no other id could stand for this month or these settings.
    if (DERIVED_IDS[kind] && !withParent) {
      throw new Refusal(409, 'permanent', 'This record can be changed, but not deleted by itself.');
    }
    for (const childKind of OWN_KINDS.filter((other) => PARENTS[other]?.kind === kind)) {
      for (const child of this.store.childrenOf(owner, childKind, id)) {
        this.delete(childKind, child.id, true);
      }
    }
    this.store.write(owner, kind, id, { row: null, stamps: {} });
    delete this.counts[kind];
    rulesOf(kind).afterDelete?.(this.context(row, row));
  }
}

/** Writes a user's records from the server's side, all or none, under the usual rules. */
export function seedRecords(services: Services, userId: string, changes: readonly Edit[]): void {
  const writer = new RecordWriter(services, readAccount(services, userId));
  recordStore(services).transaction(() => changes.forEach((change) => writer.apply(change)));
}
