/** The changes that edit a subscription while keeping its history. */
import type {
  Cadence,
  Change,
  Fields,
  Priced,
  PutChange,
  SkipPolicy,
  Subscription,
} from '@bookbox/schemas';
import { monthIndex, monthOf } from '../time/calendar';
import { today, type Clock } from '../time/zones';
import type { BoxState } from './boxState';
import { CADENCE_MONTHS } from './dates';

type SubscriptionFields = Partial<Fields<'subscriptions'>>;

export function editSubscription(
  id: string,
  fields: SubscriptionFields,
): PutChange<'subscriptions'> {
  return { op: 'put', kind: 'subscriptions', id, fields };
}

export function cancelSubscription({ id }: Subscription, cancelledAt: string): Change {
  return editSubscription(id, { status: 'cancelled', cancelledAt });
}

export function resubscribe({ id, gaps, cancelledAt }: Subscription, clock: Clock): Change {
  const resumedAt = today(clock);
  const gap = cancelledAt !== null && cancelledAt < resumedAt ? [{ cancelledAt, resumedAt }] : [];
  return editSubscription(id, { status: 'active', cancelledAt: null, gaps: [...gaps, ...gap] });
}

/** Undoes a cancellation or a resubscription. */
export function restoreStatus({ id, status, cancelledAt, gaps }: Subscription): Change {
  return editSubscription(id, { status, cancelledAt, gaps });
}

/** The months from which a new price can hold: one whose cycle has closed keeps its price. */
export function repriceableMonths(box: BoxState, clock: Clock): string[] {
  const months = box.cycles
    .filter(({ closesAt }) => closesAt > clock.now)
    .map(({ month }) => month);
  return months.length > 0 ? months.slice(0, 12) : [monthOf(today(clock))];
}

export function samePrice(a: Priced, b: Priced): boolean {
  return (
    a.price === b.price &&
    a.currency === b.currency &&
    a.rate === b.rate &&
    a.rateCurrency === b.rateCurrency
  );
}

function priceFields(subscription: Subscription, priced: Priced, from: string): SubscriptionFields {
  if (samePrice(subscription, priced)) return {};
  const { price, currency, rate, rateCurrency, pastPrices } = subscription;
  const older = pastPrices.filter(({ before }) => before < from);
  const outgoing = pastPrices[older.length] ?? { price, currency, rate, rateCurrency };
  return { ...priced, pastPrices: [...older, { ...outgoing, before: from }] };
}

export interface SubscriptionEdit {
  name: string;
  priced: Priced;
  priceFrom: string;
  startedAt: string;
  firstMonth: string;
  cadence: Cadence;
  billingDay: number;
  overrides: SkipPolicy;
  /** The old terms were a mistake, so cycles that closed under them are worked out again too. */
  correction: boolean;
}

const policyKey = (policy: SkipPolicy): string =>
  JSON.stringify(policy, Object.keys(policy).sort());

function termsFields(
  subscription: Subscription,
  edit: SubscriptionEdit,
  now: number,
): SubscriptionFields {
  const { billingDay, overrides, pastTerms } = subscription;
  if (billingDay === edit.billingDay && policyKey(overrides) === policyKey(edit.overrides))
    return {};
  const outgoing = { until: new Date(now).toISOString(), billingDay, overrides };
  return {
    billingDay: edit.billingDay,
    overrides: edit.overrides,
    pastTerms: edit.correction ? [] : [...pastTerms, outgoing],
  };
}

/** Past months that a new schedule brings in are left untracked, rather than asked about one by one. */
function scheduleFields(
  box: BoxState,
  { cadence, firstMonth }: SubscriptionEdit,
  clock: Clock,
): SubscriptionFields {
  const shift = monthIndex(firstMonth) - monthIndex(box.firstMonth);
  const sameBeat = cadence === box.subscription.cadence && shift % CADENCE_MONTHS[cadence] === 0;
  if (sameBeat && shift >= 0)
    return shift === 0 && box.subscription.firstMonth ? {} : { firstMonth };
  const oldStart = box.subscription.trackFrom ?? `${box.firstMonth}-01`;
  return {
    cadence,
    firstMonth,
    trackFrom: sameBeat && oldStart < today(clock) ? oldStart : today(clock),
  };
}

/** Only what was changed is sent, so that another device's edit to the rest stands. */
export function applySubscriptionEdit(box: BoxState, edit: SubscriptionEdit, clock: Clock): Change {
  const { subscription } = box;
  return editSubscription(subscription.id, {
    ...(edit.name === subscription.name ? {} : { name: edit.name }),
    ...(edit.startedAt === subscription.startedAt ? {} : { startedAt: edit.startedAt }),
    ...scheduleFields(box, edit, clock),
    ...priceFields(subscription, edit.priced, edit.priceFrom),
    ...termsFields(subscription, edit, clock.now),
  });
}
