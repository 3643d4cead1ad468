import { findCorners } from '@bookbox/imaging';
import { readPixels } from './images';

export async function probe(files: string[]): Promise<(number[][] | null)[]> {
  const results = [];
  for (const file of files) {
    const corners = findCorners(await readPixels(file));
    results.push(corners?.map((point) => point.map(Math.round)) ?? null);
  }
  return results;
}
