import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findCorners, isConvex, luminanceFromRgba } from '../src';
import { distance } from '../src/edges/geometry';
import {
  blank,
  drawQuad,
  makeScene,
  overlap,
  project,
  SCENE_KINDS,
  seeded,
  wholeOf,
} from './support/scenes';

const SEEDS = [1, 2, 3, 4, 5, 6];
const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

describe('findCorners', () => {
  test.each(SCENE_KINDS)('finds the book in %s scenes', (kind) => {
    const overlaps = SEEDS.map((seed) => {
      const { image, corners } = makeScene(kind, seed);
      return overlap(findCorners(image), corners);
    });
    expect(mean(overlaps)).toBeGreaterThan(0.85);
  });

  test('finds it in the grey frames of the live preview', () => {
    const overlaps = SEEDS.map((seed) => {
      const { image, corners } = makeScene('clutter', seed);
      const grey = luminanceFromRgba(image.data, image.width, image.height);
      return overlap(findCorners({ ...grey, channels: 1 }), corners);
    });
    expect(mean(overlaps)).toBeGreaterThan(0.85);
  });

  test.each([-0.6, 0, 0.6])('lists corners clockwise from top left at a roll of %d', (roll) => {
    const image = blank(1200, 1600);
    const truth = project(image, [600, 800], [600, 900], { roll, pitch: 0.2 });
    drawQuad(image, truth, () => [40, 30, 90]);
    const found = findCorners(image)!;
    truth.forEach((corner, at) => expect(distance(found[at]!, corner)).toBeLessThan(8));
  });

  test('closes a book that runs off the picture with the border', () => {
    const image = blank(480, 640);
    drawQuad(image, project(image, [240, 440], [300, 600]), () => [40, 30, 90]);
    const visible = project(image, [240, 390], [300, 500]);
    expect(overlap(findCorners(image), visible)).toBeGreaterThan(0.97);
  });

  test('finds nothing on a bare table', () => {
    const random = seeded(1);
    const image = blank(480, 640);
    expect(findCorners(image)).toBeNull();
    drawQuad(image, wholeOf(image), (u, v) => [90 + 60 * u + random(0, 20), 80 + 40 * v, 60]);
    expect(findCorners(image)).toBeNull();
  });

  test('gives null or a convex outline inside any image', async () => {
    const side = fc.integer({ min: 1, max: 120 });
    const property = fc.property(side, side, fc.nat(), (width, height, seed) => {
      const random = seeded(seed);
      const image = blank(width, height);
      const size: [number, number] = [random(1, width), random(1, height)];
      const book = project(image, [random(0, width), random(0, height)], size, {
        roll: random(0, 3),
      });
      drawQuad(image, book, () => [random(0, 80), 0, 0]);
      const found = findCorners(image);
      const isInside = found?.every(([x, y]) => x >= 0 && y >= 0 && x <= width && y <= height);
      return found === null || (isConvex(found) && isInside);
    });
    await fc.assert(property, { seed: 1, numRuns: 80 });
  });
});
