/** What the Decisions screen lists. */
import { daysBetween, HOUR_MS, monthIndex } from '../time/calendar';
import { localDate, today, type Clock } from '../time/zones';
import { opensAt, type BoxState } from './boxState';
import type { Cycle } from './cycles';
import { isUnconfirmed } from './verdict';

export interface BoxCycle {
  box: BoxState;
  cycle: Cycle;
}

export interface DecisionMonth {
  month: string;
  /** The open cycles, soonest first. */
  listed: BoxCycle[];
  /** Every box's cycle in the month, open or not. */
  all: BoxCycle[];
  /** Those of `all` that are not listed. */
  unlisted: BoxCycle[];
}

export interface DecisionBoard {
  months: DecisionMonth[];
  /** Newest first. */
  missed: BoxCycle[];
  open: number;
  /** Open and undecided. */
  undecided: number;
  closingToday: number;
}

export function awaitsAnswer(cycle: Cycle): boolean {
  return cycle.decision === 'undecided' || isUnconfirmed(cycle);
}

export function cycleIn(box: BoxState, month: string): Cycle | undefined {
  const wanted = monthIndex(month);
  return box.cycles.find(({ index }) => index === wanted);
}

function cyclesIn(boxes: readonly BoxState[], month: string): BoxCycle[] {
  return boxes.flatMap((box) => {
    const cycle = cycleIn(box, month);
    return cycle ? [{ box, cycle }] : [];
  });
}

/** An unconfirmed skip stays in sight even before its window opens. */
function listedCycles(box: BoxState, now: number): Cycle[] {
  const early = box.unconfirmed.filter(
    (cycle) => cycle.closesAt > now && !box.open.includes(cycle),
  );
  return [...box.open, ...early];
}

/** Closed cycles of which it is not known whether they were skipped, oldest first. */
export function unansweredCycles(box: BoxState, now: number): Cycle[] {
  const closed = box.unconfirmed.filter(
    (cycle) => cycle.closesAt <= now && cycle.decision !== 'undecided',
  );
  return [...box.missed, ...closed].sort((a, b) => a.index - b.index);
}

/** Skips that were started and not confirmed, while there is still time to make them. */
export function unconfirmedSkips(boxes: readonly BoxState[], now: number): BoxCycle[] {
  return boxes.flatMap((box) =>
    listedCycles(box, now)
      .filter(isUnconfirmed)
      .map((cycle) => ({ box, cycle })),
  );
}

/** How many cycles wait for an answer, missed ones included. */
export function countToAnswer(boxes: readonly BoxState[], now: number): number {
  const waiting = (box: BoxState): number =>
    listedCycles(box, now).filter(awaitsAnswer).length + unansweredCycles(box, now).length;
  return boxes.reduce((count, box) => count + waiting(box), 0);
}

export interface TimeToClose {
  unit: 'minutes' | 'hours' | 'days';
  count: number;
  /** Calendar days from the user's today to their last day. */
  daysAway: number;
}

/** Rounded down, so that it never promises time that is not there. */
export function timeToClose(closesAt: number, clock: Clock): TimeToClose {
  const hours = (closesAt - clock.now) / HOUR_MS;
  const daysAway = daysBetween(today(clock), localDate(closesAt - 1, clock.zone));
  if (hours < 1) return { unit: 'minutes', count: Math.max(0, Math.floor(hours * 60)), daysAway };
  if (hours < 48) return { unit: 'hours', count: Math.floor(hours), daysAway };
  return { unit: 'days', count: Math.floor(hours / 24), daysAway };
}

function byName(a: BoxCycle, b: BoxCycle): number {
  const [first, second] = [a.box.subscription, b.box.subscription];
  const isBefore = first.name === second.name ? first.id < second.id : first.name < second.name;
  return isBefore ? -1 : 1;
}

export function decisionBoard(boxes: readonly BoxState[], clock: Clock): DecisionBoard {
  // Ordered by deadline and name alone, so that a row stays put when it is decided.
  const listed = boxes
    .flatMap((box) => listedCycles(box, clock.now).map((cycle) => ({ box, cycle })))
    .sort((a, b) => a.cycle.closesAt - b.cycle.closesAt || byName(a, b));
  const undecided = listed.filter(({ cycle }) => awaitsAnswer(cycle));
  return {
    months: [...new Set(listed.map(({ cycle }) => cycle.month))].map((month) => {
      const all = cyclesIn(boxes, month);
      const inMonth = listed.filter(({ cycle }) => cycle.month === month);
      const isListed = new Set(inMonth.map(({ box }) => box));
      const unlisted = all.filter(({ box }) => !isListed.has(box));
      return { month, listed: inMonth, all, unlisted };
    }),
    missed: boxes
      .flatMap((box) => unansweredCycles(box, clock.now).map((cycle) => ({ box, cycle })))
      .sort((a, b) => b.cycle.closesAt - a.cycle.closesAt || byName(a, b)),
    open: listed.length,
    undecided: undecided.length,
    closingToday: undecided.filter(({ cycle }) => timeToClose(cycle.closesAt, clock).daysAway === 0)
      .length,
  };
}

/** The next window that will open on something to decide. */
export function nextOpening(
  boxes: readonly BoxState[],
  clock: Clock,
): (BoxCycle & { at: number }) | undefined {
  return boxes
    .flatMap((box) =>
      box.toDecide
        ? [{ box, cycle: box.toDecide.cycle, at: opensAt(box, box.toDecide.cycle, clock.zone) }]
        : [],
    )
    .filter(({ at }) => at > clock.now)
    .sort((a, b) => a.at - b.at)[0];
}
