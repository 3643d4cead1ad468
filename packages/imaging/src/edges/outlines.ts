'worklet';

import { type Corners, crossing, isConvex, type Point, signedArea } from './geometry';
import type { Track } from './tracks';

/** Four tracks that close, and what lies along them. Measures are means a pixel, from 0 to 1. */
export interface Outline {
  corners: Corners;
  /** As a share of the picture. */
  area: number;
  edge: number;
  weakestEdge: number;
  contrast: number;
  weakestContrast: number;
  rise: number;
  weakestRise: number;
  /** Edge that carries on past the corners, as a table's does and a book's does not. */
  overrun: number;
  /** How far opposite sides are from parallel, and neighbours from square. */
  taper: number;
  skew: number;
  borders: number;
}

const OPPOSITE = Math.cos((35 * Math.PI) / 180);
const ADJACENT = Math.cos((50 * Math.PI) / 180);
const SHORTEST_SIDE = 6;
const FAINTEST_SIDE = 0.2;
const SMALLEST_AREA = 0.012;
/** A corner may lie this share of the picture outside it. */
const OVERHANG = 0.06;
const OVERRUN_REACH = 10;
const MOST_BORDERS = 2;

interface Junction {
  point: Point;
  /** Its index in the totals of the track that it is listed under. */
  at: number;
}

function alignment(a: Track, b: Track): number {
  return Math.abs(a.cos * b.cos + a.sin * b.sin);
}

function junction(on: Track, other: Track, width: number, height: number): Junction | null {
  if (alignment(on, other) > ADJACENT) return null;
  const point = crossing(on, other);
  const outside = Math.max(Math.abs(point[0] / width - 0.5), Math.abs(point[1] / height - 0.5));
  const at = Math.round(point[1] * on.cos - point[0] * on.sin) + on.reach;
  const fits = at >= OVERRUN_REACH && at + OVERRUN_REACH < on.edge.length;
  return outside <= 0.5 + OVERHANG && fits ? { point, at } : null;
}

function isSide(track: Track, from: Junction | null, to: Junction | null): boolean {
  if (!from || !to || Math.abs(to.at - from.at) < SHORTEST_SIDE) return false;
  return (track.edge[to.at]! - track.edge[from.at]!) / (to.at - from.at) >= FAINTEST_SIDE;
}

/** `ring` lists the tracks clockwise. */
function measure(
  ring: number[],
  tracks: Track[],
  junctions: (Junction | null)[][],
  corners: Corners,
  area: number,
): Outline {
  const outline: Outline = {
    corners,
    area,
    edge: 0,
    weakestEdge: 1,
    contrast: 0,
    weakestContrast: 1,
    rise: 0,
    weakestRise: 1,
    overrun: 0,
    taper: 0,
    skew: 0,
    borders: 0,
  };
  for (let side = 0; side < 4; side++) {
    const track = tracks[ring[side]!]!;
    const from = junctions[ring[side]!]![ring[(side + 3) % 4]!]!.at;
    const to = junctions[ring[side]!]![ring[(side + 1) % 4]!]!.at;
    const edge = (track.edge[to]! - track.edge[from]!) / (to - from);
    const contrast = (track.contrast[to]! - track.contrast[from]!) / (to - from);
    // Going clockwise with rising indices, the normal points out of the outline.
    const rise = (track.rise[from]! - track.rise[to]!) / Math.abs(to - from);
    outline.edge += edge / 4;
    outline.weakestEdge = Math.min(outline.weakestEdge, edge);
    outline.contrast += contrast / 4;
    outline.weakestContrast = Math.min(outline.weakestContrast, contrast);
    outline.rise += rise / 4;
    outline.weakestRise = Math.min(outline.weakestRise, rise);
    outline.taper += (1 - alignment(track, tracks[ring[(side + 2) % 4]!]!) ** 2) / 2;
    outline.skew += alignment(track, tracks[ring[(side + 1) % 4]!]!) ** 2 / 4;
    if (track.isBorder) {
      outline.borders += 1;
      continue;
    }
    const low = Math.min(from, to);
    const high = Math.max(from, to);
    const before = track.edge[low - 2]! - track.edge[low - OVERRUN_REACH]!;
    const after = track.edge[high + OVERRUN_REACH]! - track.edge[high + 2]!;
    outline.overrun += (before + after) / (8 * (OVERRUN_REACH - 2));
  }
  return outline;
}

/** Every plausible outline made of two pairs of roughly parallel tracks. */
export function findOutlines(tracks: Track[], width: number, height: number): Outline[] {
  const junctions = tracks.map((on) => tracks.map((other) => junction(on, other, width, height)));
  const outlines: Outline[] = [];

  const close = (a: number, b: number, c: number, d: number): void => {
    const points: Corners = [
      junctions[d]![a]!.point,
      junctions[a]![b]!.point,
      junctions[b]![c]!.point,
      junctions[c]![d]!.point,
    ];
    const area = signedArea(points) / (width * height);
    if (area <= -SMALLEST_AREA) close(a, d, c, b);
    else if (area >= SMALLEST_AREA && isConvex(points)) {
      const outline = measure([a, b, c, d], tracks, junctions, points, area);
      if (outline.borders <= MOST_BORDERS) outlines.push(outline);
    }
  };

  for (let a = 0; a < tracks.length; a++) {
    for (let c = a + 1; c < tracks.length; c++) {
      if (alignment(tracks[a]!, tracks[c]!) < OPPOSITE) continue;
      const rungs: number[] = [];
      for (let b = a + 1; b < tracks.length; b++) {
        if (!isSide(tracks[b]!, junctions[b]![a]!, junctions[b]![c]!)) continue;
        if (!junctions[a]![b] || !junctions[c]![b]) continue;
        for (const d of rungs) {
          if (
            isSide(tracks[a]!, junctions[a]![b]!, junctions[a]![d]!) &&
            isSide(tracks[c]!, junctions[c]![b]!, junctions[c]![d]!) &&
            alignment(tracks[b]!, tracks[d]!) >= OPPOSITE
          ) {
            close(a, b, c, d);
          }
        }
        rungs.push(b);
      }
    }
  }
  return outlines;
}
