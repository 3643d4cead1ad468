import type { Edition, Series } from '@bookbox/schemas';
import { type BadgeKind, hasBadge } from './badges';
import { type Book, countIds, perRecord } from './books';
import { titleKey } from './duplicates';
import { foldText, nameKey } from './foldText';
import { parseIsbn } from './isbn';
import { compareKeys } from './names';

export const BOOK_ORDERS = ['recent', 'title', 'author'] as const;
export type BookOrder = (typeof BOOK_ORDERS)[number];

export interface BookFilter {
  search: string;
  /** A book must have all of these. */
  badges: readonly BadgeKind[];
  shelfId: string | null;
  seriesId: string | null;
}

export const NO_FILTER: BookFilter = { search: '', badges: [], shelfId: null, seriesId: null };

/** The books that pass, and how many of them have each badge. */
export interface FilteredBooks {
  books: readonly Book[];
  badgeCounts: Record<BadgeKind, number>;
}

/** A title as a library files it. */
export function withoutArticle(title: string): string {
  return title.replace(/^(the|an?) /i, '');
}

const titleOrder = perRecord(({ title }: Edition) => foldText(withoutArticle(title)));

const authorOrder = perRecord(({ author }: Edition) => {
  const first = foldText(author.split(',')[0] ?? '');
  return `${first.slice(first.lastIndexOf(' ') + 1)} ${first}`;
});

const editionWords = perRecord(
  (edition: Edition) =>
    `${titleKey(edition)} ${nameKey(`${edition.author} ${edition.boxName}`)} ${edition.isbn ?? ''}`,
);

const seriesWords = perRecord(({ name }: Series) => nameKey(name));

/** What each of these books is searched by, in their order. */
const searchTexts = perRecord((books: readonly Book[]) =>
  perRecord((series: ReadonlyMap<string, Series>) =>
    books.map(({ edition }) => {
      const own = edition.seriesId && series.get(edition.seriesId);
      return own ? `${editionWords(edition)} ${seriesWords(own)}` : editionWords(edition);
    }),
  ),
);

/** Folds a book's text ahead of time, so that the first search or scan need not. */
export function prepareSearch({ edition }: Book): void {
  editionWords(edition);
}

const byTitle = (a: Book, b: Book): number =>
  compareKeys(titleOrder(a.edition), titleOrder(b.edition));

const COMPARE: Record<BookOrder | 'series', (a: Book, b: Book) => number> = {
  recent: (a, b) =>
    compareKeys(b.copy.addedAt ?? '', a.copy.addedAt ?? '') ||
    compareKeys(a.edition.title, b.edition.title),
  title: byTitle,
  author: (a, b) => compareKeys(authorOrder(a.edition), authorOrder(b.edition)) || byTitle(a, b),
  series: (a, b) =>
    (a.edition.seriesIndex ?? 1e9) - (b.edition.seriesIndex ?? 1e9) || byTitle(a, b),
};

export function sortBooks(books: readonly Book[], order: BookOrder | 'series'): Book[] {
  return [...books].sort(COMPARE[order]);
}

/** Every word searched for must be in the title, author, series, box or ISBN. */
export function filterBooks(
  books: readonly Book[],
  { search, badges, shelfId, seriesId }: BookFilter,
  series: ReadonlyMap<string, Series>,
): FilteredBooks {
  let found = books;
  const wanted = foldText(parseIsbn(search) ?? search);
  if (wanted) {
    const words = wanted.split(' ');
    const texts = searchTexts(books)(series);
    found = books.filter((_book, at) => words.every((word) => texts[at]?.includes(word)));
  }
  if (shelfId) found = found.filter(({ copy }) => copy.shelfIds.includes(shelfId));
  if (seriesId) found = found.filter(({ edition }) => edition.seriesId === seriesId);
  for (const kind of badges) found = found.filter(({ copy }) => hasBadge(copy, kind));

  const badgeCounts = { signed: 0, numbered: 0, sprayedEdges: 0 };
  for (const { copy } of found) {
    if (copy.signed) badgeCounts.signed++;
    if (copy.numbered !== null) badgeCounts.numbered++;
    if (copy.sprayedEdges) badgeCounts.sprayedEdges++;
  }
  return { books: found, badgeCounts };
}

/** How many of these books each shelf, or each series, has. */
export function countByGroup(
  books: readonly Book[],
  kind: 'shelves' | 'series',
): Map<string, number> {
  return countIds(
    books.map(({ copy, edition }) =>
      kind === 'shelves' ? copy.shelfIds : [edition.seriesId ?? ''],
    ),
  );
}
