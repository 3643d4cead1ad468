import { cycleId, cycleSchema, planSchema, subscriptionSchema } from '@bookbox/schemas';
import { boxState } from '../../src';

export const at = (time: string, zone = 'Europe/London') => ({ now: Date.parse(time), zone });
export const JUNE_FIRST = at('2027-06-01T12:00:00Z');

/** A monthly £27 box, charged on the 10th and skipped by the 5th. */
export function aBox({
  policy = {},
  decisions = {},
  plan = undefined,
  clock = JUNE_FIRST,
  ...fields
} = {}) {
  const basics = {
    name: 'Lantern',
    price: 2700,
    currency: 'GBP',
    billingDay: 10,
    startedAt: '2027-01-01',
  };
  const overrides = plan ? policy : { deadlineDay: 5, ...policy };
  const subscription = {
    id: 'box',
    ...subscriptionSchema.parse({ ...basics, overrides, ...fields }),
  };
  const records = Object.entries(decisions).map(([month, value]) => ({
    id: cycleId('box', month),
    ...cycleSchema.parse({
      subscriptionId: 'box',
      month,
      ...(typeof value === 'string' ? { decision: value } : value),
    }),
  }));
  const catalog = plan && {
    id: 'plan',
    ...planSchema.parse({ boxId: 'lantern', name: 'Monthly', ...plan }),
  };
  return boxState({ subscription, plan: catalog, records }, clock);
}

/** The box once these changes are saved. */
export function after(box, changes, clock = JUNE_FIRST) {
  let { subscription } = box;
  const records = new Map(box.records.map((record) => [record.id, record]));
  for (const { kind, id, fields } of [changes].flat()) {
    if (kind === 'cycles')
      records.set(id, { id, ...cycleSchema.parse({ ...records.get(id), ...fields }) });
    else subscription = { id, ...subscriptionSchema.parse({ ...subscription, ...fields }) };
  }
  return boxState({ subscription, plan: box.plan, records: [...records.values()] }, clock);
}

export const months = (cycles) => cycles.map(({ month }) => month);
