import type { ImportSource } from '@bookbox/schemas';
import { nameKey } from '../library/foldText';

/** The headings that each field goes by, best first, as `nameKey` spells them. */
const HEADINGS = {
  title: ['title', 'booktitle', 'bookname', 'book'],
  author: ['author', 'authors', 'authorname', 'bookauthor', 'primaryauthor', 'authorlf'],
  isbn13: ['isbn13', 'ean', 'eanisbn13'],
  isbn: ['isbn', 'isbnuid', 'isbn10', 'isbnasin'],
  status: ['exclusiveshelf', 'readstatus', 'readingstatus', 'status', 'shelf', 'read'],
  dateRead: ['dateread', 'lastdateread', 'datefinished'],
  shelves: ['bookshelves', 'tags', 'shelves', 'bookshelveswithpositions'],
  series: ['series', 'seriesname'],
  seriesIndex: ['seriesindex', 'seriesnumber', 'numberinseries'],
  owned: ['ownedcopies', 'owned'],
};

export type ImportField = keyof typeof HEADINGS;
export const IMPORT_FIELDS = Object.keys(HEADINGS) as ImportField[];

/** The column, counted from 0, that fills each field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export function proposeMapping(headers: readonly string[]): ColumnMapping {
  const keys = headers.map(nameKey);
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const heading = HEADINGS[field].find((name) => keys.includes(name));
    if (heading) mapping[field] = keys.indexOf(heading);
  }
  return mapping;
}

export function detectSource(headers: readonly string[]): ImportSource {
  const keys = headers.map(nameKey);
  const has = (...names: string[]) => names.some((name) => keys.includes(name));
  if (has('exclusiveshelf', 'bookshelves', 'authorlf')) return 'goodreads';
  return has('isbnuid', 'contributors', 'datesread') ? 'storygraph' : 'csv';
}
