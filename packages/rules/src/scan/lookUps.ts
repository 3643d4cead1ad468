import type { Box, Change, Edition, IsbnMatch } from '@bookbox/schemas';

/** What an ISBN is known to be. */
export type FoundBook = Pick<Edition, 'title' | 'author' | 'boxId' | 'boxName'>;

export function foundBook(match: IsbnMatch, catalog: ReadonlyMap<string, Box>): FoundBook {
  const box = catalog.get(match.boxId ?? '');
  const { title, author } = match;
  return { title, author, boxId: box?.id ?? null, boxName: box?.name ?? '' };
}

export function awaitsLookUp(edition: Edition): edition is Edition & { isbn: string } {
  return edition.title === '' && edition.isbn !== null;
}

/** Fills in scanned editions. Whatever the user has typed, here or on another device, stays. */
export function lookUpChanges(
  editions: readonly Edition[],
  found: ReadonlyMap<string, FoundBook | null>,
): Change[] {
  return editions.filter(awaitsLookUp).flatMap(({ id, isbn, author, boxName }): Change[] => {
    const book = found.get(isbn);
    if (!book) return [];
    const box = boxName ? {} : { boxId: book.boxId, boxName: book.boxName };
    const fields = { title: book.title, author: author || book.author, ...box };
    const onlyIf = { isbn, title: '', author, boxName };
    return [{ op: 'put', kind: 'editions', id, fields, onlyIf }];
  });
}
