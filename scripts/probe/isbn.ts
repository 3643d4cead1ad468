import { readFile } from 'node:fs/promises';
import { parseIsbn } from '@bookbox/rules';
import { z } from 'zod';

export async function probe(files: string[]): Promise<(string | null)[]> {
  const lists = await Promise.all(
    files.map(async (file) => {
      const values = z.array(z.string()).safeParse(JSON.parse(await readFile(file, 'utf8')));
      if (!values.success) throw new Error(`${file} is not a JSON array of strings.`);
      return values.data;
    }),
  );
  return lists.flat().map(parseIsbn);
}
