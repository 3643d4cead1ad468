import type { CycleRecord, Plan, SkipPolicy, Subscription } from '@bookbox/schemas';
import { endOfDay, today, type Clock } from '../time/zones';
import { listCycles, type Cycle, type Schedule } from './cycles';
import { defaultFirstMonth, termsFor, windowOpensAt } from './dates';
import { termsHistory } from './policy';
import { isMissed, isUnconfirmed, skipVerdict, type SkipVerdict } from './verdict';

export interface BoxInput {
  subscription: Subscription;
  plan: Plan | undefined;
  /** This subscription's stored cycles, in any order. */
  records: readonly CycleRecord[];
}

/** Everything the rules say about one subscription at one moment. */
export interface BoxState extends BoxInput, Schedule {
  policy: SkipPolicy;
  /** Oldest first, to 16 months ahead. */
  cycles: readonly Cycle[];
  /** The earliest undecided cycle that has not closed. Null once cancelled. */
  toDecide: { cycle: Cycle; verdict: SkipVerdict } | null;
  /** Cycles whose window is open, decided or not. */
  open: readonly Cycle[];
  missed: readonly Cycle[];
  unconfirmed: readonly Cycle[];
  nextCharge: Cycle | null;
  /** The next billing date, whatever was decided. */
  renewalDate: string | null;
  /** All of this holds until then, unless a record or the zone changes. */
  validUntil: number;
}

function scheduleOf({ subscription, plan }: Omit<BoxInput, 'records'>): Schedule {
  const { startedAt, pastTerms } = subscription;
  const { billingDay } = pastTerms[0] ?? subscription;
  const firstMonth =
    subscription.firstMonth ?? defaultFirstMonth(startedAt, billingDay, plan?.fixedMonths);
  return { subscription, firstMonth, terms: termsHistory(subscription, plan) };
}

export function opensAt({ subscription, terms }: Schedule, cycle: Cycle, zone: string): number {
  return windowOpensAt(cycle.month, subscription.cadence, termsFor(cycle.month, terms, zone), zone);
}

type CycleLists = Record<'coming' | 'uncharged' | 'missed' | 'unconfirmed', Cycle[]>;

/** In one pass, since years of history lie before the few cycles that matter. */
function sortOut(
  cycles: readonly Cycle[],
  isActive: boolean,
  now: number,
  day: string,
): CycleLists & { nextClosing: number } {
  const lists: CycleLists = { coming: [], uncharged: [], missed: [], unconfirmed: [] };
  let nextClosing = Infinity;
  for (const cycle of cycles) {
    if (cycle.closesAt > now) {
      nextClosing = Math.min(nextClosing, cycle.closesAt);
      if (isActive) lists.coming.push(cycle);
    }
    if (isActive && cycle.chargeDate >= day) lists.uncharged.push(cycle);
    if (isMissed(cycle, now)) lists.missed.push(cycle);
    if (isUnconfirmed(cycle)) lists.unconfirmed.push(cycle);
  }
  return { ...lists, nextClosing };
}

export function boxState(input: BoxInput, clock: Clock): BoxState {
  const schedule = scheduleOf(input);
  const cycles = listCycles(schedule, input.records, clock);
  const { firstMonth, terms } = schedule;
  const { policy } = terms.current;
  const day = today(clock);
  const { subscription, plan, records } = input;
  const { coming, uncharged, missed, unconfirmed, nextClosing } = sortOut(
    cycles,
    subscription.status === 'active',
    clock.now,
    day,
  );
  const cycle = coming.find(({ decision }) => decision === 'undecided');
  // A window reaches back no further than the cycle before, so only the nearest can be open.
  const windows = coming
    .slice(0, 2)
    .map((each) => ({ cycle: each, from: opensAt(schedule, each, clock.zone) }));
  const turns = [endOfDay(day, clock.zone), nextClosing, ...windows.map(({ from }) => from)];
  return {
    subscription,
    plan,
    records,
    firstMonth,
    terms,
    policy,
    cycles,
    toDecide: cycle
      ? {
          cycle,
          verdict: skipVerdict({ cycles, policy, firstMonth }, cycle, clock),
        }
      : null,
    open: windows.filter(({ from }) => from <= clock.now).map((window) => window.cycle),
    missed,
    unconfirmed,
    nextCharge:
      uncharged.find(({ decision }) => decision !== 'skip' && decision !== 'not_shipped') ?? null,
    renewalDate: uncharged[0]?.chargeDate ?? null,
    validUntil: Math.min(...turns.filter((turn) => turn > clock.now)),
  };
}
