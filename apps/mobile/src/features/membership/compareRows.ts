import { averageScore, formatTotal, scoresOf, type BoxFigures, type Total } from '@bookbox/rules';
import type { TFunction } from 'i18next';

export const COMPARE_ROWS = [
  'price',
  'perMonth',
  'perBook',
  'spent',
  'skips',
  'ratings',
  'reading',
] as const;

/** A null value has nothing to be worked out from yet. */
type Cell = { value: string | null; detail?: string };

/** A narrow column may break after a currency's code, rather than inside the number. */
const inColumn = (total: Total): string => formatTotal(total).replace(/\u00a0/g, ' ');

/** One box's column, in words. */
export function compareCells(
  box: BoxFigures,
  t: TFunction<'membership'>,
): Record<(typeof COMPARE_ROWS)[number], Cell> {
  const average = averageScore(box.review);
  const share = (total: Total | null, detail: string): Cell => ({
    value: total && inColumn(total),
    detail,
  });
  const outOf = (part: number, whole: number): string | null =>
    whole > 0 ? t('compare.outOf', { part, whole }) : null;
  return {
    price: { value: inColumn(box.pricePerMonth) },
    perMonth: share(box.costPerMonth, t('compare.months', { count: box.months })),
    perBook: share(box.costPerBook, t('compare.books', { count: box.books })),
    spent: { value: inColumn(box.spent) },
    skips: {
      value: outOf(box.skips, box.decided),
      detail: t('compare.saved', { amount: inColumn(box.saved) }),
    },
    ratings: {
      value: average ? t('review.score', { score: average }) : null,
      detail: scoresOf(box.review)
        .map(({ measure, score }) => `${t(`measures.${measure}`)} ${score}`)
        .join('\n'),
    },
    reading: { value: outOf(box.read, box.owned) },
  };
}
