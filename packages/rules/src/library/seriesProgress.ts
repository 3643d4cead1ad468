import type { Series } from '@bookbox/schemas';
import type { Book } from './books';
import { nameKey } from './foldText';
import { sortByName } from './names';

export interface SeriesProgress {
  series: Series;
  /** Books, not copies: three editions of volume one count once. */
  owned: number;
  read: number;
  /** Of `owned`, the books known only from an import that did not mark them as owned. */
  unconfirmed: number;
}

/** Each series that has a book in the library, by name. */
export function seriesProgress(
  series: readonly Series[],
  books: readonly Book[],
): SeriesProgress[] {
  const volumes = new Map<string, Map<string, { read: boolean; owned: boolean }>>();
  for (const { copy, edition } of books) {
    if (!edition.seriesId) continue;
    const own = volumes.get(edition.seriesId) ?? new Map();
    volumes.set(edition.seriesId, own);
    const key = edition.seriesIndex === null ? nameKey(edition.title) : `#${edition.seriesIndex}`;
    const known = own.get(key);
    own.set(key, { read: copy.read || !!known?.read, owned: copy.owned || !!known?.owned });
  }
  return sortByName(series.filter(({ id }) => volumes.has(id))).map((one) => {
    const own = [...(volumes.get(one.id)?.values() ?? [])];
    return {
      series: one,
      owned: own.length,
      read: own.filter(({ read }) => read).length,
      unconfirmed: own.filter(({ owned }) => !owned).length,
    };
  });
}
