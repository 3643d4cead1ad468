import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { catalogEditions } from '../src/db/schema/isbn';
import { loadEditions } from '../src/isbn/load/loadEditions';
import { folderForTest, serverForTest } from './support/forTest';

const dumpLine = (type: string, key: string, record: object) =>
  `/type/${type}\t${key}\t3\t2020-12-22T19:20:44.396666\t${JSON.stringify(record)}`;

const editions = gzipSync(
  [
    dumpLine('edition', '/books/OL1M', {
      title: 'Good Omens',
      isbn_10: ['0060853980'],
      isbn_13: ['978-0-06-085398-3'],
      authors: [{ key: '/authors/OL2A' }, { key: '/authors/OL1A' }],
      edition_name: 'Reprint',
      physical_format: 'Paperback',
    }),
    dumpLine('edition', '/books/OL2M', {
      title: 'Pride and\nPrejudice',
      isbn_10: ['0141439513', 7],
      authors: ['/authors/OL9A'],
      by_statement: 'by Jane Austen.',
    }),
    dumpLine('edition', '/books/OL3M', { title: 'Before ISBNs' }),
    dumpLine('edition', '/books/OL4M', { title: { value: 1 }, isbn_13: ['9780306406157'] }),
    '/type/edition\t/books/OL5M\t1\t2020\t{"title": "cut sho',
    dumpLine('redirect', '/books/OL6M', { location: '/books/OL1M' }),
  ].join('\n'),
);
const authors = gzipSync(
  [
    dumpLine('author', '/authors/OL1A', { name: 'Neil Gaiman' }),
    dumpLine('author', '/authors/OL2A', { name: 'Terry Pratchett' }),
  ].join('\n'),
);

async function start() {
  const { services, signIn } = serverForTest();
  const ada = await signIn('ada@example.com');
  const folder = folderForTest();
  return {
    services,
    rows: () => services.db.select().from(catalogEditions).all(),
    lookUp: async (isbn: string) => (await ada.get(`/isbn/${isbn}`)).body,
    load(files: Record<string, string | Buffer>) {
      const paths = Object.entries(files).map(([name, content]) => {
        writeFileSync(join(folder, name), content);
        return join(folder, name);
      });
      return loadEditions(services, paths, { onProgress() {} });
    },
  };
}

test('Open Library dumps load in either order, past records that are damaged', async () => {
  const { load, lookUp } = await start();
  expect(await load({ 'e.txt.gz': editions, 'a.txt.gz': authors })).toEqual({
    loaded: 2,
    skipped: 3,
  });
  expect(await lookUp('0060853980')).toEqual({
    isbn: '9780060853983',
    title: 'Good Omens',
    author: 'Terry Pratchett, Neil Gaiman',
    edition: 'Reprint, Paperback',
    boxId: null,
    source: 'catalog',
  });
  expect(await lookUp('9780141439518')).toMatchObject({
    title: 'Pride and Prejudice',
    author: 'Jane Austen',
  });
});

test('loading again changes nothing, even without the authors', async () => {
  const { load, rows } = await start();
  await load({ 'a.txt.gz': authors, 'e.txt.gz': editions });
  const first = rows();
  await load({ 'e.txt.gz': editions });
  expect(rows()).toEqual(first);
});

test('a CSV file corrects earlier files, but not what a maintainer approved', async () => {
  const { load, lookUp, services } = await start();
  services.db.insert(catalogEditions).values({ isbn: 9780306406157, title: 'Approved' }).run();
  await load({ 'e.txt.gz': editions });
  const csv = `\ufeffTitle, ISBN-13 ,Author\r\n"Omens, Good",9780060853983,Émile\r\nLoaded,9780306406157\r\nNone,,\r\n`;
  expect(await load({ 'books.csv': csv })).toEqual({ loaded: 2, skipped: 1 });
  expect(await lookUp('9780060853983')).toMatchObject({ title: 'Omens, Good', author: 'Émile' });
  expect(await lookUp('9780306406157')).toMatchObject({ title: 'Approved' });
});

test.each([
  ['cut.txt.gz', editions.subarray(0, -20), /Nothing was loaded.*cut.txt.gz: unexpected end/],
  ['columns.csv', 'name,code\nA,9780306406157', /must name the columns isbn and title/],
  ['quote.csv', 'isbn,title\n9780306406157,A\n0060853980,"B', /Nothing was loaded.*line 3/],
  ['authors.txt.gz', authors, /No edition/],
])('%s is refused, and leaves nothing behind', async (name, content, message) => {
  const { load, rows, services } = await start();
  await expect(load({ [name]: content })).rejects.toThrow(message);
  expect(rows()).toEqual([]);
  expect(readdirSync(services.settings.dataDir)).not.toContainEqual(
    expect.stringMatching(/^loading/),
  );
});
