import { likeliestDigits, likeliestValidCode } from './digits';
import { byMisfit, compare, misfit, refine, type Fit } from './fit';
import { drawGlyphs, scoreDigits } from './glyphs';
import { localMean } from './signal';
import { hasRightCheckDigit } from './zxing';

export interface Verdict {
  code: string;
  /** Below 1 the reading is worthless; see `readBarcode` for what is enough. */
  confidence: number;
}

const WORST_MISFIT = 0.07;
const LEADS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

/** The two valid codes that best match a fit's trace, and the best with another first digit. */
function contenders({ dark, optics }: Fit): string[] {
  const glyphs = drawGlyphs(optics);
  const [first, second] = LEADS.map((lead) => scoreDigits(dark, glyphs, lead))
    .map((costs) => ({ costs, error: likeliestDigits(costs).error }))
    .sort((a, b) => a.error - b.error);
  const { code } = likeliestValidCode(first!.costs);
  return [
    code,
    likeliestValidCode(first!.costs, code).code,
    likeliestValidCode(second!.costs).code,
  ];
}

/**
 * How many times worse the nearest rival must fit. Heavy blur hides rivals, and error gathered in
 * one place means glare or damage over a digit, so both ask for more.
 */
function marginNeeded({ dark, model, error, optics }: Fit): number {
  const squares = dark.map((value, i) => (value - model[i]!) ** 2);
  const worstDigit = (Math.max(...localMean(squares, 7)) * squares.length) / error;
  return 1.7 + 2.5 * Math.max(0, optics.blur - 1.1) + 0.4 * Math.max(0, worstDigit - 3);
}

/** Weighs the best valid code against its nearest rivals, books or not. `settled` is best first. */
export function judge(totals: Float64Array, settled: Fit[]): Verdict | null {
  const valid = settled.filter(({ code }) => hasRightCheckDigit(code));
  const tried = new Set<string>();
  const ranked = (): [Fit, Fit] => {
    const leader = valid.sort(byMisfit)[0]!;
    return [leader, valid.find(({ code }) => code !== leader.code)!];
  };
  // Each code gets its own warp and optics, or the one they were fitted to would always win.
  const enter = (from: Fit): void => {
    for (const code of contenders(from)) {
      if (tried.has(code)) continue;
      tried.add(code);
      const fit = compare(totals, { ...from, code });
      // Sharp bars pin the warp down, so no refitting saves a code that is this far behind.
      const isBeaten = from.optics.blur < 0.9 && misfit(fit) > 8 * misfit(from);
      valid.push(isBeaten ? fit : refine(totals, refine(totals, fit)));
    }
  };
  enter(settled[0]!);
  // Under blur, a wrong digit and a wrong warp can hide each other, so rivals name rivals too.
  for (let round = 0, size = 0; round < 3 && size < tried.size; round++) {
    const [leader, rival] = ranked();
    const clear = leader.code === settled[0]!.code && misfit(rival) > 4 * misfit(leader);
    if (clear || misfit(leader) > 2 * WORST_MISFIT) break;
    size = tried.size;
    enter(leader);
    enter(rival);
  }
  const [leader, rival] = ranked();
  // The check digit must confirm the reading, not bend it: the bars may not be a valid code at all.
  const bent = misfit(leader) > 1.1 * misfit(settled[0]!);
  if (bent || misfit(leader) > WORST_MISFIT) return null;
  return { code: leader.code, confidence: misfit(rival) / misfit(leader) / marginNeeded(leader) };
}
