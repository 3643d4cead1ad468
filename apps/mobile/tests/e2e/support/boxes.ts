import { cycleId, SETTINGS_ID, type Change } from '@bookbox/schemas';

export const inPounds: Change = {
  op: 'put',
  kind: 'settings',
  id: SETTINGS_ID,
  fields: { currency: 'GBP' },
};

/** A private monthly box at £27, charged on the 10th and skipped by the 5th. Its id is its name. */
export function aBox(name: string, firstMonth: string, policy = {}, fields = {}): Change {
  const overrides = {
    method: 'portal' as const,
    target: 'https://boxes.example/skip',
    ...('daysBeforeCharge' in policy ? {} : { deadlineDay: 5 }),
    ...policy,
  };
  const basics = {
    name,
    price: 2700,
    currency: 'GBP',
    billingDay: 10,
    startedAt: `${firstMonth}-01`,
  };
  return {
    op: 'put',
    kind: 'subscriptions',
    id: name.replace(/\W/g, ''),
    fields: { ...basics, firstMonth, overrides, ...fields },
  };
}

/** Decisions by month: `decided('Lantern', { '2027-04': 'skip' })`. */
export function decided(subscriptionId: string, decisions: Record<string, string>): Change[] {
  return Object.entries(decisions).map(
    ([month, decision]) =>
      ({
        op: 'put',
        kind: 'cycles',
        id: cycleId(subscriptionId, month),
        fields: { subscriptionId, month, decision },
      }) as Change,
  );
}
