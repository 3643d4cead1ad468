import { type Change, cycleId, type Decision, type Fields } from '@bookbox/schemas';
import type { Page } from '@playwright/test';

type Price = Pick<Fields<'subscriptions'>, 'price' | 'currency'> & { rate?: number };

const exchange = ({ currency, rate }: Price) => ({
  currency,
  rate: rate ?? null,
  rateCurrency: rate ? 'USD' : null,
});

export const inDollars: Change = {
  op: 'put',
  kind: 'settings',
  id: 'me',
  fields: { currency: 'USD' },
};

/** A private box from October 2026, charged on the 25th, with its deadline on the 24th. */
export function box(
  name: string,
  price: Price,
  decisions: Record<string, Decision | [Decision, Price]> = {},
  fields: Partial<Fields<'subscriptions'>> = {},
): Change[] {
  const id = name.toLowerCase().replace(/\W/g, '');
  const overrides = {
    method: 'portal',
    target: 'https://box.example/skip',
    deadlineDay: 24,
  } as const;
  const terms = { billingDay: 25, startedAt: '2026-10-01', overrides, ...fields };
  return [
    {
      op: 'put',
      kind: 'subscriptions',
      id,
      fields: { name, price: price.price, ...exchange(price), ...terms },
    },
    ...Object.entries(decisions).map(([month, decided]): Change => {
      const [decision, paid] = typeof decided === 'string' ? [decided, price] : decided;
      const cycle = { subscriptionId: id, month, decision, amount: paid.price, ...exchange(paid) };
      return { op: 'put', kind: 'cycles', id: cycleId(id, month), fields: cycle };
    }),
  ];
}

export function preorder(
  id: string,
  title: string,
  fields: Partial<Fields<'preorders'>>,
): Change[] {
  return [
    { op: 'put', kind: 'editions', id, fields: { title } },
    { op: 'put', kind: 'preorders', id, fields: { editionId: id, status: 'ordered', ...fields } },
  ];
}

const pounds = { price: 2750, currency: 'GBP', rate: 1.25 };

/**
 * In dollars, with today on 20 January 2027:
 *
 * |        | Oct        | Nov        | Dec         | Jan             |
 * | Owl    | 30.00 keep | 30.00 skip | not shipped | 30.00 undecided |
 * | Fable  | 33.00 keep | 34.38 sell | 34.38 skip  | 34.38 keep      |
 * | Sakura | 22.40 keep |            |             | 22.40 skip      |
 *
 * A preorder of 49.50 is paid in January. The wish and the cancelled order cost nothing.
 */
export const mixedHistory: Change[] = [
  inDollars,
  ...box(
    'Owl',
    { price: 3000, currency: 'USD' },
    { '2026-10': 'keep', '2026-11': 'skip', '2026-12': 'not_shipped' },
  ),
  ...box('Fable', pounds, {
    '2026-10': ['keep', { ...pounds, rate: 1.2 }],
    '2026-11': 'sell',
    '2026-12': 'skip',
    '2027-01': 'keep',
  }),
  ...box(
    'Sakura',
    { price: 3500, currency: 'JPY', rate: 0.0064 },
    { '2026-10': 'keep', '2027-01': 'skip' },
    { cadence: 'quarterly' },
  ),
  ...preorder('glass', 'The Glass Orchard', {
    price: 4500,
    ...exchange({ price: 4500, currency: 'EUR', rate: 1.1 }),
    store: 'Corner Books',
    orderedAt: '2027-01-03',
    expectedAt: '2027-02-09',
  }),
  ...preorder('salt', 'Salt and Ember', { status: 'wishlist', price: 9900, currency: 'USD' }),
  ...preorder('tide', 'The Ninth Tide', {
    status: 'cancelled',
    price: 8800,
    currency: 'USD',
    orderedAt: '2027-01-04',
  }),
];

export async function pickCurrency(page: Page, field: string, code: string) {
  await page.getByRole('button', { name: new RegExp(`^${field},`) }).click();
  await page.getByRole('dialog').getByLabel('Search', { exact: true }).fill(code);
  await page.getByRole('radio', { name: new RegExp(`^${code}`) }).click();
}
