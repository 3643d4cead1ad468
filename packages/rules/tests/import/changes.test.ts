import { expect, test } from 'vitest';
import {
  importChanges,
  pastImports,
  previewImport,
  proposeMapping,
  readImportRows,
  readImportTable,
  undoImport,
} from '../../src';
import { memoryLibrary } from '../library/records';

const FILE = `Title,Author,ISBN,Bookshelves,Exclusive Shelf
"Salt (Tidewater, #1)",Quill,,gifts,read
"Salt (Tidewater, #1)",Quill,0316000019,"Signed, gifts",read
"Salt (Tidewater, #1)",Quill,0553000020,,read
"Saga (Saga, #1)",Vaughan,,,to-read
"Saga (Saga, #2)",Vaughan,,,to-read`;

function run(library: ReturnType<typeof memoryLibrary>, leaveOut: string[] = []) {
  const table = readImportTable(Buffer.from(FILE));
  const { books } = readImportRows(table, proposeMapping(table.headers));
  const preview = previewImport(books, library.books(), leaveOut);
  const batchId = library.stamp.newId();
  library.save(
    importChanges(preview.fresh, { batchId, source: table.source }, library.records, library.stamp),
  );
  return { ...preview, batchId };
}

test('editions and volumes stay apart, and importing twice adds nothing', () => {
  const library = memoryLibrary();
  expect(run(library).repeated).toBe(1);
  expect(run(library)).toMatchObject({ fresh: [], repeated: 5 });
  expect(library.records.series.map(({ name }) => name)).toEqual(['Tidewater', 'Saga']);
  expect(pastImports(library.records.copies)).toMatchObject([{ source: 'goodreads', count: 4 }]);
});

test('a status can be left out, and imported later', () => {
  const library = memoryLibrary();
  expect(run(library, ['to-read']).leftOut).toBe(2);
  expect(run(library).fresh.map(({ title }) => title)).toEqual(['Saga', 'Saga']);
});

test('undo leaves the library as it was, and the file can be imported again', () => {
  const library = memoryLibrary();
  library.save([{ op: 'put', kind: 'shelves', id: 'own', fields: { name: 'signed' } }]);
  library.add({ title: 'Mine' });
  const before = structuredClone(library.records);
  library.save(undoImport(run(library).batchId, library.records).changes);
  expect(library.records).toEqual(before);
  run(library);
  expect(library.books()).toHaveLength(5);
});

test('undo keeps a copy that has been given a badge, with its shelves and series', () => {
  const library = memoryLibrary();
  const { batchId } = run(library);
  library.save([
    { op: 'put', kind: 'copies', id: library.records.copies[0]!.id, fields: { signed: true } },
  ]);
  const undo = undoImport(batchId, library.records);
  library.save(undo.changes);
  expect(undo).toMatchObject({ removed: 3, kept: 1 });
  expect(library.records).toMatchObject({
    copies: [{ signed: true }],
    shelves: [{}, {}],
    series: [{ name: 'Tidewater' }],
  });
  expect(pastImports(library.records.copies)).toEqual([]);
});
