'worklet';

import type { Planes } from './planes';

/** Edges one pixel thin, each with a strength below 1 and the unit vector across it. */
export interface Ridges {
  width: number;
  height: number;
  strength: Float32Array;
  acrossX: Float32Array;
  acrossY: Float32Array;
}

/** Slopes, in levels a pixel: the least that counts, and the one that earns half strength. */
const FAINTEST = 1;
const HALF_STRENGTH = 3;

export function findRidges(planes: Planes): Ridges {
  const { width, height } = planes;
  const slope = new Float32Array(width * height);
  const acrossX = new Float32Array(width * height);
  const acrossY = new Float32Array(width * height);
  const channels = [planes.light, planes.red, planes.blue];

  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1; at < (y + 1) * width - 1; at++) {
      // The channel that changes most speaks for the pixel: a red book may match a table's grey.
      let most = 0;
      for (let channel = 0; channel < 3; channel++) {
        const plane = channels[channel]!;
        const falling = plane[at + width + 1]! - plane[at - width - 1]!;
        const rising = plane[at - width + 1]! - plane[at + width - 1]!;
        const dx = falling + rising + 2 * (plane[at + 1]! - plane[at - 1]!);
        const dy = falling - rising + 2 * (plane[at + width]! - plane[at - width]!);
        const squared = dx * dx + dy * dy;
        if (squared <= most) continue;
        most = squared;
        const length = Math.sqrt(squared);
        slope[at] = length / 8;
        acrossX[at] = dx / length;
        acrossY[at] = dy / length;
      }
    }
  }

  const strength = new Float32Array(width * height);
  for (let at = width + 1; at < width * (height - 1) - 1; at++) {
    const here = slope[at]!;
    if (here < FAINTEST) continue;
    const step = Math.round(acrossX[at]! * 1.3) + Math.round(acrossY[at]! * 1.3) * width;
    if (here >= slope[at + step]! && here > slope[at - step]!) {
      strength[at] = here / (here + HALF_STRENGTH);
    }
  }
  return { width, height, strength, acrossX, acrossY };
}
