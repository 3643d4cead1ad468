import type { Cadence, ReminderOffset } from '@bookbox/schemas';
import { addDays, addMonths, dateIn, dayOf, monthAt, monthIndex, monthOf } from '../time/calendar';
import { endOfDay, instantAt, localDate, type Clock } from '../time/zones';
import type { Terms, TermsHistory } from './policy';

export const CADENCE_MONTHS: Record<Cadence, number> = { monthly: 1, bimonthly: 2, quarterly: 3 };

export interface CycleDates {
  chargeDate: string;
  /** The last day to skip, in the box's zone. */
  deadlineDate: string;
  /** The first instant that is too late. */
  closesAt: number;
}

/** The month of the first billing day on or after the start, among the plan's fixed months if it has any. */
export function defaultFirstMonth(
  startedAt: string,
  billingDay: number,
  fixedMonths: readonly number[] = [],
): string {
  let index = monthIndex(startedAt) + (dayOf(startedAt) > billingDay ? 1 : 0);
  while (fixedMonths.length > 0 && !fixedMonths.includes((index % 12) + 1)) index += 1;
  return monthAt(index);
}

function deadlineDateOf(month: string, { billingDay, policy }: Terms): string {
  if (policy.deadlineDay !== undefined) {
    return dateIn(
      policy.deadlineDay > billingDay ? addMonths(month, -1) : month,
      policy.deadlineDay,
    );
  }
  // With no known deadline, the day before the charge is the last that could work.
  return addDays(dateIn(month, billingDay), -(policy.daysBeforeCharge ?? 1));
}

export function cycleDates(month: string, terms: Terms, userZone: string): CycleDates {
  const deadlineDate = deadlineDateOf(month, terms);
  return {
    chargeDate: dateIn(month, terms.billingDay),
    deadlineDate,
    closesAt: endOfDay(deadlineDate, terms.policy.timeZone ?? userZone),
  };
}

/** The next deadlines that these terms would give, for a preview while they are typed. */
export function comingDeadlines(
  firstMonth: string,
  cadence: Cadence,
  terms: Terms,
  clock: Clock,
  count: number,
): (CycleDates & { month: string })[] {
  const coming = [];
  for (
    let month = firstMonth;
    coming.length < count;
    month = addMonths(month, CADENCE_MONTHS[cadence])
  ) {
    const dates = cycleDates(month, terms, clock.zone);
    if (dates.closesAt > clock.now) coming.push({ ...dates, month });
  }
  return coming;
}

/** The terms that a cycle closed under, or today's if it had not closed when they last changed. */
export function termsFor(month: string, history: TermsHistory, userZone: string): Terms {
  return (
    history.past.find((terms) => cycleDates(month, terms, userZone).closesAt <= terms.until) ??
    history.current
  );
}

export function windowOpensAt(
  month: string,
  cadence: Cadence,
  terms: Terms,
  userZone: string,
): number {
  const { windowOpenDay, timeZone } = terms.policy;
  const zone = timeZone ?? userZone;
  if (windowOpenDay == null) {
    return endOfDay(deadlineDateOf(addMonths(month, -CADENCE_MONTHS[cadence]), terms), zone);
  }
  const deadline = deadlineDateOf(month, terms);
  const opensIn = addMonths(monthOf(deadline), windowOpenDay > dayOf(deadline) ? -1 : 0);
  return instantAt(dateIn(opensIn, windowOpenDay), zone);
}

/** The day the user should think of as the last: the box's, or theirs if that is earlier. */
export function deadlineDayFor({ deadlineDate, closesAt }: CycleDates, userZone: string): string {
  const local = localDate(closesAt - 1000, userZone);
  return local < deadlineDate ? local : deadlineDate;
}

/** The reminders still to come for an undecided cycle, soonest first. */
export function reminderTimes(
  cycle: CycleDates,
  offsets: readonly ReminderOffset[],
  hour: number,
  clock: Clock,
): { offset: ReminderOffset; at: number }[] {
  const day = deadlineDayFor(cycle, clock.zone);
  return offsets
    .map((offset) => ({ offset, at: instantAt(addDays(day, -offset), clock.zone, hour) }))
    .filter(({ at }) => at > clock.now)
    .sort((a, b) => a.at - b.at);
}
