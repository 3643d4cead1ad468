import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  BOOK_SIDES,
  bookShape,
  faceOnSide,
  facingSide,
  opensInJacket,
  poseShowing,
  shelfPhoto,
  turnBook,
} from '../src';

const size = (width: number, height: number) => ({ width, height });

test.each([
  [{ bare_front: size(700, 1000), fore_edge: size(100, 500) }, 0.7, 0.2],
  [{ jacket_back: size(500, 500), jacket_spine: size(50, 500) }, 1, 0.1],
  [{ bare_front: size(600, 1000), top_edge: size(400, 100) }, 0.6, 0.15],
  [{ bare_spine: size(200, 1000), top_edge: size(400, 100) }, 0.8, 0.2],
  [{}, 0.66, 0.16],
  [{ bare_front: size(1, 1000), fore_edge: size(1000, 1) }, 0.3, 0.6],
])('the shape of %j is %d by %d', (faces, width, depth) => {
  expect(bookShape(faces)).toEqual({ width: expect.closeTo(width), depth: expect.closeTo(depth) });
});

test('the jacket covers three sides and leaves the edges', () => {
  expect(BOOK_SIDES.map((side) => [faceOnSide(side, false), faceOnSide(side, true)])).toEqual([
    ['bare_front', 'jacket_front'],
    ['fore_edge', 'fore_edge'],
    [undefined, 'jacket_back'],
    ['bare_spine', 'jacket_spine'],
    ['top_edge', 'top_edge'],
    [undefined, undefined],
  ]);
});

test('a book opens bare unless only its jacket has photos', () => {
  const sets = [
    { jacket_front: 1, fore_edge: 1 },
    { jacket_front: 1, bare_spine: 1 },
    { fore_edge: 1 },
  ];
  expect(sets.map(opensInJacket)).toEqual([true, false, false]);
});

test('on a shelf a book wears its jacket, if it has one', () => {
  expect(shelfPhoto({ jacket_spine: 'jacket', bare_spine: 'bare' }, 'spine')).toBe('jacket');
  expect(shelfPhoto({ bare_spine: 'bare' }, 'spine')).toBe('bare');
  expect(shelfPhoto({ bare_spine: 'bare' }, 'edges')).toBeUndefined();
});

test('any side is reached within half a turn', async () => {
  const angle = fc.integer({ min: -2000, max: 2000 });
  const reached = fc.property(angle, angle, fc.constantFrom(...BOOK_SIDES), (yaw, pitch, side) => {
    const from = turnBook({ yaw: 0, pitch: 0 }, { yaw, pitch });
    const to = poseShowing(side, from);
    expect(Math.abs(from.pitch)).toBeLessThanOrEqual(90);
    expect(Math.abs(to.yaw - from.yaw)).toBeLessThanOrEqual(180);
    expect(facingSide(to)).toBe(side);
  });
  await fc.assert(reached, { seed: 1 });
});
