import { readBarcode } from '@bookbox/imaging';
import { parseIsbn } from '@bookbox/rules';
import { readLuminance } from './images';

export async function probe(files: string[]): Promise<(string | null)[]> {
  const isbns = [];
  for (const file of files) isbns.push(parseIsbn(readBarcode(await readLuminance(file)) ?? ''));
  return isbns;
}
