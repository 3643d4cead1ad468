import type { SkipPolicy } from '@bookbox/schemas';
import i18next from 'i18next';
import { dateLabel, ordinalLabel, zoneLabel } from '../../locales/dates';

const t = i18next.getFixedT(null, 'policy');

function deadline(
  { deadlineDay, daysBeforeCharge }: SkipPolicy,
  billingDay: number | null,
): string {
  if (deadlineDay !== undefined) {
    const monthBefore = billingDay !== null && deadlineDay > billingDay;
    return t(monthBefore ? 'says.deadlineDayBefore' : 'says.deadlineDay', {
      day: ordinalLabel(deadlineDay),
    });
  }
  if (daysBeforeCharge === undefined) return t('says.deadlineUnknown');
  return daysBeforeCharge === 0
    ? t('says.onChargeDay')
    : t('says.daysBefore', { count: daysBeforeCharge });
}

function yearWords(policy: SkipPolicy): string {
  return t(`year.${policy.yearBasis ?? 'rolling'}`);
}

function yearLimit(policy: SkipPolicy): string {
  const count = policy.maxSkipsPerYear;
  if (count === undefined) return t('says.yearUnknown');
  return count === null
    ? t('says.yearUnlimited')
    : t('says.yearLimit', { count, year: yearWords(policy) });
}

function rowLimit({ maxSkipsInRow: count }: SkipPolicy): string {
  if (count === undefined) return t('says.rowUnknown');
  return count === null ? t('says.rowUnlimited') : t('says.rowLimit', { count });
}

export function cancelSentence(policy: SkipPolicy): string | undefined {
  if (!policy.cancelAfterSkips) return undefined;
  const words = { nth: ordinalLabel(policy.cancelAfterSkips), year: yearWords(policy) };
  return t(`says.cancel.${policy.cancelCounts ?? 'either'}`, words);
}

/** One sentence for each subject that the policy speaks of. */
function bySubject(policy: SkipPolicy, billingDay: number | null) {
  const skippable = policy.method !== 'none';
  return {
    method: t(`says.method.${policy.method ?? 'unknown'}`),
    target: policy.target && t('says.target', { target: policy.target }),
    deadline: skippable && deadline(policy, billingDay),
    zone: policy.timeZone && t('says.zone', { zone: zoneLabel(policy.timeZone) }),
    window: policy.windowOpenDay && t('says.window', { day: ordinalLabel(policy.windowOpenDay) }),
    year: skippable && yearLimit(policy),
    row: skippable && rowLimit(policy),
    cancel: cancelSentence(policy),
    noSkipUntil:
      policy.noSkipUntil && t('says.noSkipUntil', { date: dateLabel(policy.noSkipUntil) }),
    firstBox: policy.firstBoxUnskippable && t('says.firstBox'),
    earlyAccess: policy.losesEarlyAccessOnSkip && t('says.earlyAccess'),
    nextMonth: policy.boxMonthOffset === 1 && t('says.nextMonth'),
  };
}

/** The policy in plain words. What is not known is said to be so, never taken as unlimited. */
export function policySentences(policy: SkipPolicy, billingDay: number | null = null): string[] {
  return Object.values(bySubject(policy, billingDay)).filter((sentence): sentence is string =>
    Boolean(sentence),
  );
}

export interface PolicyChange {
  subject: keyof ReturnType<typeof bySubject>;
  before: string | null;
  after: string | null;
}

export function policyChanges(before: SkipPolicy, after: SkipPolicy): PolicyChange[] {
  const [was, now] = [bySubject(before, null), bySubject(after, null)];
  return (Object.keys(now) as PolicyChange['subject'][])
    .map((subject) => ({ subject, before: was[subject] || null, after: now[subject] || null }))
    .filter((change) => change.before !== change.after);
}
