import type { CycleRecord, Decision, Priced, SkipPolicy, Subscription } from '@bookbox/schemas';
import { monthAt, monthIndex } from '../time/calendar';
import { endOfDay, today, type Clock } from '../time/zones';
import { CADENCE_MONTHS, cycleDates, termsFor, type CycleDates } from './dates';
import type { TermsHistory } from './policy';

/** Far enough to see a skip used today come back, at any cadence. */
export const MONTHS_AHEAD = 16;

export interface Cycle extends CycleDates {
  subscriptionId: string;
  /** The month of the charge. */
  month: string;
  /** `month` as a number, from `monthIndex`. */
  index: number;
  decision: Decision;
  cost: Priced;
  /** A cancelled or untracked stretch lies between this cycle and the one before. */
  afterBreak: boolean;
  record: CycleRecord | undefined;
}

export interface Schedule {
  subscription: Subscription;
  firstMonth: string;
  terms: TermsHistory;
}

/** The month whose box a charge pays for. */
export function boxMonthOf(cycle: Cycle, policy: SkipPolicy): string {
  return monthAt(cycle.index + (policy.boxMonthOffset ?? 0));
}

function priceIn(month: string, subscription: Subscription): Priced {
  const { price, currency, rate, rateCurrency } =
    subscription.pastPrices.find(({ before }) => month < before) ?? subscription;
  return { price, currency, rate, rateCurrency };
}

function costOf(
  month: string,
  subscription: Subscription,
  decided: CycleRecord | undefined,
): Priced {
  if (!decided || decided.amount === null || decided.currency === null)
    return priceIn(month, subscription);
  const { amount, currency, rate, rateCurrency } = decided;
  return { price: amount, currency, rate, rateCurrency };
}

function isSameCost(a: Priced, b: Priced): boolean {
  return (
    a.price === b.price &&
    a.currency === b.currency &&
    a.rate === b.rate &&
    a.rateCurrency === b.rateCurrency
  );
}

function datesOf(
  month: string,
  terms: TermsHistory,
  decided: CycleRecord | undefined,
  clock: Clock,
): CycleDates {
  const inForce = termsFor(month, terms, clock.zone);
  if (!decided?.deadline || !decided.chargeDate) return cycleDates(month, inForce, clock.zone);
  const { deadline: deadlineDate, chargeDate } = decided;
  const closesAt = endOfDay(deadlineDate, inForce.policy.timeZone ?? clock.zone);
  if (closesAt > clock.now) {
    // The user may still change their mind, and must not be shown more time than the box now gives.
    const live = cycleDates(month, inForce, clock.zone);
    if (live.closesAt < closesAt) return { ...live, chargeDate };
  }
  return { chargeDate, deadlineDate, closesAt };
}

function isSubscribedOn(
  date: string,
  { status, cancelledAt, gaps }: Subscription,
  clock: Clock,
): boolean {
  if (status === 'cancelled' && date > (cancelledAt ?? today(clock))) return false;
  return !gaps.some((gap) => date > gap.cancelledAt && date < gap.resumedAt);
}

function hasGapBetween(from: string, to: string, gaps: Subscription['gaps']): boolean {
  return gaps.some(({ cancelledAt, resumedAt }) => cancelledAt < to && resumedAt > from);
}

/**
 * Every cycle of a subscription, oldest first: those its cadence gives while it is tracked and not
 * cancelled, and any other that has a decision.
 */
export function listCycles(
  { subscription, firstMonth, terms }: Schedule,
  records: readonly CycleRecord[],
  clock: Clock,
): Cycle[] {
  const first = monthIndex(firstMonth);
  const recorded = new Map<number, CycleRecord>();
  let from = first;
  let latest = Math.max(first, monthIndex(today(clock)));
  for (const record of records) {
    const index = monthIndex(record.month);
    recorded.set(index, record);
    if (record.decision === 'undecided') continue;
    from = Math.min(from, index);
    latest = Math.max(latest, index);
  }

  const { id, cadence, trackFrom, gaps } = subscription;
  const cycles: Cycle[] = [];
  let dropped = false;
  for (let index = from; index <= latest + MONTHS_AHEAD; index += 1) {
    const record = recorded.get(index);
    const decided = record?.decision === 'undecided' ? undefined : record;
    if (!decided && (index < first || (index - first) % CADENCE_MONTHS[cadence] !== 0)) continue;
    const month = record?.month ?? monthAt(index);
    const { chargeDate, deadlineDate, closesAt } = datesOf(month, terms, decided, clock);
    if (
      !decided &&
      (chargeDate < (trackFrom ?? '') || !isSubscribedOn(chargeDate, subscription, clock))
    ) {
      dropped = true;
      continue;
    }
    const previous = cycles[cycles.length - 1];
    const cost = costOf(month, subscription, decided);
    cycles.push({
      subscriptionId: id,
      month,
      index,
      chargeDate,
      deadlineDate,
      closesAt,
      decision: decided?.decision ?? 'undecided',
      // Years of cycles then hold a few prices between them.
      cost: previous && isSameCost(previous.cost, cost) ? previous.cost : cost,
      afterBreak: dropped || hasGapBetween(previous?.chargeDate ?? '', chargeDate, gaps),
      record,
    });
    dropped = false;
  }
  return cycles;
}
