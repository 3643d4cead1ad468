import { parse, type Parser } from 'csv-parse';
import { OperatorError } from '../../operatorError';
import type { Staging } from './staging';

const ISBN_COLUMNS = ['isbn', 'isbn13', 'isbn10'];

function readHeader(header: string[]): string[] {
  const names = header.map((name) => name.toLowerCase().replace(/[^a-z\d]/g, ''));
  if (!names.includes('title') || !ISBN_COLUMNS.some((name) => names.includes(name))) {
    throw new OperatorError('its first row must name the columns isbn and title');
  }
  return names;
}

export function createCsvParser(): Parser {
  return parse({
    bom: true,
    columns: readHeader,
    max_record_size: 2 ** 20,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
  });
}

export function stageCsvRow(staging: Staging, row: Partial<Record<string, string>>): void {
  staging.addEdition({
    isbns: ISBN_COLUMNS.flatMap((name) => row[name] ?? []),
    title: row.title ?? '',
    author: row.author ?? row.authors ?? '',
    authorKeys: [],
    edition: row.edition ?? '',
  });
}
