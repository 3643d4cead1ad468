/** What the rules work out, in words. */
import {
  boxMonthOf,
  isMissed,
  isPencilled,
  isUnconfirmed,
  nextSkippable,
  type BoxState,
  type Cycle,
  type SkipBlock,
  type SkipsLeft,
} from '@bookbox/rules';
import type { SkipPolicy } from '@bookbox/schemas';
import i18next from 'i18next';
import { closingLabel, dateLabel, monthLabel } from '../../locales/dates';

const t = i18next.getFixedT(null, 'skips');

const MOST_MONTHS_NAMED = 4;

/** The cycle's month, and the box's where the charge pays for next month's. */
export function cycleLabel(cycle: Cycle, policy: SkipPolicy): string {
  const month = monthLabel(cycle.month);
  return policy.boxMonthOffset
    ? t('forNextMonth', { month, boxMonth: monthLabel(boxMonthOf(cycle, policy), 'name') })
    : month;
}

/** "Skip by…", unless there is no skip left to make. */
export function deadlineLabel(cycle: Cycle, policy: SkipPolicy, zone: string): string {
  const when = closingLabel(cycle.closesAt, zone);
  return t(policy.method === 'none' || cycle.decision === 'skip' ? 'closes' : 'skipBy', { when });
}

export function paysForLabel(cycle: Cycle, policy: SkipPolicy): string | undefined {
  return policy.boxMonthOffset
    ? t('paysFor', { boxMonth: monthLabel(boxMonthOf(cycle, policy), 'name') })
    : undefined;
}

export function skipsLeftLabel(policy: SkipPolicy, { year, row }: SkipsLeft): string {
  const limit = policy.maxSkipsPerYear ?? 0;
  if (policy.method === 'none') return t('skipsLeft.none');
  if (year !== null)
    return row === null
      ? t('skipsLeft.year', { left: year, limit })
      : t('skipsLeft.both', { left: year, limit, row });
  if (row !== null) return t('skipsLeft.row', { left: row });
  if (policy.maxSkipsPerYear === undefined) return t('skipsLeft.unknown');
  return t(
    policy.maxSkipsInRow === null && !policy.cancelAfterSkips
      ? 'skipsLeft.unlimited'
      : 'skipsLeft.noYearLimit',
  );
}

export function blockReasons({ noSkipUntil }: SkipPolicy, blocks: readonly SkipBlock[]): string {
  return blocks
    .map((block) => t(`block.${block}`, { date: noSkipUntil ? dateLabel(noSkipUntil) : '' }))
    .join(' ');
}

/** Why a cycle cannot be skipped and, after a limit, when a skip comes back. */
export function blockExplanation(
  box: BoxState,
  cycle: Cycle,
  blocks: readonly SkipBlock[],
): string {
  const reasons = blockReasons(box.policy, blocks);
  const next =
    blocks.some((block) => block === 'year_limit' || block === 'row_limit') &&
    nextSkippable(box, cycle);
  return next ? `${reasons} ${t('block.back', { month: monthLabel(next.month) })}` : reasons;
}

/** "January and February", or a span when there are many. */
export function monthsLabel(cycles: readonly Cycle[]): string {
  const names = cycles.map(({ month }) =>
    monthLabel(month, cycles.length > MOST_MONTHS_NAMED ? 'full' : 'name'),
  );
  const last = names.pop() ?? '';
  if (cycles.length > MOST_MONTHS_NAMED)
    return t('flow.span', { count: cycles.length, first: names[0] ?? '', last });
  return names.length > 0 ? t('flow.and', { list: names.join(', '), last }) : last;
}

export function statusLabel(cycle: Cycle, now: number): string {
  if (isUnconfirmed(cycle)) return t('status.unconfirmed');
  if (isMissed(cycle, now)) return t('status.missed');
  if (isPencilled(cycle, now)) return t('status.pencilled');
  return cycle.decision === 'skip' && cycle.record?.lateLogged
    ? t('status.late')
    : t(`decision.${cycle.decision}`);
}
