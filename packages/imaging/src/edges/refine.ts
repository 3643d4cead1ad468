'worklet';

import {
  type Corners,
  crossing,
  distance,
  isConvex,
  type Line,
  lineThrough,
  mapCorners,
  type Point,
} from './geometry';
import type { Pixels } from './planes';

const STATIONS = 32;
/** Each end of a side may move this many half-pixels of the planes, either way. */
const SLACK = 4;

function gapBetween(image: Pixels, a: Point, b: Point): number {
  const { data, width, height, channels } = image;
  if (Math.min(a[0], a[1], b[0], b[1]) < 0) return 0;
  if (Math.max(a[0], b[0]) >= width || Math.max(a[1], b[1]) >= height) return 0;
  const first = (Math.floor(a[1]) * width + Math.floor(a[0])) * channels;
  const second = (Math.floor(b[1]) * width + Math.floor(b[0])) * channels;
  let gap = 0;
  for (let channel = 0; channel < Math.min(3, channels); channel++) {
    gap += Math.abs(data[first + channel]! - data[second + channel]!);
  }
  return gap;
}

function snapSide(image: Pixels, from: Point, to: Point, step: number): Line {
  const { cos, sin } = lineThrough(from, to);
  const moved = (along: number, across: number): Point => [
    from[0] + (to[0] - from[0]) * along + across * step * cos,
    from[1] + (to[1] - from[1]) * along + across * step * sin,
  ];
  const shifts = 2 * SLACK + 1;
  const gaps = new Float32Array(STATIONS * shifts).map((_, at) => {
    const along = (Math.floor(at / shifts) + 0.5) / STATIONS;
    const across = (at % shifts) - SLACK;
    return Math.sqrt(gapBetween(image, moved(along, across - 0.8), moved(along, across + 0.8)));
  });

  let best = { total: 0, start: 0, end: 0 };
  for (let start = -SLACK; start <= SLACK; start++) {
    for (let end = -SLACK; end <= SLACK; end++) {
      let total = 0;
      for (let station = 0; station < STATIONS; station++) {
        const across = Math.round(start + ((end - start) * (station + 0.5)) / STATIONS);
        total += gaps[station * shifts + across + SLACK]!;
      }
      total *= 1 - 0.02 * (Math.abs(start) + Math.abs(end));
      if (total > best.total) best = { total, start, end };
    }
  }
  return lineThrough(moved(0, best.start), moved(1, best.end));
}

/** Moves each side onto the sharpest change near it in the full image, `scale` times the planes. */
export function refineCorners(image: Pixels, corners: Corners, scale: number): Corners {
  const step = Math.max(0.75, scale / 2);
  const sides = corners.map((from, at) => snapSide(image, from, corners[(at + 1) % 4]!, step));
  const refined = mapCorners(corners, (_, at) => crossing(sides[(at + 3) % 4]!, sides[at]!));
  const stayedNear = refined.every((point, at) => distance(point, corners[at]!) < 3 * SLACK * step);
  return stayedNear && isConvex(refined) ? refined : corners;
}
