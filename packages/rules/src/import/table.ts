import type { ImportSource } from '@bookbox/schemas';
import Papa from 'papaparse';
import { groupDigits } from '../money/format';
import { detectSource, proposeMapping } from './columns';
import { fileText } from './fileText';
import { IMPORT_LIMITS, ImportRefusal } from './refusal';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface ImportTable {
  source: ImportSource;
  headers: string[];
  headerNumber: number;
  rows: TableRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH = { rows: 30, characters: 20_000 };

/** In `a, "b, c"` the padding would make the quote ordinary text. */
function unpadQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');
}

function parse(text: string, delimiter: string, preview = 0): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(unpadQuotes(text, delimiter), { delimiter, newline: '\n', preview });
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

/** The header is the row that names the most known columns or, failing that, the first widest. */
function findHeader(text: string): { delimiter: string; at: number } {
  const start = text.slice(0, HEADER_SEARCH.characters);
  let best = { delimiter: ',', at: 0, known: 0, width: 0 };
  for (const delimiter of DELIMITERS) {
    parse(start, delimiter, HEADER_SEARCH.rows).data.forEach((cells, at) => {
      const known = Object.keys(proposeMapping(cells)).length;
      const width = cells.filter(isFilled).length;
      // One known word among other cells is as likely a book's status as a heading.
      const score = known > 1 || proposeMapping(cells).title !== undefined ? known : 0;
      const isWider = score === 0 && best.known === 0 && width > Math.max(best.width, 1) * 1.5;
      if (score > best.known || isWider) best = { delimiter, at, known: score, width };
    });
  }
  return best;
}

function refuseRow(number: number, cells: string[], problem: string): never {
  const start = cells.join(', ').replace(/\s+/g, ' ').trim().slice(0, 40);
  throw new ImportRefusal(`Row ${number} (“${start}…”) ${problem}`);
}

/** Reads a CSV file as trackers export it and spreadsheets save it again. */
export function readImportTable(bytes: Uint8Array): ImportTable {
  const text = fileText(bytes)
    .replace(/\r+\n?/g, '\n')
    .trimEnd();
  if (text === '') throw new ImportRefusal('This file is empty. Export your library again.');

  const { delimiter, at } = findHeader(text);
  const { data, errors } = parse(text, delimiter);
  const headers = (data[at] ?? []).map((header) => header.trim());
  const headerLine = headers.join();
  const quoteErrors = new Map(errors.map(({ row, code }) => [row, code]));

  const rows: TableRow[] = [];
  data.forEach((cells, index) => {
    const number = index + 1;
    // A stray quote is harmless unless it has swallowed other cells or rows.
    const isIntact = cells.length === headers.length && !cells.some((cell) => cell.includes('\n'));
    if (quoteErrors.has(index) && (!isIntact || quoteErrors.get(index) === 'MissingQuotes')) {
      refuseRow(number, cells, 'has a quotation mark that is not closed. Fix it or export again.');
    }
    if (index <= at || !cells.some(isFilled) || cells[0]?.startsWith('```')) return;
    if (cells.slice(headers.length).some(isFilled)) {
      refuseRow(
        number,
        cells,
        `has more cells than the header. Quote any text with “${delimiter}”.`,
      );
    }
    if (
      cells.length === 1 &&
      (cells[0] ?? '').split(delimiter).length >= Math.max(headers.length, 5)
    ) {
      refuseRow(number, cells, 'was saved as a single cell. Pick the file as it was exported.');
    }
    // Two exports pasted together repeat the header.
    const isHeader =
      cells[0]?.trim() === headers[0] && cells.map((cell) => cell.trim()).join() === headerLine;
    if (!isHeader) rows.push({ number, cells });
  });

  if (rows.length > IMPORT_LIMITS.rows) {
    const limit = groupDigits(IMPORT_LIMITS.rows);
    throw new ImportRefusal(
      `This file is over the ${limit} row limit. Split it and import each part.`,
    );
  }
  return { source: detectSource(headers), headers, headerNumber: at + 1, rows };
}

/** For a file that has lost its header: what was taken for one is the first book. */
export function withoutHeader(table: ImportTable): ImportTable {
  return { ...table, rows: [{ number: table.headerNumber, cells: table.headers }, ...table.rows] };
}
