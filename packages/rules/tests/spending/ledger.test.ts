import { DECISIONS, PREORDER_STATUSES } from '@bookbox/schemas';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildLedger,
  missingRates,
  monthBars,
  neighbourMonths,
  removePreorderChanges,
  spendingByBox,
  spendingIn,
} from '../../src';
import { box, dollars, order, row } from './records';

test('only ordered, shipped and received preorders cost anything, in the month of the order', () => {
  const orders = PREORDER_STATUSES.map(
    (status) => order(status, { status, expectedAt: '2027-03-01' }).preorder,
  );
  const ledger = buildLedger([], orders);
  expect(spendingIn('2027-01', ledger, dollars).spent.amount).toBe(3 * 4500);
  expect(spendingIn('2027-03', ledger, dollars).spent.amount).toBe(0);
});

test('a year is the sum of its months, and of its boxes and preorders', async () => {
  const price = fc.record({
    price: fc.nat(20_000),
    currency: fc.constantFrom('USD', 'GBP', 'JPY', 'KWD'),
    rate: fc.option(fc.integer({ min: 1, max: 9999 }).map((rate) => rate / 997)),
    rateCurrency: fc.constant('USD'),
  });
  const history = fc.tuple(fc.array(fc.constantFrom(...DECISIONS), { maxLength: 12 }), price);
  await fc.assert(
    fc.property(fc.array(history), fc.array(price), (histories, prices) => {
      const boxes = histories.map(([decisions, cost], at) => box(`b${at}`, decisions, cost));
      const ledger = buildLedger(
        boxes,
        prices.map((cost, at) => order(`p${at}`, cost).preorder),
      );
      const year = spendingIn('2027', ledger, dollars);
      const byBox = spendingByBox(
        year.cycles,
        boxes.map(({ subscription }) => subscription),
        dollars,
      );
      const sum = (parts: { spent: { amount: number } }[]) =>
        parts.reduce((all, { spent }) => all + spent.amount, 0);
      expect(sum(monthBars('2027', ledger, dollars))).toBe(year.spent.amount);
      expect(monthBars('2027-03', ledger, dollars)[0]?.month).toBe('2026-04');
      expect(sum(byBox) + year.preorders.amount).toBe(year.spent.amount);
    }),
    { seed: 4, numRuns: 100 },
  );
});

test('a missing rate is reported even when its only cycles are skipped or undecided', () => {
  const boxes = [
    box('a', ['skip'], { currency: 'RON' }),
    box('b', [], { currency: 'EUR' }),
    box('c'),
  ];
  expect(missingRates(spendingIn('', buildLedger(boxes, []), dollars))).toEqual(['EUR', 'RON']);
});

test('periods run from the first charge to the last decided one', () => {
  const ledger = buildLedger(
    [box('a', ['keep'])],
    [order('p', { orderedAt: '2027-04-02' }).preorder],
  );
  const around = (month: string, unit: 'month' | 'year') =>
    neighbourMonths(month, unit, ledger, '2027-01');
  expect(around('2026-10', 'month')).toEqual({ back: null, forward: '2026-11' });
  expect(around('2027-04', 'month')).toEqual({ back: '2027-03', forward: null });
  expect(around('2027-01', 'year')).toEqual({ back: '2026-10', forward: null });
});

test('deleting a preorder keeps an edition that a copy uses', () => {
  const { preorder } = order('p', {});
  const kinds = (copies: { editionId: string }[]) =>
    removePreorderChanges(preorder, {
      preorders: [preorder],
      copies: copies.map((fields) => row('copies', 'c', fields)),
    }).map(({ kind }) => kind);
  expect(kinds([])).toEqual(['preorders', 'editions']);
  expect(kinds([{ editionId: 'p' }])).toEqual(['preorders']);
});
