import { monthAt, monthIndex } from '@bookbox/rules';
import type { Plan, PlanTerms, ProposedChange } from '@bookbox/schemas';
import { t } from 'i18next';
import { readRecordMap } from '../../api/records';
import { monthLabel, ordinalLabel } from '../../locales/dates';

const ANY_JANUARY = monthIndex('2000-01');

/** "Quarterly · Jan, Apr, Jul, Oct · Billed on the 3rd", as far as each is known. */
export function billingLabel({
  cadence,
  billingDay,
  fixedMonths = [],
}: PlanTerms & Partial<Plan>): string {
  return [
    cadence && t(`policy:cadence.${cadence}`),
    fixedMonths.map((month) => monthLabel(monthAt(ANY_JANUARY + month - 1), 'short')).join(', '),
    billingDay && t('catalog:billedOn', { day: ordinalLabel(billingDay) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function boxName(boxId: string | null | undefined): string {
  return readRecordMap('boxes').get(boxId ?? '')?.name ?? '';
}

/** What a proposal is about. */
export function subjectLabel(change: ProposedChange): string {
  switch (change.type) {
    case 'box':
      return change.box.name;
    case 'policy': {
      const plan = readRecordMap('plans').get(change.planId);
      return plan ? `${boxName(plan.boxId)} · ${plan.name}` : t('catalog:unknown');
    }
    case 'edition':
      return change.edition.title;
    case 'reveal':
      return change.reveal.title;
    case 'sale':
      return change.sale.name;
    case 'removal':
      return change.name;
  }
}
