import type { Copy, Edition, Measure, Review, Subscription } from '@bookbox/schemas';
import { isSameBox, perRecord, type Book } from '../library';
import {
  costsByOutcome,
  divideTotal,
  splitByDecision,
  totalOf,
  type MoneySettings,
  type Total,
} from '../money';
import { CADENCE_MONTHS, type BoxState } from '../skips';

export const COMPARED_BOXES = { least: 2, most: 4 } as const;

/** The scores of the measures that are picked. Those of dropped measures are kept, but not counted. */
export function scoresOf(review: Review | undefined): { measure: Measure; score: number }[] {
  return (review?.measures ?? []).flatMap((measure) => {
    const score = review?.scores[measure];
    return score ? [{ measure, score }] : [];
  });
}

/** To one decimal place; null until something is rated. */
export function averageScore(review: Review | undefined): number | null {
  const scores = scoresOf(review);
  if (scores.length === 0) return null;
  return Math.round((10 * scores.reduce((sum, { score }) => sum + score, 0)) / scores.length) / 10;
}

/** Grouped once, so that box names are compared for each box and not for each book. */
const copiesByBox = perRecord((books: readonly Book[]) => {
  const groups = new Map<string, { edition: Edition; copies: Copy[] }>();
  for (const { copy, edition } of books) {
    // A preorder is paid for apart from the subscription, whoever made the edition.
    if (!copy.owned || copy.acquiredVia === 'preorder') continue;
    const key = `${edition.boxId} ${edition.boxName}`;
    const group = groups.get(key) ?? { edition, copies: [] };
    groups.set(key, group);
    group.copies.push(copy);
  }
  return [...groups.values()];
});

export interface BoxFigures {
  subscription: Subscription;
  review: Review | undefined;
  /** Today's price, spread over the months between two boxes. */
  pricePerMonth: Total;
  spent: Total;
  saved: Total;
  /** The months that the decided cycles cover, and what was spent for each. */
  months: number;
  costPerMonth: Total | null;
  /** The copies from this box, or one for each box paid for where that is more. */
  books: number;
  costPerBook: Total | null;
  decided: number;
  skips: number;
  owned: number;
  read: number;
}

export function boxFigures(
  { subscription, cycles }: Pick<BoxState, 'subscription' | 'cycles'>,
  records: { books: readonly Book[]; review: Review | undefined },
  settings: MoneySettings,
): BoxFigures {
  const { spent, saved } = splitByDecision(cycles, settings);
  const decided = cycles.filter(({ decision }) => decision !== 'undecided');
  const source = { boxId: subscription.boxId ?? subscription.id, boxName: subscription.name };
  const copies = copiesByBox(records.books)
    .filter(({ edition }) => isSameBox(source, edition))
    .flatMap((group) => group.copies);
  const costs = costsByOutcome(cycles);
  const paidBoxes = costs.spent.length;
  const books = Math.max(copies.length, paidBoxes);
  const monthsEach = CADENCE_MONTHS[subscription.cadence];
  const months = decided.length * monthsEach;
  return {
    subscription,
    review: records.review,
    pricePerMonth: divideTotal(totalOf([subscription], settings), monthsEach),
    spent,
    saved,
    months,
    costPerMonth: months > 0 ? divideTotal(spent, months) : null,
    books,
    costPerBook: paidBoxes > 0 ? divideTotal(spent, books) : null,
    decided: decided.length,
    skips: costs.saved.length,
    owned: copies.length,
    read: copies.filter(({ read }) => read).length,
  };
}
