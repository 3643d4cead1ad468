/** Catching up on the boxes from before a subscription was tracked. */
import type { Change, Priced } from '@bookbox/schemas';
import { today, type Clock } from '../time/zones';
import type { BoxState } from './boxState';
import { listCycles, type Cycle } from './cycles';
import { editCycle, keepUndecided, recordDecision } from './decide';
import { editSubscription, samePrice } from './lifecycle';

function withUntracked(box: BoxState, clock: Clock): Cycle[] {
  const subscription = { ...box.subscription, trackFrom: null };
  return listCycles({ ...box, subscription }, box.records, clock);
}

/** Every cycle charged before today, tracked or not, oldest first. */
export function pastCycles(box: BoxState, clock: Clock): Cycle[] {
  const day = today(clock);
  return withUntracked(box, clock).filter((cycle) => cycle.chargeDate < day);
}

/** What is decided or closed, newest first. */
export function historyOf(box: BoxState, now: number): Cycle[] {
  return box.cycles
    .filter((cycle) => cycle.decision !== 'undecided' || cycle.closesAt <= now)
    .reverse();
}

/** The cycles that could be logged so, newest first. A box can be called off before its deadline. */
export function correctableCycles(
  box: BoxState,
  decision: 'skip' | 'not_shipped',
  clock: Clock,
): Cycle[] {
  const last = decision === 'not_shipped' ? (box.toDecide?.cycle.index ?? Infinity) : -Infinity;
  return withUntracked(box, clock)
    .filter(
      (cycle) =>
        cycle.decision !== decision && (cycle.closesAt <= clock.now || cycle.index <= last),
    )
    .reverse();
}

/** The cycles of the last so many years, counted back from the latest. */
export function lastYearsOf(cycles: readonly Cycle[], years: number): Cycle[] {
  const latest = cycles.at(-1)?.index ?? 0;
  return cycles.filter(({ index }) => index > latest - years * 12);
}

export interface OldPrice {
  /** The last month at this price. */
  until: string;
  priced: Priced;
}

/** The cycle at the old price that covers it, if one does. */
function atOldPrice(cycle: Cycle, oldPrices: readonly OldPrice[]): Cycle {
  const covering = oldPrices
    .filter(({ until }) => cycle.month <= until)
    .sort((a, b) => (a.until < b.until ? -1 : 1))[0];
  return covering ? { ...cycle, cost: covering.priced } : cycle;
}

export interface PastAnswers {
  skipped: ReadonlySet<string>;
  oldPrices: readonly OldPrice[];
}

/**
 * Records the marked months as skipped and the unanswered rest as kept; other answers stand. What
 * lies before these cycles is left untracked.
 */
export function catchUp(
  box: BoxState,
  cycles: readonly Cycle[],
  answers: PastAnswers,
  now: number,
): Change[] {
  const answered = cycles.flatMap((stored) => {
    const cycle = atOldPrice(stored, answers.oldPrices);
    const unmarked = cycle.decision === 'skip' ? 'keep' : cycle.decision;
    const decision = answers.skipped.has(cycle.month) ? 'skip' : unmarked;
    // A kept month is a guess from silence, so it gives way to a skip recorded on another device.
    if (decision === 'undecided') return keepUndecided([cycle], null, now).changes;
    if (decision !== cycle.decision) return [recordDecision(cycle, decision, now)];
    const { price: amount, ...exchange } = cycle.cost;
    return samePrice(cycle.cost, stored.cost) ? [] : [editCycle(cycle, { amount, ...exchange })];
  });
  const { id, trackFrom } = box.subscription;
  const from = cycles[0]?.chargeDate;
  return from && trackFrom && from < trackFrom
    ? [...answered, editSubscription(id, { trackFrom: from })]
    : answered;
}
