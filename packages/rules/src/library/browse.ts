import type { Edition, Series } from '@bookbox/schemas';
import { BADGE_KINDS, type BadgeKind, hasBadge } from './badges';
import { type Book, perRecord } from './books';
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

/** The books that pass, and how many there would be after choosing each badge, shelf or series. */
export interface FilteredBooks {
  books: Book[];
  badgeCounts: Record<BadgeKind, number>;
  shelfCounts: Map<string, number>;
  seriesCounts: Map<string, number>;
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

const editionWords = perRecord(({ title, author, boxName, isbn }: Edition) =>
  nameKey(`${title} ${author} ${boxName} ${isbn ?? ''}`),
);

const seriesWords = perRecord(({ name }: Series) => nameKey(name));

/** Folds a book's text ahead of time, so that the first keystroke of a search need not. */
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

function tally(counts: Map<string, number>, id: string | null): void {
  if (id) counts.set(id, (counts.get(id) ?? 0) + 1);
}

/** Every word searched for must be in the title, author, series, box or ISBN. */
export function filterBooks(
  books: readonly Book[],
  filter: BookFilter,
  series: ReadonlyMap<string, Series>,
): FilteredBooks {
  const words = foldText(parseIsbn(filter.search) ?? filter.search)
    .split(' ')
    .filter(Boolean);
  const isFound = ({ edition }: Book): boolean =>
    words.every((word) => {
      if (editionWords(edition).includes(word) || edition.title.includes(word)) return true;
      const own = series.get(edition.seriesId ?? '');
      return own !== undefined && seriesWords(own).includes(word);
    });

  const result: FilteredBooks = {
    books: [],
    badgeCounts: { signed: 0, numbered: 0, sprayedEdges: 0 },
    shelfCounts: new Map(),
    seriesCounts: new Map(),
  };
  for (const book of books) {
    const { copy, edition } = book;
    if (filter.badges.length > 0 && !filter.badges.every((kind) => hasBadge(copy, kind))) continue;
    if (words.length > 0 && !isFound(book)) continue;
    const onShelf = !filter.shelfId || copy.shelfIds.includes(filter.shelfId);
    const inSeries = !filter.seriesId || edition.seriesId === filter.seriesId;
    if (inSeries) for (const id of copy.shelfIds) tally(result.shelfCounts, id);
    if (onShelf) tally(result.seriesCounts, edition.seriesId);
    if (!onShelf || !inSeries) continue;
    result.books.push(book);
    for (const kind of BADGE_KINDS) if (hasBadge(copy, kind)) result.badgeCounts[kind]++;
  }
  return result;
}
