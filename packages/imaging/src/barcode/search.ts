import { likeliestDigits } from './digits';
import type { Hypothesis } from './fit';
import { scoreDigits } from './glyphs';
import { BLURRED, evenOut, SHARP, SOFT, type Lens } from './lenses';
import type { Span } from './spans';
import { moduleSize, TRACE_LENGTH, traceAlong, warpBetween, type Warp } from './warp';

/** The first digits worth a search: a book's, and a UPC's, which paperbacks carry. */
export const BOOK_LEAD = 9;
export const UPC_LEAD = 0;

export interface Search {
  lead: number;
  /** Also tries strong perspective and poor first matches, at several times the cost. */
  thorough: boolean;
}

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
// Scores above which the next, dearer stage almost never finds a code.
const WORTH = { pursuing: 0.43, sweeping: 0.6, adjusting: 0.48, settling: 0.35 };
const GOOD_ENOUGH = 0.15;

interface Start extends Hypothesis {
  lens: Lens;
  /** The share of the trace's variation that the code leaves unexplained. */
  score: number;
}

const byScore = (a: Start, b: Start): number => a.score - b.score;

function guess(dark: Float64Array, warp: Warp, lens: Lens, lead: number): Start {
  const costs = scoreDigits(dark, lens.glyphs, lead);
  // Every ISBN starts 978 or 979. Later stages drop this assumption.
  if (lead === BOOK_LEAD) costs.digits.fill(1e3, 0, 7).fill(1e3, 8, 18);
  const { code, error } = likeliestDigits(costs);
  const score = error / TRACE_LENGTH / lens.deviation ** 2;
  return { code, warp, optics: lens.optics, tone: 1, lens, score };
}

/** Tries each small move of the warp in turn, and keeps those that help. */
function adjust(totals: Float64Array, start: Start, lead: number): Start {
  const { lens } = start;
  let best = start;
  for (const move of MOVES) {
    for (const size of [moduleSize(start.warp), -moduleSize(start.warp)]) {
      const warp = best.warp.map((weight, i) => weight + size * (move[i] ?? 0));
      const moved = guess(evenOut(traceAlong(totals, warp), lens), warp, lens, lead);
      if (moved.score >= best.score) continue;
      best = moved;
      break;
    }
  }
  return best;
}

/** Blur merges edges, so their number says roughly how much there is. */
const lensFor = ({ edgeCount }: Span): Lens =>
  edgeCount > 52 ? SHARP : edgeCount > 36 ? SOFT : BLURRED;

/** The best first guesses at a code in these spans, either way up and in any perspective. */
export function* guessCodes(
  totals: Float64Array,
  spans: Span[],
  { lead, thorough }: Search,
): Generator<Hypothesis> {
  const starts: Start[] = [];
  const sweep = ({ start, end }: Span, lens: Lens, bends: number[]): number => {
    const found = bends.flatMap((bend) => {
      const warp = warpBetween(start, end, bend);
      const dark = evenOut(traceAlong(totals, warp), lens);
      return [
        guess(dark, warp, lens, lead),
        guess(dark.reverse(), warpBetween(end, start, -bend), lens, lead),
      ];
    });
    starts.push(...found);
    return Math.min(...found.map(({ score }) => score));
  };

  const glances = spans.map((span) => sweep(span, lensFor(span), SMALL_BENDS));
  const least = Math.min(...glances);
  if (!thorough && least > WORTH.pursuing) return;
  spans.forEach((span, index) => {
    if (least < GOOD_ENOUGH || (index > 0 && glances[index] !== least)) return;
    // Sharp bars match nothing at the wrong bend, so a poor glance says little about them.
    if (glances[index]! > WORTH.sweeping && (index > 0 || span.edgeCount <= 40)) return;
    sweep(span, lensFor(span), LARGE_BENDS);
    if (span.edgeCount <= 46) sweep(span, lensFor(span) === SOFT ? BLURRED : SOFT, SMALL_BENDS);
  });

  for (const [rank, start] of starts.sort(byScore).slice(0, 5).entries()) {
    if (start.score > WORTH.adjusting + (rank === 0 ? 0.15 : 0)) return;
    const adjusted = adjust(totals, start, lead);
    if (adjusted.score < WORTH.settling) yield adjusted;
    else if (rank > 0) return;
  }
}
