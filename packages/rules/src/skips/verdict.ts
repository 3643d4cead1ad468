import type { SkipPolicy } from '@bookbox/schemas';
import { today, type Clock } from '../time/zones';
import {
  isSkipped,
  skipsUsed,
  type CountsAsSkip,
  type SkipHistory,
  type SkipsUsed,
} from './counters';
import type { Cycle } from './cycles';

export type SkipBlock = 'no_method' | 'before_date' | 'first_box' | 'year_limit' | 'row_limit';
export type SkipWarning = 'cancel_risk' | 'early_access' | 'unanswered';

export interface SkipsLeft {
  /** Null where the policy has no limit, or none is known. */
  year: number | null;
  row: number | null;
}

export interface SkipVerdict {
  used: SkipsUsed;
  left: SkipsLeft;
  blocks: SkipBlock[];
  warnings: SkipWarning[];
}

export function isMissed(cycle: Cycle, now: number): boolean {
  return cycle.decision === 'undecided' && cycle.closesAt <= now;
}

export function skipsLeft(policy: SkipPolicy, used: SkipsUsed): SkipsLeft {
  const left = (limit: number | null | undefined, count: number): number | null =>
    limit == null ? null : Math.max(0, limit - count);
  return {
    year: left(policy.maxSkipsPerYear, used.year),
    row: left(policy.maxSkipsInRow, used.row),
  };
}

function risksCancelling(
  { cancelAfterSkips, cancelCounts }: SkipPolicy,
  { year, row }: SkipsUsed,
): boolean {
  const used =
    cancelCounts === 'per_year' ? year : cancelCounts === 'in_a_row' ? row : Math.max(year, row);
  return cancelAfterSkips != null && used + 1 >= cancelAfterSkips;
}

const holding = <Name extends string>(checks: Record<Name, boolean | undefined>): Name[] =>
  (Object.keys(checks) as Name[]).filter((name) => checks[name]);

/** What the policy says to skipping this cycle on the given day, with these cycles as skips. */
export function judgeSkip(
  history: SkipHistory,
  cycle: Cycle,
  day: string,
  counts: CountsAsSkip,
): SkipVerdict {
  const { policy } = history;
  const used = skipsUsed(history, cycle, counts);
  const left = skipsLeft(policy, used);
  return {
    used,
    left,
    blocks: holding({
      no_method: policy.method === 'none',
      before_date: day < (policy.noSkipUntil ?? ''),
      first_box: policy.firstBoxUnskippable && cycle.month === history.firstMonth,
      year_limit: left.year === 0,
      row_limit: left.row === 0,
    }),
    warnings: holding({
      cancel_risk: risksCancelling(policy, used),
      early_access: policy.losesEarlyAccessOnSkip,
    }),
  };
}

/** The counters, blocks and warnings for skipping this cycle now. */
export function skipVerdict(history: SkipHistory, cycle: Cycle, clock: Clock): SkipVerdict {
  const day = today(clock);
  const verdict = judgeSkip(history, cycle, day, isSkipped);
  const worst = judgeSkip(
    history,
    cycle,
    day,
    (other) => isSkipped(other) || isMissed(other, clock.now),
  );
  if (
    worst.blocks.length > verdict.blocks.length ||
    worst.warnings.length > verdict.warnings.length
  ) {
    verdict.warnings.push('unanswered');
  }
  return verdict;
}

/** The box's portal was opened, and the user has not said whether they skipped. */
export function isUnconfirmed(cycle: Cycle): boolean {
  return cycle.record?.skipStartedAt != null && cycle.decision !== 'skip';
}
