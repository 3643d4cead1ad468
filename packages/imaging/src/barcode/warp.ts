import { SAMPLES_PER_MODULE } from './optics';
import { leastSquares, zeros } from './signal';
import { MODULES } from './symbology';

/**
 * Where a code's modules fall on a scanline, as the weights of `SHAPES`: its centre, its half
 * width (negative when upside down), and bends for perspective and curved covers.
 */
export type Warp = number[];

const SHAPES = [
  () => 1,
  (t: number) => t,
  (t: number) => 1 - t * t,
  (t: number) => 2.6 * t * (1 - t * t),
  (t: number) => (1 - 5 * t * t) * (1 - t * t),
];

/** A trace covers the code and this many modules of each quiet zone. */
export const QUIET = 3;
export const TRACE_LENGTH = (MODULES + 2 * QUIET) * SAMPLES_PER_MODULE;

const shapesAt = (modules: number[]): Float64Array[] =>
  SHAPES.map((shape) => Float64Array.from(modules, (at) => shape((2 * at) / MODULES - 1)));

export const TRACE_SHAPES = shapesAt(
  Array.from({ length: TRACE_LENGTH }, (_, i) => (i + 0.5) / SAMPLES_PER_MODULE - QUIET),
);

export const moduleSize = (warp: Warp): number => (2 * warp[1]!) / MODULES;

/** `bend` is how many modules the centre guard lies from the middle. */
export function warpBetween(start: number, end: number, bend: number): Warp {
  return [(start + end) / 2, (end - start) / 2, (bend * (end - start)) / MODULES, 0, 0];
}

export function warpThrough(modules: number[], positions: number[]): Warp {
  return leastSquares(shapesAt(modules), Float64Array.from(positions), 1e-6);
}

/** Resamples a scanline, given as running totals, onto the code's own grid. */
export function traceAlong(totals: Float64Array, warp: Warp): Float64Array {
  const [centre = 0, half = 0, bend = 0, twist = 0, ripple = 0] = warp;
  const [, line, bent, twisted, rippled] = TRACE_SHAPES;
  const aperture = Math.max(1, 0.75 * Math.abs(moduleSize(warp)));
  const last = totals.length - 1.001 - aperture;
  const trace = zeros(TRACE_LENGTH);
  for (let i = 0; i < TRACE_LENGTH; i++) {
    const at =
      centre +
      half * line![i]! +
      bend * bent![i]! +
      twist * twisted![i]! +
      ripple * rippled![i]! -
      aperture / 2;
    const from = at < 0 ? 0 : at > last ? last : at;
    const to = from + aperture;
    const a = from | 0;
    const b = to | 0;
    const upper = totals[b]! + (totals[b + 1]! - totals[b]!) * (to - b);
    const lower = totals[a]! + (totals[a + 1]! - totals[a]!) * (from - a);
    trace[i] = (upper - lower) / aperture;
  }
  return trace;
}
