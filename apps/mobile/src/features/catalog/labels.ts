import type { PlanTerms, ProposedChange } from '@bookbox/schemas';
import { t } from 'i18next';
import { readRecordMap } from '../../api/records';
import { ordinalLabel } from '../../locales/dates';

/** "Monthly · billed on the 1st", as far as either is known. */
export function billingLabel({ cadence, billingDay }: PlanTerms): string {
  return [
    cadence && t(`policy:cadence.${cadence}`),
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
