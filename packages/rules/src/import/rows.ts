import { MAX_SHELVES_PER_COPY, TEXT_LIMITS } from '@bookbox/schemas';
import {
  isbnFromCell,
  isYes,
  seriesPosition,
  splitSeries,
  statusKey,
  type TitleParts,
} from './cells';
import type { ColumnMapping, ImportField } from './columns';
import { ImportRefusal } from './refusal';
import type { ImportTable, TableRow } from './table';

export interface ImportedBook extends TitleParts {
  author: string;
  isbn: string | null;
  read: boolean;
  shelves: string[];
  /** The tracker's reading status, such as `to-read`; empty when it gives none. */
  status: string;
  owned: boolean;
}

export interface ImportedRows {
  books: ImportedBook[];
  /** Rows without a title. */
  skipped: number;
}

/** Goodreads lists these among a book's shelves, though they are statuses. */
const BUILT_IN_STATUSES = ['read', 'to-read', 'currently-reading'];
const READ_STATUSES = ['read', 'finished', 'completed'];

function readBook(row: TableRow, table: ImportTable, mapping: ColumnMapping): ImportedBook | null {
  const cell = (field: ImportField, limit: number = TEXT_LIMITS.name): string => {
    const at = mapping[field];
    if (at == null) return '';
    const text = (row.cells[at] ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim();
    if (text.length <= limit) return text;
    const column = table.headers[at];
    throw new ImportRefusal(`Row ${row.number} has over ${limit} characters under “${column}”.`);
  };

  const parts = splitSeries(cell('title', TEXT_LIMITS.title));
  if (parts.title === '') return null;

  const names = cell('shelves', Infinity)
    .split(',')
    .map((name) => name.replace(/\(#\d+\)\s*$/, '').trim())
    .filter(Boolean);
  const tooLong = [...names, parts.series ?? ''].some((name) => name.length > TEXT_LIMITS.name);
  if (tooLong || names.length > MAX_SHELVES_PER_COPY) {
    throw new ImportRefusal(
      `Row ${row.number} has too many shelves, or too long a shelf or series name.`,
    );
  }

  const isTags = table.source === 'storygraph';
  const shelfStatus = isTags
    ? undefined
    : names.map(statusKey).find((name) => BUILT_IN_STATUSES.includes(name));
  const status = statusKey(cell('status')) || (shelfStatus ?? '');
  const isStatus = (name: string) =>
    !isTags && [status, ...BUILT_IN_STATUSES].includes(statusKey(name));
  const isOwnList = table.source === 'csv' && mapping.owned === undefined;

  return {
    title: parts.title,
    author: cell('author', TEXT_LIMITS.title),
    isbn: isbnFromCell(cell('isbn13')) ?? isbnFromCell(cell('isbn')),
    series: cell('series') || parts.series,
    seriesIndex: seriesPosition(cell('seriesIndex')) ?? parts.seriesIndex,
    read: status ? READ_STATUSES.includes(status) || isYes(status) : cell('dateRead') !== '',
    shelves: [...new Set(names.filter((name) => !isStatus(name)))],
    status,
    owned: isOwnList ? status !== 'to-read' : isYes(cell('owned')),
  };
}

/** One book for each row that has a title, in file order. */
export function readImportRows(table: ImportTable, mapping: ColumnMapping): ImportedRows {
  if (mapping.title === undefined) {
    throw new ImportRefusal(
      'No column is headed “Title”. Choose the column that holds the titles, or add a header row.',
    );
  }
  const books = table.rows.flatMap((row) => readBook(row, table, mapping) ?? []);
  return { books, skipped: table.rows.length - books.length };
}
