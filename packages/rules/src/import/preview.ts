import type { Book } from '../library/books';
import { nameKey } from '../library/foldText';
import type { ImportedBook } from './rows';

export interface ImportPreview {
  /** The books to add, in file order. */
  fresh: ImportedBook[];
  /** Rows that are in the library already, or repeat another row. */
  repeated: number;
  leftOut: number;
  /** Every status in the file, most used first. */
  statuses: { status: string; count: number }[];
}

type Identity = Pick<ImportedBook, 'isbn' | 'title' | 'author' | 'seriesIndex'>;

/** Two ISBNs decide between themselves. Where one is missing, title, author and volume do. */
class SeenBooks {
  private readonly isbns = new Set<string>();
  private readonly works = new Set<string>();
  private readonly worksWithoutIsbn = new Set<string>();

  /** Remembers the book, and says whether it was new. */
  add({ isbn, title, author, seriesIndex }: Identity, always = false): boolean {
    const work = `${nameKey(title)}|${nameKey(author)}`;
    const rivals = isbn ? this.worksWithoutIsbn : this.works;
    const volumes = seriesIndex === null ? [work] : [`${work}|${seriesIndex}`, `${work}|null`];
    const isNew = !(isbn && this.isbns.has(isbn)) && !volumes.some((key) => rivals.has(key));
    if (!isNew && !always) return false;

    if (isbn) this.isbns.add(isbn);
    for (const key of [work, `${work}|${seriesIndex}`]) {
      this.works.add(key);
      if (!isbn) this.worksWithoutIsbn.add(key);
    }
    return isNew;
  }
}

export function previewImport(
  books: readonly ImportedBook[],
  library: readonly Book[],
  leaveOut: readonly string[] = [],
): ImportPreview {
  const counts = new Map<string, number>();
  for (const { status } of books) counts.set(status, (counts.get(status) ?? 0) + 1);

  const seen = new SeenBooks();
  for (const { edition } of library) seen.add(edition, true);

  const wanted = books.filter(({ status }) => !leaveOut.includes(status));
  // Of two rows for one book, the one with an ISBN is kept.
  const isbnFirst = [...wanted.filter(({ isbn }) => isbn), ...wanted.filter(({ isbn }) => !isbn)];
  const fresh = new Set(isbnFirst.filter((book) => seen.add(book)));

  return {
    fresh: wanted.filter((book) => fresh.has(book)),
    repeated: wanted.length - fresh.size,
    leftOut: books.length - wanted.length,
    statuses: [...counts]
      .map(([status, count]) => ({ status, count }))
      .sort((a, b) => b.count - a.count),
  };
}
