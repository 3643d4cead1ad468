'worklet';

import type { Corners } from '../edges/geometry';

/** Takes (u, v) of the unit square to ((a u + b v + c) / w, (d u + e v + f) / w), w = g u + h v + 1. */
export type Perspective = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h', number>;

/** Heckbert's closed form for the mapping of a square onto a quadrilateral. */
export function perspectiveOnto(corners: Corners): Perspective {
  const [[x0, y0], [x1, y1], [x2, y2], [x3, y3]] = corners;
  const bendX = x0 - x1 + x2 - x3;
  const bendY = y0 - y1 + y2 - y3;
  const turn = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (bendX * (y3 - y2) - (x3 - x2) * bendY) / turn;
  const h = ((x1 - x2) * bendY - bendX * (y1 - y2)) / turn;
  return {
    a: x1 - x0 + g * x1,
    b: x3 - x0 + h * x3,
    c: x0,
    d: y1 - y0 + g * y1,
    e: y3 - y0 + h * y3,
    f: y0,
    g,
    h,
  };
}
