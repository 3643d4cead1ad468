import { drawBars, SAMPLES_PER_MODULE, type Optics } from './optics';
import { dot, zeros } from './signal';
import {
  DIGIT_MODULES,
  digitStart,
  DRAWN_DIGITS,
  firstGlyph,
  GLYPH_EDGES,
  GUARD_EDGES,
} from './symbology';
import { QUIET, TRACE_LENGTH } from './warp';

/** Every digit as it looks through one set of optics. */
export interface GlyphSet {
  shapes: Float64Array[];
  energies: number[];
  /** What each pair of neighbours adds to the squared error by blurring into one another. */
  overlaps: Float64Array;
  /** The most that overlaps differ by: a digit further behind than this can never catch up. */
  slack: number;
  guards: Float64Array;
  /** The samples by which a shape overhangs its digit on each side. */
  overhang: number;
}

export const GLYPHS = GLYPH_EDGES.length;
const PITCH = DIGIT_MODULES * SAMPLES_PER_MODULE;
const NO_OVERLAPS = zeros(GLYPHS * GLYPHS);

export function drawGlyphs(optics: Optics): GlyphSet {
  const overhang = Math.ceil(Math.min(QUIET + 1, 2.5 * optics.blur) * SAMPLES_PER_MODULE);
  const shapes = GLYPH_EDGES.map((edges) =>
    drawBars(edges, optics, -overhang / SAMPLES_PER_MODULE, PITCH + 2 * overhang),
  );
  const overlaps = zeros(GLYPHS * GLYPHS);
  let [least, most] = [Infinity, 0];
  shapes.forEach((shape, left) => {
    const tail = shape.subarray(PITCH);
    for (let right = left < 20 ? 0 : 20; right < (left < 20 ? 20 : GLYPHS); right++) {
      const overlap = 2 * dot(tail, shapes[right]!);
      overlaps[left * GLYPHS + right] = overlap;
      least = Math.min(least, overlap);
      most = Math.max(most, overlap);
    }
  });
  const guards = drawBars(GUARD_EDGES, optics, -QUIET, TRACE_LENGTH);
  return {
    shapes,
    energies: shapes.map((shape) => dot(shape, shape)),
    overlaps,
    slack: most - least,
    guards,
    overhang,
  };
}

/**
 * The squared error between a trace and any code is `base`, plus a cost for each digit, plus an
 * overlap for each pair of neighbours. That lets a dynamic programme search all codes at once.
 */
export interface DigitCosts {
  lead: number;
  base: number;
  /** Ten for each drawn digit. */
  digits: Float64Array;
  overlaps: Float64Array;
  slack: number;
}

export function scoreDigits(dark: Float64Array, glyphs: GlyphSet, lead: number): DigitCosts {
  const { shapes, energies, guards, overhang, overlaps, slack } = glyphs;
  const rest = zeros(TRACE_LENGTH);
  for (let i = 0; i < TRACE_LENGTH; i++) rest[i] = dark[i]! - guards[i]!;
  const digits = zeros(DRAWN_DIGITS * 10);
  for (let place = 0; place < DRAWN_DIGITS; place++) {
    const under = rest.subarray((digitStart(place) + QUIET) * SAMPLES_PER_MODULE - overhang);
    const first = firstGlyph(lead, place);
    for (let digit = 0; digit < 10; digit++) {
      digits[place * 10 + digit] =
        energies[first + digit]! - 2 * dot(shapes[first + digit]!, under);
    }
  }
  return { lead, base: dot(rest, rest), digits, overlaps, slack };
}

/** The overlaps into `place`: `[before * GLYPHS + digit]`. A guard keeps its neighbours apart. */
export function overlapsInto({ lead, overlaps }: DigitCosts, place: number): Float64Array {
  if (place % 6 === 0) return NO_OVERLAPS;
  return overlaps.subarray(firstGlyph(lead, place - 1) * GLYPHS + firstGlyph(lead, place));
}
