'worklet';

import { CELL, COLOUR_BINS, type Foreground } from './foreground';
import type { Corners } from './geometry';

/** What an outline holds, against what it leaves out. Each measure runs from 0 to 1. */
export interface Interior {
  /** The share of all that stands out in the picture. */
  captured: number;
  /** How little its colours have in common with the rest of the picture's. */
  distinct: number;
}

/** Where a row of the picture enters and leaves a convex outline. */
function rowSpan(corners: Corners, y: number): [number, number] {
  let left = Infinity;
  let right = -Infinity;
  for (let side = 0; side < 4; side++) {
    const a = corners[side]!;
    const b = corners[(side + 1) % 4]!;
    if (a[1] > y === b[1] > y) continue;
    const x = a[0] + ((y - a[1]) * (b[0] - a[0])) / (b[1] - a[1]);
    left = Math.min(left, x);
    right = Math.max(right, x);
  }
  return [left, right];
}

export function interiorMeter(map: Foreground): (corners: Corners) => Interior {
  const { width, height, standsOut, colourBin } = map;
  const allColours = new Int32Array(COLOUR_BINS);
  for (const bin of colourBin) allColours[bin]! += 1;
  const allMass = standsOut.reduce((sum, value) => sum + value, 1);

  return (corners) => {
    const colours = new Int32Array(COLOUR_BINS);
    let mass = 0;
    let cells = 1;
    for (let row = 0; row < height; row++) {
      const span = rowSpan(corners, (row + 0.5) * CELL);
      const end = Math.min(width, Math.round(span[1] / CELL));
      for (let column = Math.max(0, Math.round(span[0] / CELL)); column < end; column++) {
        colours[colourBin[row * width + column]!]! += 1;
        mass += standsOut[row * width + column]!;
        cells++;
      }
    }
    const others = colourBin.length + 2 - cells;
    let common = 0;
    for (let bin = 0; bin < COLOUR_BINS; bin++) {
      common += Math.min(colours[bin]! / cells, (allColours[bin]! - colours[bin]!) / others);
    }
    return { captured: mass / allMass, distinct: 1 - common };
  };
}
