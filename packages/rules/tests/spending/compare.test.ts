import type { Fields } from '@bookbox/schemas';
import { expect, test } from 'vitest';
import { averageScore, boxFigures } from '../../src';
import { box, dollars, row } from './records';

const book = (edition: Partial<Fields<'editions'>>, copy: Partial<Fields<'copies'>> = {}) => ({
  edition: row('editions', 'e', { title: 'A book', ...edition }),
  copy: row('copies', 'c', { editionId: 'e', ...copy }),
});
const figures = (state: ReturnType<typeof box>, books: ReturnType<typeof book>[] = []) =>
  boxFigures(state, { books, review: undefined }, dollars);

test('a quarterly box is spread over three months, and skips lower its cost', () => {
  const { pricePerMonth, costPerMonth, months } = figures(
    box('owl', ['keep', 'skip'], { cadence: 'quarterly' }),
  );
  expect([pricePerMonth.amount, costPerMonth?.amount, months]).toEqual([1000, 500, 6]);
});

test('nothing is divided by nothing', () => {
  expect(figures(box('owl'))).toMatchObject({ costPerMonth: null, costPerBook: null });
  expect(figures(box('owl', ['skip']), [book({ boxId: 'owl' })]).costPerBook).toBeNull();
});

test('books are the owned copies that came in the box, and at least one a box', () => {
  const owl = box('owl', ['keep', 'sell']);
  expect(figures(owl).costPerBook?.amount).toBe(3000);
  const library = [
    book({ boxId: 'owl' }, { read: true }),
    book({ boxId: 'owl' }),
    book({ boxName: 'OWL' }),
    book({ boxId: 'owl' }, { acquiredVia: 'preorder' }),
    book({ boxId: 'owl' }, { owned: false }),
    book({ boxId: 'other', boxName: 'Other' }),
    book({}),
  ];
  expect(figures(owl, library)).toMatchObject({ costPerBook: { amount: 2000 }, owned: 3, read: 1 });
});

test('a rating counts only the measures that are picked', () => {
  const scores = { cost: 4, design: 5, resale: 1 };
  const review = row('reviews', 'owl', {
    subscriptionId: 'owl',
    measures: ['cost', 'design', 'reading'],
    scores,
  });
  expect(averageScore(review)).toBe(4.5);
});
