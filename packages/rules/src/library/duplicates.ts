import type { Edition } from '@bookbox/schemas';
import { type Book, perRecord } from './books';
import { foldText, nameKey } from './foldText';

/** What is known of a book that is being scanned, typed in or revealed. */
export type BookQuery = Partial<Pick<Edition, 'isbn' | 'title' | 'author' | 'boxId' | 'boxName'>>;

/** `other_edition` is the soft one: the same work, but not a duplicate. */
export type DuplicateReason = 'same_isbn' | 'same_box' | 'other_edition';

export interface DuplicateMatch extends Book {
  reason: DuplicateReason;
}

export interface DuplicateIndex {
  byIsbn: ReadonlyMap<string, readonly Book[]>;
  byTitle: ReadonlyMap<string, readonly Book[]>;
}

/** What a warning may claim. An imported row says nothing of owning the book. */
export type DuplicateVerdict =
  { kind: 'owned' | 'other_edition'; count: number } | { kind: 'imported'; status: string };

export const titleKey = perRecord((edition: Edition) => nameKey(edition.title));

function file(index: Map<string, Book[]>, key: string | null, book: Book): void {
  if (!key) return;
  const books = index.get(key);
  if (books) books.push(book);
  else index.set(key, [book]);
}

export function indexDuplicates(books: readonly Book[]): DuplicateIndex {
  const index = { byIsbn: new Map<string, Book[]>(), byTitle: new Map<string, Book[]>() };
  for (const book of books) {
    file(index.byIsbn, book.edition.isbn, book);
    file(index.byTitle, titleKey(book.edition), book);
  }
  return index;
}

/** By name too, since a private box gets a new id when it is added again. */
export function isSameBox(query: BookQuery, edition: Edition): boolean {
  if (query.boxId && query.boxId === edition.boxId) return true;
  return !!query.boxName && nameKey(query.boxName) === nameKey(edition.boxName);
}

/** Allows for "Maas, Sarah J.", a dropped initial, a co-author, and an author left blank. */
function mayBeSameAuthor(one: string, other: string): boolean {
  if (nameKey(one) === nameKey(other)) return true;
  const [a = [], b = []] = [one, other].map((name) => foldText(name).split(' ').filter(Boolean));
  return a.every((word) => b.includes(word)) || b.every((word) => a.includes(word));
}

/** The copies that a new book would repeat, strongest reason first. */
export function findDuplicates(index: DuplicateIndex, query: BookQuery): DuplicateMatch[] {
  const sameIsbn = index.byIsbn.get(query.isbn ?? '') ?? [];
  // A bare ISBN still finds the other editions, through the copy that it matches.
  const { title = '', author = '' } = query.title ? query : (sameIsbn[0]?.edition ?? query);
  const sameBox: DuplicateMatch[] = [];
  const others: DuplicateMatch[] = [];
  for (const book of index.byTitle.get(nameKey(title)) ?? []) {
    if (query.isbn && book.edition.isbn === query.isbn) continue;
    if (isSameBox(query, book.edition)) sameBox.push({ ...book, reason: 'same_box' });
    else if (mayBeSameAuthor(author, book.edition.author)) {
      others.push({ ...book, reason: 'other_edition' });
    }
  }
  return [
    ...sameIsbn.map((book): DuplicateMatch => ({ ...book, reason: 'same_isbn' })),
    ...sameBox,
    ...others,
  ];
}

/** The one thing to tell a collector about these matches, or null when there are none. */
export function duplicateVerdict(matches: readonly DuplicateMatch[]): DuplicateVerdict | null {
  const owned = matches.filter(({ copy }) => copy.owned);
  const count = owned.filter(({ reason }) => reason !== 'other_edition').length;
  if (count > 0) return { kind: 'owned', count };
  if (owned.length > 0) return { kind: 'other_edition', count: owned.length };
  return matches[0] ? { kind: 'imported', status: matches[0].copy.imported?.status ?? '' } : null;
}
