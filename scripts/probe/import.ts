import { readFile, stat } from 'node:fs/promises';
import { checkImportSize, proposeMapping, readImportRows, readImportTable } from '@bookbox/rules';

export async function probe([file = '', ...others]: string[]): Promise<unknown> {
  if (others.length > 0) throw new Error('Give one CSV file.');
  checkImportSize((await stat(file)).size);
  const table = readImportTable(await readFile(file));
  const { books, skipped } = readImportRows(table, proposeMapping(table.headers));
  return { books: books.map(({ status, owned, ...book }) => book), skipped };
}
