import { lightingRadius } from './fit';
import { drawGlyphs, type GlyphSet } from './glyphs';
import { drawBars, SAMPLES_PER_MODULE, type Optics } from './optics';
import { dot, localMean, product, zeros } from './signal';
import { codeEdges } from './symbology';
import { QUIET, TRACE_LENGTH } from './warp';

/** Stock optics for a first guess, drawn once. */
export interface Lens {
  optics: Optics;
  glyphs: GlyphSet;
  /** The standard deviation of a typical code's darkness through this lens. */
  deviation: number;
}

const MARGIN = QUIET * SAMPLES_PER_MODULE;
const BARS = TRACE_LENGTH - 2 * MARGIN;

function lens(blur: number): Lens {
  const optics = { blur, flatness: 0.5, spread: 0 };
  const swing = drawBars(codeEdges('9781234567897'), optics, 0, BARS).map((dark) => dark - 0.5);
  return { optics, glyphs: drawGlyphs(optics), deviation: Math.sqrt(dot(swing, swing) / BARS) };
}

export const SHARP = lens(0.5);
export const SOFT = lens(0.8);
export const BLURRED = lens(1.15);

/** Takes the lighting out of a trace before any digit is known: about half of a code is ink. */
export function evenOut(trace: Float64Array, { optics, deviation }: Lens): Float64Array {
  const bars = trace.subarray(MARGIN, MARGIN + BARS);
  const radius = 2 * lightingRadius(optics.blur);
  const mean = localMean(bars, radius);
  const square = localMean(product(bars, bars), radius);
  const dark = zeros(TRACE_LENGTH);
  for (let i = 0; i < TRACE_LENGTH; i++) {
    const at = Math.min(BARS - 1, Math.max(0, i - MARGIN));
    const swing = Math.sqrt(Math.max(1e-12, square[at]! - mean[at]! * mean[at]!));
    dark[i] = Math.max(-0.1, 0.5 + ((mean[at]! - trace[i]!) / swing) * deviation);
  }
  return dark;
}
