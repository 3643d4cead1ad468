import type { Series, Shelf } from '@bookbox/schemas';
import Papa from 'papaparse';
import type { Book } from './books';

interface Names {
  shelves: ReadonlyMap<string, Shelf>;
  series: ReadonlyMap<string, Series>;
}

const yesOrNo = (value: boolean): string => (value ? 'yes' : 'no');

const COLUMNS: Record<string, (book: Book, names: Names) => string | number | null | undefined> = {
  Title: ({ edition }) => edition.title,
  Author: ({ edition }) => edition.author,
  ISBN13: ({ edition }) => edition.isbn,
  Series: ({ edition }, { series }) => series.get(edition.seriesId ?? '')?.name,
  'Series Number': ({ edition }) => edition.seriesIndex,
  Box: ({ edition }) => edition.boxName,
  Owned: ({ copy }) => yesOrNo(copy.owned),
  Read: ({ copy }) => yesOrNo(copy.read),
  Signed: ({ copy }) => copy.signedKind ?? yesOrNo(copy.signed),
  Numbered: ({ copy }) => copy.numbered || yesOrNo(copy.numbered !== null),
  'Sprayed Edges': ({ copy }) => copy.edgeKind ?? yesOrNo(copy.sprayedEdges),
  Shelves: ({ copy }, { shelves }) =>
    copy.shelfIds.flatMap((id) => shelves.get(id)?.name ?? []).join(', '),
  'Acquired Via': ({ copy }) => copy.acquiredVia,
  Added: ({ copy }) => copy.addedAt,
};

// Papa's own pattern misses a formula that runs over several lines.
const FORMULA = /^[=+\-@\t\r]/;
/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** One row a copy. A cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export function libraryCsv(books: readonly Book[], names: Names): string {
  const cells = Object.values(COLUMNS);
  const rows = books.map((book) => cells.map((cell) => cell(book, names)));
  return (
    BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA })
  );
}
