import { expect, test } from 'vitest';
import { type Pixels, shiftCorners, straighten } from '../src';
import { blank, drawQuad, project, wholeOf } from './support/scenes';

function tiltedBook() {
  const image = blank(900, 1200);
  const corners = project(image, [450, 600], [400, 600], { roll: 0.3, pitch: 0.6, yaw: -0.3 });
  drawQuad(image, corners, (u, v) => [u * 255, v * 255, 0]);
  return { image, corners };
}

/** Where on the cover the pixel at (u, v) came from. */
function origin({ data, width, height }: Pixels, u: number, v: number) {
  const at = (Math.floor(v * height) * width + Math.floor(u * width)) * 4;
  return [data[at]! / 255, data[at + 1]! / 255];
}

test('a tilted cover comes out in its true proportions, each point in its place', () => {
  const { image, corners } = tiltedBook();
  const flat = straighten(image, corners, 300);
  expect([flat.width, flat.height]).toEqual([200, 300]);
  for (const [u, v] of [
    [0.1, 0.1],
    [0.5, 0.5],
    [0.9, 0.3],
    [0.2, 0.9],
  ] as const) {
    expect(origin(flat, u, v)).toEqual([expect.closeTo(u, 1.7), expect.closeTo(v, 1.7)]);
  }
});

test('starting from the bottom left corner turns it clockwise', () => {
  const { image, corners } = tiltedBook();
  const flat = straighten(image, shiftCorners(corners, 3), 300);
  expect([flat.width, flat.height]).toEqual([300, 200]);
  expect(origin(flat, 0.9, 0.1)).toEqual([expect.closeTo(0.1, 1.7), expect.closeTo(0.1, 1.7)]);
});

test('the whole of a small image is kept as it is, not enlarged', () => {
  const image = blank(40, 60);
  drawQuad(image, wholeOf(image), (u, v) => [u * 255, v * 255, 77]);
  expect(straighten(image, wholeOf(image), 1200)).toEqual(image);
});
