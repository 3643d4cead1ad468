import { isConvex } from '@bookbox/imaging';
import { FACES } from '@bookbox/schemas';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  boundsOf,
  type Framing,
  guideCorners,
  moveCorner,
  sourceCorners,
  turnClockwise,
} from '../../src/features/photos/capture/framing';

const PICTURE = { width: 300, height: 400 };
const START: Framing = {
  corners: [
    [0.25, 0.125],
    [0.75, 0.25],
    [0.875, 0.75],
    [0.125, 0.5],
  ],
  turns: 0,
};

test('each guide lies inside the picture, and only the top edge’s is wide', () => {
  for (const face of FACES) {
    const { x, y, w, h } = boundsOf(
      sourceCorners({ corners: guideCorners(face, PICTURE), turns: 0 }, PICTURE),
    )!;
    expect(Math.min(x, y, PICTURE.width - x - w, PICTURE.height - y - h)).toBeGreaterThan(0);
    expect(w > h).toBe(face === 'top_edge');
  }
});

test('turning keeps the same part of the picture, starting from the corner before', () => {
  const [a, b, c, d] = sourceCorners(START, PICTURE);
  const once = turnClockwise(START);
  expect(sourceCorners(once, PICTURE)).toEqual([d, a, b, c]);
  expect(turnClockwise(turnClockwise(turnClockwise(once)))).toEqual(START);
});

test('no drag folds the outline or leaves the picture', async () => {
  const place = fc.integer({ min: -50, max: 150 }).map((percent) => percent / 100);
  const property = fc.property(fc.array(fc.tuple(fc.nat(3), place, place)), (drags) => {
    const { corners } = drags.reduce((now, [at, u, v]) => moveCorner(now, at, [u, v]), START);
    return isConvex(corners) && corners.flat().every((value) => value >= 0 && value <= 1);
  });
  await fc.assert(property, { seed: 1 });
});
