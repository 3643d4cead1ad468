import type { Change } from '@bookbox/schemas';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { bookAt, bookStarts, dropAt, moveOnShelf, shelfRow } from '../../src';
import { memoryLibrary } from './records';

const NOW = Date.parse('2027-02-01T12:00:00Z');

function shelfOf(copies: object[]) {
  const library = memoryLibrary();
  for (const copy of copies) {
    const { id } = library.add({ title: 'Babel' });
    library.save([{ op: 'put', kind: 'copies', id, fields: copy }]);
  }
  const row = (shelfId?: string) => shelfRow(library.books(), shelfId);
  const ids = (shelfId?: string) => row(shelfId).map(({ copy }) => copy.id);
  const plan = (from: number, to: number, shelfId?: string): Change[] =>
    moveOnShelf(row(shelfId), ids(shelfId)[from]!, to, NOW);

  function expectMove(from: number, to: number, shelfId?: string) {
    const wanted = ids(shelfId);
    wanted.splice(to, 0, ...wanted.splice(from, 1));
    const changes = plan(from, to, shelfId);
    expect(changes).toHaveLength(from === to ? 0 : 1);
    library.save(changes);
    expect(ids(shelfId)).toEqual(wanted);
  }
  return { ...library, ids, plan, expectMove };
}

const plain = (count: number) => Array.from({ length: count }, () => ({}));

test('any move, on any shelf, is one edit and disturbs no other book', async () => {
  const copy = fc.record({
    addedAt: fc.constantFrom(
      null,
      '2026-03-01T00:00:00Z',
      '2026-03-01T00:00:00.000Z',
      '2031-01-01T00:00:00Z',
    ),
    shelfOrder: fc.option(fc.stringMatching(/^[ !"2i}~]{1,3}$/), { freq: 2 }),
    shelfIds: fc.subarray(['top']),
  });
  const move = fc.tuple(fc.nat(), fc.nat(), fc.constantFrom(undefined, 'top'));
  const moves = fc.property(
    fc.array(copy),
    fc.array(move, { maxLength: 40, size: 'max' }),
    (copies, steps) => {
      const shelf = shelfOf([{ shelfIds: ['top'] }, ...copies]);
      for (const [from, to, shelfId] of steps) {
        const count = shelf.ids(shelfId).length;
        shelf.expectMove(from % count, to % count, shelfId);
      }
    },
  );
  await fc.assert(moves, { seed: 1, numRuns: 200 });
});

test('the first move on a shelf of 500 is one edit', () => {
  shelfOf(plain(500)).expectMove(499, 250);
});

test.each([
  ['the start', 3, 0],
  ['the end', 0, 3],
  ['the left of one gap', 2, 1],
  ['the right of one gap', 1, 2],
])('2,000 moves into %s are still one edit each', (_, from, to) => {
  const shelf = shelfOf(plain(4));
  for (let move = 0; move < 2000; move++) shelf.expectMove(from, to);
});

test('a book fits between two that two devices moved into one gap', () => {
  const shelf = shelfOf(plain(5));
  shelf.save([...shelf.plan(3, 1), ...shelf.plan(4, 1)]);
  const places = shelf.records.copies.flatMap(({ shelfOrder }) => shelfOrder ?? []);
  expect(places).toEqual([places[0], places[0]]);
  shelf.expectMove(4, 2);
});

test('a new copy goes at the end, after one that was moved there', () => {
  const shelf = shelfOf(plain(3));
  shelf.expectMove(0, 2);
  shelf.stamp.now = new Date(NOW + 1000).toISOString();
  const { id } = shelf.add({ title: 'Piranesi' });
  expect(shelf.ids().at(-1)).toBe(id);
});

test('books that are not owned are left out, and a move off the shelf does nothing', () => {
  const shelf = shelfOf([{}, { owned: false }, {}]);
  expect(shelf.ids()).toHaveLength(2);
  expect([shelf.plan(0, -1), shelf.plan(0, 2), shelf.plan(5, 0)]).toEqual([[], [], []]);
});

test('a dropped book takes the place of the one under it', () => {
  const starts = bookStarts([40, 60, 50], 20);
  expect(starts).toEqual([20, 60, 120, 170]);
  expect([-5, 59, 60, 169, 900].map((x) => bookAt(starts, x))).toEqual([0, 0, 1, 2, 2]);
  expect(dropAt(starts, 0, 130)).toEqual({ to: 2, gap: 170 });
  expect(dropAt(starts, 2, 70)).toEqual({ to: 1, gap: 60 });
});
