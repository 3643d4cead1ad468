import { findBarEdges } from './barEdges';
import { likeliestDigits } from './digits';
import { byMisfit, compare, misfit, refine, type Fit, type Hypothesis } from './fit';
import { drawGlyphs, scoreDigits } from './glyphs';
import { judge, type Verdict } from './judge';
import type { Scanline } from './scanline';
import { guessCodes, type Search } from './search';
import { localMean, runningTotals } from './signal';
import { findSpans, type Span } from './spans';
import { codeEdges, MODULES } from './symbology';
import { warpThrough } from './warp';
import { hasRightCheckDigit, readSharpEdges } from './zxing';

const IN_FOCUS = { blur: 0.4, flatness: 0.5, spread: 0 };
const CLOSE_FIT = 0.03;
const POOR_FIT = 0.13;
const HOPELESS_FIT = 0.2;

/** Improves the warp, the optics and the digits in turn, until that stops paying off. */
function settle(totals: Float64Array, start: Hypothesis): Fit {
  let fit = compare(totals, start);
  for (let round = 0; round < 8; round++) {
    const before = misfit(fit);
    fit = refine(totals, fit);
    const { code } = likeliestDigits(
      scoreDigits(fit.dark, drawGlyphs(fit.optics), Number(fit.code[0])),
    );
    if (code !== fit.code) fit = compare(totals, { ...fit, code });
    if (misfit(fit) > Math.min(HOPELESS_FIT, 0.94 * before)) break;
  }
  return fit;
}

function weigh(totals: Float64Array, fits: Fit[]): Verdict | null {
  const best = fits.sort(byMisfit)[0];
  return best && misfit(best) < POOR_FIT ? judge(totals, fits) : null;
}

/** Checks ZXing's reading of sharp bars, unless it is the code already `known`. */
export function readSharpLine(line: Scanline, known: string | null): Verdict | null {
  const sharp =
    readSharpEdges(findBarEdges(line)) ??
    readSharpEdges(findBarEdges({ ...line, light: localMean(line.light, 1) }));
  if (!sharp || sharp.code === known) return null;
  const totals = runningTotals(line.light);
  const warp = warpThrough(codeEdges(sharp.code), sharp.at);
  return weigh(totals, [settle(totals, { code: sharp.code, warp, optics: IN_FOCUS, tone: 1 })]);
}

const sameSpan = (a: Span, b: Span): boolean =>
  Math.abs(a.start - b.start) + Math.abs(a.end - b.end) < (a.end - a.start) / MODULES;

/** Searches blurred bars for one kind of code. The verdict may name any code. */
export function readBlurredLine(line: Scanline, search: Search): Verdict | null {
  const totals = runningTotals(line.light);
  const spans = [...findSpans(line, 1, 3), ...findSpans(line, 3, 2)].filter(
    (span, index, all) => all.findIndex((other) => sameSpan(span, other)) === index,
  );
  const fits: Fit[] = [];
  for (const guess of guessCodes(totals, spans, search)) {
    const fit = settle(totals, guess);
    fits.push(fit);
    if (misfit(fit) < CLOSE_FIT && hasRightCheckDigit(fit.code)) break;
    if (fits.length > 1 && fits.every((tried) => misfit(tried) > POOR_FIT)) break;
  }
  return weigh(totals, fits);
}
