import { addDays, type Clock, today } from '@bookbox/rules';
import type { Change, PreorderStatus } from '@bookbox/schemas';
import { DEMO_BOXES } from './boxes';
import { editionOf } from './books';
import { type DemoCurrency, nth, priced, put } from './records';

const STORES = ['The Imaginary Bookshop', 'Pretend Press', 'Librairie Nulle Part'];

/** Status, price, and the days from today to the order and to the delivery. */
const PREORDERS: [PreorderStatus, number, DemoCurrency, number, number][] = [
  ['shipped', 4500, 'GBP', -70, 4],
  ['ordered', 12_000, 'USD', -1, 45],
  ['ordered', 5200, 'EUR', -35, 18],
  ['received', 3800, 'GBP', -150, -20],
  ['cancelled', 6000, 'USD', -95, 60],
  ['wishlist', 7500, 'EUR', 0, 90],
  ['wishlist', 3000, 'GBP', 0, 120],
];

/** Books past this number are in no demo library. */
export const UNOWNED = 1400;

export function preorderChanges(clock: Clock): Change[] {
  const day = (offset: number): string => addDays(today(clock), offset);
  return PREORDERS.flatMap(([status, price, currency, ordered, expected], n) => [
    put('editions', `wanted-${n}`, { ...editionOf(UNOWNED + n), boxId: null, boxName: '' }),
    put('preorders', `preorder-${n}`, {
      editionId: `wanted-${n}`,
      store: nth(STORES, n),
      ...priced(price, currency),
      status,
      orderedAt: status === 'wishlist' ? null : day(ordered),
      expectedAt: day(expected),
    }),
  ]);
}

export function reviewChanges(): Change[] {
  return DEMO_BOXES.filter(({ cancelled }) => !cancelled).map(({ id }, n) =>
    put('reviews', id, {
      subscriptionId: id,
      measures: ['cost', 'design', 'reading'],
      scores: { cost: nth([4, 2, 3], n), design: nth([5, 5, 4, 3], n), reading: nth([4, 3], n) },
    }),
  );
}
