import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import {
  checkImportSize,
  proposeMapping,
  readImportRows,
  readImportTable,
  withoutHeader,
} from '../../src';
import expected from '../fixtures/imports/expected.json';

const fixture = (name: string) =>
  readFileSync(new URL(`../fixtures/imports/${name}`, import.meta.url), 'utf8');

function read(file: string | Buffer) {
  const table = readImportTable(Buffer.from(file));
  return readImportRows(table, proposeMapping(table.headers));
}

test.each(Object.entries(expected))('%s', (name, result) =>
  expect(read(fixture(name))).toMatchObject(result),
);

describe.each(['goodreads.csv', 'storygraph.csv'])('%s saved again', (name) => {
  const clean = fixture(name);
  const rows = Papa.parse<string[]>(clean.trim()).data;
  const padded = rows.map((cells) =>
    cells.map((cell) => Papa.unparse([[cell]]).padEnd(30)).join(', '),
  );
  test.each([
    ['with tabs', Papa.unparse(rows, { delimiter: '\t' })],
    ['with a sep= line', `sep=;\n${Papa.unparse(rows, { delimiter: ';', quotes: true })}`],
    ['with padded columns', padded.join('\n')],
    ['with its columns reversed', Papa.unparse(rows.map((cells) => [...cells].reverse()))],
    ['with an index column', Papa.unparse(rows.map((cells, at) => [at || '', ...cells]))],
    ['with mixed line ends', clean.replace(/\r?\n/, '\r')],
    ['under a title', `Title\nExported 4 March, by me\n\n${clean}`],
    ['with its header repeated', `${clean}${rows[0]!.join()}`],
    ['in a code fence', `\`\`\`csv\n${clean}\`\`\``],
  ])('%s', (_how, text) => expect(read(text)).toEqual(read(clean)));
});

test.each([
  ['Mort (Discworld, #4; Death #1)', 'Mort', 'Discworld', 4],
  ['We Are Legion (We Are Bob) (Bobiverse, #1)', 'We Are Legion (We Are Bob)', 'Bobiverse', 1],
  ['Spice (Spice (Light Novel), #12)', 'Spice', 'Spice (Light Novel)', 12],
  ['Omnibus (Foundation, #1-3)', 'Omnibus', 'Foundation', null],
  ['Programming in C# (3rd Edition)', 'Programming in C# (3rd Edition)', null, null],
  ['Saga (#2)', 'Saga (#2)', null, null],
])('splits %s', (cell, title, series, seriesIndex) => {
  expect(read(`Title\n"${cell}"`).books).toMatchObject([{ title, series, seriesIndex }]);
});

test.each([
  ['9780316000017.0', '9780316000017'],
  ["'0316000019", '9780316000017'],
  ['9,780,316,000,017', '9780316000017'],
  ['9.780316000017E+12', '9780316000017'],
  ['7117116', '9780007117116'],
  ['9.78032E+12', null],
])('reads the ISBN cell %s', (cell, isbn) =>
  expect(read(`Title,ISBN\nA,"${cell}"`).books[0]?.isbn).toBe(isbn),
);

test('without a status column, the shelves or the date say what was read', () => {
  const { books } = read('Title,Bookshelves,Date Read\nA,"to-read, gifts",\nB,,2026/01/02');
  expect(books).toMatchObject([
    { status: 'to-read', read: false, shelves: ['gifts'] },
    { read: true },
  ]);
});

test('only a row marked as owned, or a list of the user’s own, counts as owned', () => {
  expect(read(fixture('storygraph.csv')).books.map(({ owned }) => owned)).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
  expect(read('Title,Author\nA,B').books[0]?.owned).toBe(true);
});

test('a file without a header can be mapped by hand and loses no row', () => {
  const table = withoutHeader(readImportTable(Buffer.from('1,Salt,Quill\n2,Moths,Quill')));
  expect(readImportRows(table, { title: 1 }).books.map(({ title }) => title)).toEqual([
    'Salt',
    'Moths',
  ]);
});

test.each([
  [/ZIP archive/, 'PK\x03\x04....library.csv'],
  [/Excel workbook \(\.xlsx\)/, 'PK\x03\x04....[Content_Types].xml'],
  [/Excel workbook \(\.xls\)/, Buffer.from([0xd0, 0xcf, 0x11, 0xe0])],
  [/not UTF-8/, Buffer.from('Title\nÉté', 'latin1')],
  [/not UTF-8/, Buffer.from('Title\nSalt', 'utf16le')],
  [/web page/, '<!DOCTYPE html><title>Sign in</title>'],
  [/empty/, '\n'],
  [/headed “Title”/, 'Date,Amount\n1,2'],
  [/Row 3 .* quotation mark/, 'Title,Author\nA,B\n"Cut off,C\nD,E'],
  [/Row 2 .* more cells/, 'Title,Author\nAsh, Again,Okafor'],
  [/Row 2 has over 1000/, `Title\n${'a'.repeat(1001)}`],
  [/100,000 row limit/, `Title\n${'A\n'.repeat(100_001)}`],
])('refuses with %s', (message, file) => expect(() => read(file)).toThrow(message));

test('a file past the size limit is refused unread', () => {
  expect(() => checkImportSize(101 * 2 ** 20)).toThrow(/100 MB/);
});

test('any titles survive any separator', async () => {
  const title = fc
    .stringMatching(/^[A-Z][a-zé三 ,;"|=<]{0,12}[a-z]$/)
    .map((text) => text.replace(/ +/g, ' '));
  const trip = fc.property(
    fc.array(title),
    fc.constantFrom(',', ';', '\t'),
    (titles, delimiter) => {
      const text = Papa.unparse([['Title', 'Author'], ...titles.map((each) => [each, 'A'])], {
        delimiter,
      });
      expect(read(text).books.map((book) => book.title)).toEqual(titles);
    },
  );
  await fc.assert(trip, { seed: 1 });
});
