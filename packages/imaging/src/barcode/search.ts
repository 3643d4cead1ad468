import { likeliestDigits } from './digits';
import { compare, lightingRadius, misfit, refine, type Fit, type Hypothesis } from './fit';
import { drawGlyphs, scoreDigits, type GlyphSet } from './glyphs';
import { drawBars, SAMPLES_PER_MODULE, type Optics } from './optics';
import { dot, localMean, product } from './signal';
import type { Span } from './spans';
import { codeEdges } from './symbology';
import { moduleSize, QUIET, TRACE_LENGTH, traceAlong, warpBetween, type Warp } from './warp';

const BOOK_LEAD = 9;
const SMALL_BENDS = [0, -1, 1];
const LARGE_BENDS = [2, 3, 4, 5, 6.2, 7.5].flatMap((bend) => [-bend, bend]);
// In modules: a curved cover, one end, the other end, perspective, and a curved cover again.
const MOVES = [
  [0, 0, 0, 0.7],
  [0.35, 0.35, -0.35],
  [0.35, -0.35, -0.35],
  [0, 0, 0.4],
  [0, 0, 0, 0.5],
];
const MARGIN = QUIET * SAMPLES_PER_MODULE;

interface Lens {
  optics: Optics;
  glyphs: GlyphSet;
  /** The standard deviation of a typical code's darkness through this lens. */
  deviation: number;
}

function lens(blur: number): Lens {
  const optics = { blur, flatness: 0.5, spread: 0 };
  const swing = drawBars(codeEdges('9781234567897'), optics, 0, TRACE_LENGTH - 2 * MARGIN).map(
    (dark) => dark - 0.5,
  );
  return {
    optics,
    glyphs: drawGlyphs(optics),
    deviation: Math.sqrt(dot(swing, swing) / swing.length),
  };
}

const [SHARP, SOFT, BLURRED] = [0.5, 0.8, 1.15].map(lens) as [Lens, Lens, Lens];

/** Takes the lighting out before any digit is known: about half of a code is ink. */
function evenOut(trace: Float64Array, { optics, deviation }: Lens): Float64Array {
  const bars = trace.subarray(MARGIN, TRACE_LENGTH - MARGIN);
  const radius = Math.round(2 * lightingRadius(optics.blur));
  const mean = localMean(bars, radius);
  const square = localMean(product(bars, bars), radius);
  const dark = new Float64Array(TRACE_LENGTH);
  for (let i = 0; i < TRACE_LENGTH; i++) {
    const at = Math.min(bars.length - 1, Math.max(0, i - MARGIN));
    const swing = Math.sqrt(Math.max(1e-12, square[at]! - mean[at]! ** 2));
    dark[i] = Math.max(-0.1, 0.5 + ((mean[at]! - trace[i]!) / swing) * deviation);
  }
  return dark;
}

interface Start extends Hypothesis {
  lens: Lens;
  score: number;
}

function guess(dark: Float64Array, warp: Warp, lens: Lens): Start {
  const costs = scoreDigits(dark, lens.glyphs, BOOK_LEAD);
  // Every ISBN starts 978 or 979. `judge` later drops this assumption.
  costs.digits.fill(1e3, 0, 7).fill(1e3, 8, 18);
  const { code, error } = likeliestDigits(costs);
  const score = error / TRACE_LENGTH / lens.deviation ** 2;
  return { code, warp, optics: lens.optics, tone: 1, lens, score };
}

const byScore = (a: Start, b: Start): number => a.score - b.score;

/** Tries each small move of the warp in turn, and keeps those that help. */
function adjust(totals: Float64Array, start: Start): Start {
  let best = start;
  for (const move of MOVES) {
    for (const size of [moduleSize(start.warp), -moduleSize(start.warp)]) {
      const warp = best.warp.map((weight, i) => weight + size * (move[i] ?? 0));
      const moved = guess(evenOut(traceAlong(totals, warp), start.lens), warp, start.lens);
      if (moved.score >= best.score) continue;
      best = moved;
      break;
    }
  }
  return best;
}

function sweep(totals: Float64Array, { start, end }: Span, lens: Lens, bends: number[]): Start[] {
  return bends.flatMap((bend) => {
    const warp = warpBetween(start, end, bend);
    const dark = evenOut(traceAlong(totals, warp), lens);
    return [guess(dark, warp, lens), guess(dark.reverse(), warpBetween(end, start, -bend), lens)];
  });
}

const lensFor = ({ edgeCount }: Span): Lens =>
  edgeCount > 52 ? SHARP : edgeCount > 36 ? SOFT : BLURRED;

/** The best first guesses at a book's code in these spans, either way up and in any perspective. */
export function* guessBooks(totals: Float64Array, spans: Span[]): Generator<Hypothesis> {
  const glances = spans.map((span) => ({
    span,
    starts: sweep(totals, span, lensFor(span), SMALL_BENDS).sort(byScore),
  }));
  const likeliest = [...glances].sort((a, b) => byScore(a.starts[0]!, b.starts[0]!))[0];
  const starts = glances.flatMap((glance) => glance.starts);
  for (const { span } of glances.filter((glance, i) => i === 0 || glance === likeliest)) {
    starts.push(...sweep(totals, span, lensFor(span), LARGE_BENDS));
    if (span.edgeCount <= 46)
      starts.push(...sweep(totals, span, lensFor(span) === SOFT ? BLURRED : SOFT, SMALL_BENDS));
  }
  for (const start of starts.sort(byScore).slice(0, 5)) {
    if (start.score > 0.75) return;
    const adjusted = adjust(totals, start);
    if (adjusted.score < 0.55) yield adjusted;
  }
}

/** Improves the warp, the optics and the digits in turn, until they stop paying off. */
export function settle(totals: Float64Array, start: Hypothesis): Fit {
  let fit = compare(totals, start);
  for (let round = 0; round < 8; round++) {
    const before = misfit(fit);
    fit = refine(totals, fit);
    const costs = scoreDigits(fit.dark, drawGlyphs(fit.optics), Number(fit.code[0]));
    const { code } = likeliestDigits(costs);
    if (code !== fit.code) fit = compare(totals, { ...fit, code });
    if (misfit(fit) > Math.min(0.45, 0.94 * before)) break;
  }
  return fit;
}
