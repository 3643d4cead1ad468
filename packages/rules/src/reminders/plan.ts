import { cycleId, type ReminderOffset, type SaleEvent, type Watch } from '@bookbox/schemas';
import { reminderTimes, type BoxCycle, type BoxState } from '../skips';
import { DAY_MS, HOUR_MS } from '../time/calendar';
import type { Clock } from '../time/zones';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MOST_SCHEDULED = 60;
/** No reminder comes this long before its cycle closes, in any pair of zones. */
const LONGEST_NOTICE_MS = 10 * DAY_MS;
const RENEW_AFTER_MS = 30_000;

interface Timed {
  /** What it is about. Several reminders can share one. */
  subject: string;
  fireAt: number;
}

export type Reminder =
  | (Timed & BoxCycle & { kind: 'deadline'; offset: ReminderOffset })
  | (Timed & { kind: 'sale'; sale: SaleEvent })
  /** Asks the user to open the app, so that the next ones can be scheduled. */
  | (Timed & { kind: 'renew' });

export interface ReminderInput {
  boxes: readonly BoxState[];
  sales: readonly SaleEvent[];
  watches: readonly Watch[];
  /** The local hour of deadline reminders. */
  hour: number;
}

export interface ReminderPlan {
  /** Soonest first. */
  reminders: Reminder[];
  /** The near subjects that still matter, whether or not a reminder of them is yet to come. */
  subjects: ReadonlySet<string>;
}

/** The undecided cycles that have not closed. A pencilled or unconfirmed skip is one of them. */
export function undecidedDeadlines(boxes: readonly BoxState[], now: number): BoxCycle[] {
  return boxes
    .filter(({ subscription }) => subscription.status === 'active')
    .flatMap((box) =>
      box.cycles
        .filter(({ decision, closesAt }) => decision === 'undecided' && closesAt > now)
        .map((cycle) => ({ box, cycle })),
    );
}

const cycleSubject = ({ cycle }: BoxCycle): string =>
  `cycle:${cycleId(cycle.subscriptionId, cycle.month)}`;

const saleSubject = (sale: SaleEvent): string => `sale:${sale.id}`;

/** Ties are broken the same way on every run, so the cut at the limit does not move. */
const bySoonest = (a: Timed, b: Timed): number =>
  a.fireAt - b.fireAt || (a.subject < b.subject ? -1 : 1);

/**
 * Reminders that share an instant are kept or left together, so that the request to open the app
 * comes while there is still time to schedule the first that was left.
 */
function withinLimit(wanted: readonly Reminder[]): Reminder[] {
  const firstLeft = wanted[MOST_SCHEDULED]?.fireAt ?? Infinity;
  const earlier = wanted.filter(({ fireAt }) => fireAt < firstLeft);
  return earlier.length > 0 ? earlier : wanted.slice(0, MOST_SCHEDULED);
}

/** Leaves out the deadlines that more than the limit of reminders are sure to come before. */
function nearest(deadlines: readonly BoxCycle[], now: number): BoxCycle[] {
  const sureToRemind = deadlines
    .filter(
      ({ box, cycle }) =>
        box.subscription.offsets.length > 0 && cycle.closesAt > now + LONGEST_NOTICE_MS,
    )
    .map(({ cycle }) => cycle.closesAt);
  const horizon =
    (new Float64Array(sureToRemind).sort()[MOST_SCHEDULED] ?? Infinity) + LONGEST_NOTICE_MS;
  return deadlines.filter(({ cycle }) => cycle.closesAt <= horizon);
}

/** Every notification that the device should hold. */
export function planReminders(input: ReminderInput, clock: Clock): ReminderPlan {
  const deadlines = nearest(undecidedDeadlines(input.boxes, clock.now), clock.now);
  const forDeadlines = deadlines.flatMap((deadline) => {
    const { box, cycle } = deadline;
    const { offsets } = box.subscription;
    const subject = cycleSubject(deadline);
    return reminderTimes(cycle, offsets, input.hour, clock).map(({ offset, at }): Reminder => ({
      kind: 'deadline',
      subject,
      fireAt: at,
      offset,
      box,
      cycle,
    }));
  });

  const watched = new Set(input.watches.map(({ saleEventId }) => saleEventId));
  const sales = input.sales.filter(({ id }) => watched.has(id));
  const forSales = sales
    .map((sale): Reminder => {
      const fireAt = Date.parse(sale.startsAt) - HOUR_MS;
      return { kind: 'sale', subject: saleSubject(sale), fireAt, sale };
    })
    .filter(({ fireAt }) => fireAt > clock.now);

  const wanted = [...forDeadlines, ...forSales].sort(bySoonest);
  const reminders = withinLimit(wanted);
  // A subscription outlasts the cycles in sight, so its reminders run out even under the limit.
  const last = reminders
    .filter(({ kind }) => reminders.length < wanted.length || kind === 'deadline')
    .at(-1);
  if (last)
    reminders.push({ kind: 'renew', subject: 'renew', fireAt: last.fireAt + RENEW_AFTER_MS });

  return {
    reminders: reminders.sort(bySoonest),
    subjects: new Set([...deadlines.map(cycleSubject), ...sales.map(saleSubject)]),
  };
}
