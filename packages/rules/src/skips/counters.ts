import type { SkipPolicy } from '@bookbox/schemas';
import { monthIndex } from '../time/calendar';
import type { Cycle } from './cycles';

/** What the counters read of a subscription. */
export interface SkipHistory {
  cycles: readonly Cycle[];
  policy: SkipPolicy;
  firstMonth: string;
}

/** Which cycles count as skipped. Supposing others lets the same counters answer "what if". */
export type CountsAsSkip = (cycle: Cycle) => boolean;

export const isSkipped: CountsAsSkip = (cycle) => cycle.decision === 'skip';

export interface SkipsUsed {
  year: number;
  row: number;
}

/** The first month of the allowance that holds this month, or null when the year is rolling. */
export function allowanceStart(index: number, { policy, firstMonth }: SkipHistory): number | null {
  if (policy.yearBasis !== 'calendar' && policy.yearBasis !== 'anniversary') return null;
  const origin = policy.yearBasis === 'calendar' ? 0 : monthIndex(firstMonth);
  return origin + Math.floor((index - origin) / 12) * 12;
}

function usedInYear(history: SkipHistory, { index }: Cycle, counts: CountsAsSkip): number {
  const skips = history.cycles.filter(
    (other) => other.index !== index && Math.abs(other.index - index) < 12 && counts(other),
  );
  const inYearFrom = (start: number): number =>
    skips.filter((skip) => skip.index >= start && skip.index < start + 12).length;
  const start = allowanceStart(index, history);
  if (start !== null) return inYearFrom(start);
  // The fullest 12 months can always be taken to begin with a skip, or with the cycle itself.
  return Math.max(
    inYearFrom(index),
    ...skips.filter((skip) => skip.index < index).map((skip) => inYearFrom(skip.index)),
  );
}

function runBeside(
  cycles: readonly Cycle[],
  at: number,
  step: 1 | -1,
  counts: CountsAsSkip,
): number {
  let run = 0;
  for (let position = at + step; ; position += step) {
    const neighbour = cycles[position];
    const later = step === 1 ? neighbour : cycles[position + 1];
    if (!neighbour || later?.afterBreak) return run;
    if (counts(neighbour)) run += 1;
    else if (neighbour.decision !== 'not_shipped') return run;
  }
}

/** The skips that count against skipping this cycle. Its own decision is left out. */
export function skipsUsed(history: SkipHistory, cycle: Cycle, counts: CountsAsSkip): SkipsUsed {
  const at = history.cycles.findIndex(({ index }) => index === cycle.index);
  return {
    year: usedInYear(history, cycle, counts),
    row: runBeside(history.cycles, at, -1, counts) + runBeside(history.cycles, at, 1, counts),
  };
}
