import { DECISIONS, type Priced } from '@bookbox/schemas';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatTotal,
  splitByDecision,
  totalOf,
  withHomeCurrency,
  withHomeRate,
  type MoneySettings,
} from '../../src';

const home = (currency: string | null): MoneySettings => ({ currency, homeRates: [] });
const cost = (price: number, currency: string, rate?: number, rateCurrency?: string): Priced => ({
  price,
  currency,
  rate: rate ?? null,
  rateCurrency: rateCurrency ?? null,
});
const shown = (prices: Priced[], settings: MoneySettings) =>
  formatTotal(totalOf(prices, settings)).replaceAll('\u00a0', ' ');

test('100 EUR and 5 RON stay apart until there is a rate', () => {
  const prices = [cost(10000, 'EUR'), cost(500, 'RON')];
  expect(shown(prices, home('EUR'))).toBe('€100.00 + RON 5.00');
  expect(shown(prices, home(null))).toBe('€100.00 + RON 5.00');
  const homeRates = withHomeRate([], { from: 'RON', to: 'EUR', rate: 0.2 });
  expect(shown(prices, { currency: 'EUR', homeRates })).toBe('€101.00');
});

test('each price uses its own rate, across different decimals', () => {
  const prices = [cost(1000, 'GBP', 1.2, 'USD'), cost(1000, 'GBP', 1.3, 'USD')];
  expect(shown(prices, home('USD'))).toBe('$25.00');
  expect(shown([cost(3500, 'JPY', 0.0064, 'USD')], home('USD'))).toBe('$22.40');
  expect(shown([cost(1250, 'KWD', 490, 'JPY')], home('JPY'))).toBe('¥613');
  expect(shown([cost(1500, 'GBP', 1.001, 'USD')], home('USD'))).toBe('$15.02');
});

test('a rate to another currency is not taken for a rate to home', () => {
  expect(shown([cost(399, 'GBP', 1.15, 'EUR')], home('USD'))).toBe('£3.99');
});

test('a new home currency converts through the rate given, and going back restores the amounts', () => {
  const prices = [cost(399, 'GBP'), cost(1000, 'EUR', 0.85, 'GBP')];
  const dollars = withHomeCurrency(home('GBP'), { from: 'GBP', to: 'USD', rate: 1.25 });
  expect(shown(prices, dollars)).toBe('$15.62');
  const pounds = withHomeCurrency(dollars, { from: 'USD', to: 'GBP', rate: 0.7 });
  expect(shown(prices, pounds)).toBe('£12.49');
});

test('rates that lead round in a circle count as missing', () => {
  const homeRates = [
    { from: 'GBP', to: 'EUR', rate: 1.2 },
    { from: 'EUR', to: 'GBP', rate: 0.8 },
  ];
  expect(shown([cost(100, 'GBP')], { currency: 'USD', homeRates })).toBe('£1.00');
});

const code = fc.constantFrom('USD', 'GBP', 'EUR', 'JPY', 'KWD');
const rate = fc.integer({ min: 1, max: 50_000 }).map((value) => value / 1000);
const priced = fc.oneof(
  fc.tuple(fc.nat(100_000), code).map((parts) => cost(...parts)),
  fc.tuple(fc.nat(100_000), code, rate, code).map((parts) => cost(...parts)),
);
const options = { seed: 3, numRuns: 300 };

test('parts add up to the whole, in any order', async () => {
  await fc.assert(
    fc.property(fc.array(priced), fc.array(priced), code, (left, right, currency) => {
      const total = (prices: Priced[]) => totalOf(prices, home(currency));
      expect(total([...left, ...right]).amount).toBe(total(left).amount + total(right).amount);
      expect(total([...left, ...right])).toEqual(total([...right, ...left]));
    }),
    options,
  );
});

test('no run of home currency changes loses the way to a price that had one', async () => {
  await fc.assert(
    fc.property(fc.array(fc.tuple(code, code, rate), { maxLength: 12 }), (moves) => {
      let settings = home('USD');
      const prices: Priced[] = [];
      for (const [to, paidIn, given] of moves) {
        const from = settings.currency!;
        prices.push(cost(100, from), cost(100, paidIn, given, from));
        if (to !== from) settings = withHomeCurrency(settings, { from, to, rate: given });
      }
      expect(totalOf(prices, settings).unconverted).toEqual([]);
    }),
    options,
  );
});

test('keep and sell on are spent, skip is saved, and not shipped is nothing', () => {
  const prices = { undecided: 1, keep: 10, skip: 100, sell: 1000, not_shipped: 10000 };
  const cycles = DECISIONS.map((decision) => ({ decision, cost: cost(prices[decision], 'USD') }));
  const { spent, saved, undecided } = splitByDecision(cycles, home('USD'));
  expect([spent.amount, saved.amount, undecided.amount]).toEqual([1010, 100, 1]);
});
