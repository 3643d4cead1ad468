import type { SaleEvent } from '@bookbox/schemas';
import { compareKeys } from '../library/names';
import { DAY_MS } from '../time/calendar';
import type { Clock } from '../time/zones';

export type SaleStage = 'upcoming' | 'started' | 'over';

/** An event with no stated end stays listed for a day. */
export function saleStage({ startsAt, endsAt }: SaleEvent, { now }: Clock): SaleStage {
  const start = Date.parse(startsAt);
  if (now < start) return 'upcoming';
  return now < (endsAt ? Date.parse(endsAt) : start + DAY_MS) ? 'started' : 'over';
}

/** Soonest first. The event that the user came to see leads, even when it is over. */
export function listSales(sales: readonly SaleEvent[], clock: Clock, leadId?: string): SaleEvent[] {
  const others = sales
    .filter((sale) => sale.id !== leadId && saleStage(sale, clock) !== 'over')
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt) || compareKeys(a.id, b.id));
  return [...sales.filter(({ id }) => id === leadId), ...others];
}
