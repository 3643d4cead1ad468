/** Catching up on the boxes from before a subscription was tracked. */
import type { Change, Priced } from '@bookbox/schemas';
import { today, type Clock } from '../time/zones';
import type { BoxState } from './boxState';
import { listCycles, type Cycle } from './cycles';
import { editCycle, recordDecision } from './decide';
import { samePrice } from './lifecycle';

/** Every cycle charged before today, tracked or not, oldest first. */
export function pastCycles(box: BoxState, clock: Clock): Cycle[] {
  const subscription = { ...box.subscription, trackFrom: null };
  const day = today(clock);
  return listCycles({ ...box, subscription }, box.records, clock).filter(
    (cycle) => cycle.chargeDate < day && cycle.closesAt <= clock.now,
  );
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
export function atOldPrice(cycle: Cycle, oldPrices: readonly OldPrice[]): Cycle {
  const covering = oldPrices
    .filter(({ until }) => cycle.month <= until)
    .sort((a, b) => (a.until < b.until ? -1 : 1))[0];
  return covering ? { ...cycle, cost: covering.priced } : cycle;
}

/** Records the marked months as skipped and the unanswered rest as kept. Other answers stand. */
export function catchUp(
  cycles: readonly Cycle[],
  skipped: ReadonlySet<string>,
  oldPrices: readonly OldPrice[],
  now: number,
): Change[] {
  return cycles.flatMap((stored) => {
    const cycle = atOldPrice(stored, oldPrices);
    const unmarked =
      cycle.decision === 'skip' || cycle.decision === 'undecided' ? 'keep' : cycle.decision;
    const decision = skipped.has(cycle.month) ? 'skip' : unmarked;
    if (decision !== cycle.decision) return [recordDecision(cycle, decision, now)];
    const { price: amount, ...exchange } = cycle.cost;
    return samePrice(cycle.cost, stored.cost) ? [] : [editCycle(cycle, { amount, ...exchange })];
  });
}
