'worklet';

import { CELL, type Foreground } from './foreground';
import type { Line } from './geometry';
import { colourGap, indexAt, type Planes } from './planes';
import type { Ridges } from './ridges';

/**
 * A line with running totals along it, so that any stretch is judged by one subtraction. Entry
 * `n` lies `n - reach` pixels from the point nearest the origin.
 */
export interface Track extends Line {
  reach: number;
  /** The picture's own border, which closes the outline of a book that runs off it. */
  isBorder: boolean;
  /** Edge that runs along the line. */
  edge: Float32Array;
  /** Difference in colour between its two sides. */
  contrast: Float32Array;
  /** How much more the side that its normal points to stands out. */
  rise: Float32Array;
}

const ALIGNED = Math.cos(Math.PI / 8);
const SIDE_STEP = 2.5;
const HALF_CONTRAST = 20;
const BORDER_EDGE = 0.3;

export function traceLine(line: Line, planes: Planes, ridges: Ridges, map: Foreground): Track {
  const { cos, sin, offset } = line;
  const { width, height, strength, acrossX, acrossY } = ridges;
  const reach = Math.ceil(Math.hypot(width, height));
  const edge = new Float32Array(2 * reach + 1);
  const contrast = new Float32Array(2 * reach + 1);
  const rise = new Float32Array(2 * reach + 1);

  for (let at = 0; at < 2 * reach; at++) {
    const x = offset * cos - (at - reach + 0.5) * sin;
    const y = offset * sin + (at - reach + 0.5) * cos;
    let best = 0;
    let gap = 0;
    let step = 0;
    if (x >= 0 && y >= 0 && x < width && y < height) {
      for (let side = -1; side <= 1; side++) {
        const pixel = indexAt(ridges, x + side * cos, y + side * sin);
        if (strength[pixel]! <= best) continue;
        if (Math.abs(acrossX[pixel]! * cos + acrossY[pixel]! * sin) > ALIGNED) {
          best = strength[pixel]!;
        }
      }
      const dx = SIDE_STEP * cos;
      const dy = SIDE_STEP * sin;
      gap = colourGap(planes, indexAt(planes, x + dx, y + dy), indexAt(planes, x - dx, y - dy));
      step =
        map.standsOut[indexAt(map, x / CELL + 1.5 * cos, y / CELL + 1.5 * sin)]! -
        map.standsOut[indexAt(map, x / CELL - 1.5 * cos, y / CELL - 1.5 * sin)]!;
    }
    edge[at + 1] = edge[at]! + best;
    contrast[at + 1] = contrast[at]! + gap / (gap + HALF_CONTRAST);
    rise[at + 1] = rise[at]! + step;
  }
  return { cos, sin, offset, reach, isBorder: false, edge, contrast, rise };
}

export function borderTracks({ width, height }: Planes): Track[] {
  const reach = Math.ceil(Math.hypot(width, height));
  const edge = new Float32Array(2 * reach + 1).map((_, at) => at * BORDER_EDGE);
  const totals = { reach, isBorder: true, edge, contrast: edge, rise: edge.map(() => 0) };
  return [
    { cos: 1, sin: 0, offset: 0, ...totals },
    { cos: 1, sin: 0, offset: width, ...totals },
    { cos: 0, sin: 1, offset: 0, ...totals },
    { cos: 0, sin: 1, offset: height, ...totals },
  ];
}
