import type { Copy, Edition } from '@bookbox/schemas';

/** A copy with its edition. */
export interface Book {
  copy: Copy;
  edition: Edition;
}

/** Remembers a result for as long as its record is unchanged. */
export function perRecord<Key extends object, Value>(
  compute: (record: Key) => Value,
): (record: Key) => Value {
  const results = new WeakMap<Key, Value>();
  return (record) => {
    let result = results.get(record);
    if (result === undefined) results.set(record, (result = compute(record)));
    return result;
  };
}

/** In how many of the lists each id is. */
export function countIds(lists: readonly (readonly string[])[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const ids of lists) for (const id of ids) counts.set(id, (counts.get(id) ?? 0) + 1);
  return counts;
}

const joined = new WeakMap<Copy, Book>();

/** A book keeps its identity until its copy or edition changes, so that rows need not redraw. */
export function joinBooks(copies: readonly Copy[], editions: ReadonlyMap<string, Edition>): Book[] {
  const books: Book[] = [];
  for (const copy of copies) {
    const edition = editions.get(copy.editionId);
    if (!edition) continue;
    let book = joined.get(copy);
    if (book?.edition !== edition) {
      book = { copy, edition };
      joined.set(copy, book);
    }
    books.push(book);
  }
  return books;
}
