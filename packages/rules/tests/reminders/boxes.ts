import { cycleId, cycleSchema, subscriptionSchema } from '@bookbox/schemas';
import { boxState, type Clock } from '../../src';

export const clockAt = (time: string, zone = 'Europe/London') => ({ now: Date.parse(time), zone });

/** A monthly box that closes as the 1st begins in London. `cycles` holds stored fields by month. */
export function boxAt(clock: Clock, fields = {}, cycles: Record<string, object> = {}) {
  const given = {
    id: 'lantern',
    name: 'Lantern',
    price: 2700,
    currency: 'GBP',
    billingDay: 1,
    startedAt: '2027-01-10',
    overrides: { daysBeforeCharge: 1, timeZone: 'Europe/London' },
    ...fields,
  };
  const subscription = { id: given.id, ...subscriptionSchema.parse(given) };
  const records = Object.entries(cycles).map(([month, stored]) => ({
    id: cycleId(given.id, month),
    ...cycleSchema.parse({ subscriptionId: given.id, month, ...stored }),
  }));
  return boxState({ subscription, plan: undefined, records }, clock);
}
