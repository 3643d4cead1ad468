/** The changes that record what the user did about a cycle. */
import {
  cycleId,
  type CycleRecord,
  type Decision,
  type Fields,
  type PutChange,
} from '@bookbox/schemas';
import type { Cycle } from './cycles';

export type CycleChange = PutChange<'cycles'>;

export function editCycle(
  { subscriptionId, month }: Cycle,
  fields: Partial<Fields<'cycles'>>,
): CycleChange {
  return {
    op: 'put',
    kind: 'cycles',
    id: cycleId(subscriptionId, month),
    fields: { subscriptionId, month, ...fields },
  };
}

const UNDECIDED = {
  decision: 'undecided',
  deadline: null,
  chargeDate: null,
  amount: null,
  currency: null,
  rate: null,
  rateCurrency: null,
  skipRecordedAt: null,
  lateLogged: false,
  closedBy: null,
} as const;

/** These fields always change together, so two devices' decisions never blend into one. */
type DecisionFields = Pick<CycleRecord, keyof typeof UNDECIDED>;

function decisionFields(cycle: Cycle, decision: Decision, now: number): DecisionFields {
  if (decision === 'undecided') return UNDECIDED;
  const { price: amount, ...exchange } = cycle.cost;
  const skipped = decision === 'skip';
  return {
    decision,
    deadline: cycle.deadlineDate,
    chargeDate: cycle.chargeDate,
    amount,
    ...exchange,
    skipRecordedAt: skipped ? new Date(now).toISOString() : null,
    lateLogged: skipped && now >= cycle.closesAt,
    closedBy: null,
  };
}

/** Never refused: the user is saying what happened, whatever the policy allows. */
export function recordDecision(cycle: Cycle, decision: Decision, now: number): CycleChange {
  return editCycle(cycle, { ...decisionFields(cycle, decision, now), skipStartedAt: null });
}

/** Puts a cycle's decision back as it is in `cycle`. */
export function restoreDecision(cycle: Cycle): CycleChange {
  const before = cycle.record ?? UNDECIDED;
  const names = Object.keys(UNDECIDED) as (keyof DecisionFields)[];
  return editCycle(cycle, Object.fromEntries(names.map((name) => [name, before[name]])));
}

/**
 * Keeps whichever of these cycles are still undecided when the change is applied, and gives the
 * changes that undo just that.
 */
export function keepUndecided(
  cycles: readonly Cycle[],
  closedBy: string | null,
  now: number,
): { changes: CycleChange[]; undo: CycleChange[] } {
  const undecided = cycles.filter(({ decision }) => decision === 'undecided');
  return {
    changes: undecided.map((cycle) => ({
      ...editCycle(cycle, { ...decisionFields(cycle, 'keep', now), closedBy }),
      onlyIf: { decision: 'undecided' },
    })),
    undo: undecided.map((cycle) => ({
      ...editCycle(cycle, UNDECIDED),
      onlyIf: { decision: 'keep', closedBy },
    })),
  };
}
