import {
  type Decision,
  type Fields,
  recordSchemas,
  type RecordKind,
  type Row,
} from '@bookbox/schemas';
import { boxState, type Clock, type PreorderEntry } from '../../src';

export const clock: Clock = { now: Date.parse('2027-01-20T12:00:00Z'), zone: 'Europe/London' };
export const dollars = { currency: 'USD', homeRates: [] };

export function row<K extends RecordKind>(kind: K, id: string, fields: Partial<Fields<K>>) {
  return { id, ...recordSchemas[kind].parse(fields) } as unknown as Row<K>;
}

/** $30 on the 1st of each month from October 2026, with these decisions in turn. */
export function box(
  id: string,
  decisions: Decision[] = [],
  fields: Partial<Fields<'subscriptions'>> = {},
  at = clock,
) {
  const terms = { name: id, price: 3000, currency: 'USD', billingDay: 1, startedAt: '2026-10-01' };
  const subscription = row('subscriptions', id, { ...terms, ...fields });
  const { cycles } = boxState({ subscription, plan: undefined, records: [] }, at);
  const records = decisions.map((decision, turn) =>
    row('cycles', `${id}${turn}`, { subscriptionId: id, month: cycles[turn]!.month, decision }),
  );
  return boxState({ subscription, plan: undefined, records }, at);
}

export function order(id: string, fields: Partial<Fields<'preorders'>>): PreorderEntry {
  const paid = {
    status: 'ordered',
    price: 4500,
    currency: 'USD',
    orderedAt: '2027-01-03',
  } as const;
  return {
    preorder: row('preorders', id, { editionId: id, ...paid, ...fields }),
    edition: row('editions', id, { title: id }),
  };
}
