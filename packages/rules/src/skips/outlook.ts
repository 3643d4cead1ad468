/** What today's skips mean for the months ahead. */
import type { SkipPolicy } from '@bookbox/schemas';
import { monthAt, monthIndex } from '../time/calendar';
import { today, type Clock } from '../time/zones';
import type { BoxState } from './boxState';
import { allowanceStart, isSkipped, type CountsAsSkip, type SkipsUsed } from './counters';
import type { Cycle } from './cycles';
import { CADENCE_MONTHS } from './dates';
import { judgeSkip, skipsLeft, type SkipsLeft, type SkipVerdict } from './verdict';

const STRIP_MONTHS = 12;
const STRIP_MONTHS_PAST = 3;
const STRIP_OFFSETS = [...Array(STRIP_MONTHS).keys()];

export interface SkipDrought {
  /** The undecided cycles that could not be skipped. */
  forced: Cycle[];
  /** The next that could, or null if there is none in sight. */
  until: Cycle | null;
}

function droughtAfter(box: BoxState, cycle: Cycle, counts: CountsAsSkip): SkipDrought {
  const forced: Cycle[] = [];
  for (const later of box.cycles) {
    if (later.index <= cycle.index || later.decision !== 'undecided') continue;
    if (judgeSkip(box, later, later.deadlineDate, counts).blocks.length === 0)
      return { forced, until: later };
    forced.push(later);
  }
  return { forced, until: null };
}

/** The next cycle that can be skipped, if this one is taken. */
export function nextSkippable(box: BoxState, cycle: Cycle): Cycle | null {
  return droughtAfter(box, cycle, (other) => other.index !== cycle.index && isSkipped(other)).until;
}

function leftAfterOne(policy: SkipPolicy, used: SkipsUsed): SkipsLeft {
  return skipsLeft(policy, { year: used.year + 1, row: used.row + 1 });
}

/** The skips left beside a cycle, counting its own once it is skipped. */
export function skipsLeftAsRecorded(
  policy: SkipPolicy,
  cycle: Cycle,
  verdict: SkipVerdict,
): SkipsLeft {
  return isSkipped(cycle) ? leftAfterOne(policy, verdict.used) : verdict.left;
}

/** What is left after skipping this cycle, and which boxes would then have to be taken. */
export function afterSkipping(
  box: BoxState,
  cycle: Cycle,
  { used }: SkipVerdict,
): SkipDrought & { left: SkipsLeft } {
  return {
    left: leftAfterOne(box.policy, used),
    ...droughtAfter(box, cycle, (other) => other.index === cycle.index || isSkipped(other)),
  };
}

export function isPencilled(cycle: Cycle, now: number): boolean {
  return cycle.decision === 'undecided' && cycle.closesAt > now && cycle.record?.pencilled === true;
}

/** The verdict on each pencilled month, supposing the earlier ones that the policy allows. */
export function judgePencilled(box: BoxState, now: number): Map<string, SkipVerdict> {
  const allowed = new Set<Cycle>();
  const verdicts = new Map<string, SkipVerdict>();
  for (const cycle of box.cycles.filter((each) => isPencilled(each, now))) {
    const verdict = judgeSkip(
      box,
      cycle,
      cycle.deadlineDate,
      (other) => isSkipped(other) || allowed.has(other),
    );
    verdicts.set(cycle.month, verdict);
    if (verdict.blocks.length === 0) allowed.add(cycle);
  }
  return verdicts;
}

export type AllowanceEvent =
  { kind: 'reset'; month: string } | { kind: 'returns'; month: string; usedIn: string };

/** When the yearly allowance next resets or, in a rolling year, when each used skip comes back. */
export function allowanceEvents(box: BoxState): AllowanceEvent[] {
  const from = box.toDecide?.cycle.index;
  if (from === undefined || !box.policy.maxSkipsPerYear) return [];
  const start = allowanceStart(from, box);
  if (start !== null) return [{ kind: 'reset', month: monthAt(start + 12) }];
  return box.cycles
    .filter((cycle) => isSkipped(cycle) && cycle.index + 12 > from)
    .map((cycle) => ({ kind: 'returns', month: monthAt(cycle.index + 12), usedIn: cycle.month }));
}

export interface StripMonth {
  month: string;
  cycle: Cycle | undefined;
  pencil: SkipVerdict | undefined;
  event: AllowanceEvent | undefined;
}

/** Twelve months around this one. */
export function yearStrip(box: BoxState, clock: Clock): StripMonth[] {
  const from = monthIndex(today(clock)) - STRIP_MONTHS_PAST;
  const pencilled = judgePencilled(box, clock.now);
  const events = allowanceEvents(box);
  const inStrip = box.cycles.filter(({ index }) => index >= from && index < from + STRIP_MONTHS);
  return STRIP_OFFSETS.map((offset) => {
    const month = monthAt(from + offset);
    return {
      month,
      cycle: inStrip.find((cycle) => cycle.index === from + offset),
      pencil: pencilled.get(month),
      event: events.find((event) => event.month === month),
    };
  });
}

/** The day the counters start from, while an untracked cycle could still count against them. */
export function countingFrom(box: BoxState): string | null {
  const { trackFrom, cadence } = box.subscription;
  const current = box.toDecide?.cycle.index;
  if (trackFrom === null || current === undefined) return null;
  const listed = new Set(box.cycles.map(({ index }) => index));
  for (
    let index = monthIndex(box.firstMonth);
    index <= monthIndex(trackFrom);
    index += CADENCE_MONTHS[cadence]
  ) {
    if (index > current - 12 && !listed.has(index)) return trackFrom;
  }
  return null;
}
