import { findBarEdges } from './barEdges';
import { byMisfit, misfit, type Fit } from './fit';
import { judge, type Verdict } from './judge';
import type { Scanline } from './scanline';
import { guessBooks, settle } from './search';
import { runningTotals } from './signal';
import { findSpans, type Span } from './spans';
import { codeEdges, MODULES } from './symbology';
import { warpThrough } from './warp';
import { hasRightCheckDigit, readSharpEdges } from './zxing';

const IN_FOCUS = { blur: 0.4, flatness: 0.5, spread: 0 };
const CLOSE_FIT = 0.03;
const HOPELESS_FIT = 0.22;

const sameSpan = (a: Span, b: Span): boolean =>
  Math.abs(a.start - b.start) + Math.abs(a.end - b.end) < (a.end - a.start) / MODULES;

/** ZXing proposes a code where the bars are sharp, and the search where they are not. */
export function readScanline(line: Scanline): Verdict | null {
  const totals = runningTotals(line.light);
  const fits: Fit[] = [];
  const sharp = readSharpEdges(findBarEdges(line));
  if (sharp) {
    const warp = warpThrough(codeEdges(sharp.code), sharp.at);
    fits.push(settle(totals, { code: sharp.code, warp, optics: IN_FOCUS, tone: 1 }));
  } else {
    const spans = [...findSpans(line, 1, 3), ...findSpans(line, 3, 2)].filter(
      (span, index, all) => all.findIndex((other) => sameSpan(span, other)) === index,
    );
    for (const guess of guessBooks(totals, spans)) {
      const fit = settle(totals, guess);
      fits.push(fit);
      if (misfit(fit) < CLOSE_FIT && hasRightCheckDigit(fit.code)) break;
    }
  }
  const best = fits.sort(byMisfit)[0];
  return best && misfit(best) < HOPELESS_FIT ? judge(totals, fits) : null;
}
