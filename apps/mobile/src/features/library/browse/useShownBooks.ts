import {
  type Book,
  type BookFilter,
  type BookOrder,
  filterBooks,
  type FilteredBooks,
  prepareSearch,
  sortBooks,
} from '@bookbox/rules';
import { useEffect, useMemo } from 'react';
import { useRecordMap } from '../../../api/records';
import { useAfterPaint } from '../../../state/afterPaint';
import { useBookFilter, useBookView } from './browseState';

export interface ShownBooks extends FilteredBooks {
  filter: BookFilter;
  order: BookOrder;
}

const PREPARED_AT_ONCE = 500;

/** In slices after the list has been drawn, so that neither opening nor typing waits for it. */
function usePreparedSearch(books: readonly Book[]): void {
  useEffect(() => {
    let timer = setTimeout(prepare, 100, 0);
    function prepare(from: number): void {
      const to = from + PREPARED_AT_ONCE;
      books.slice(from, to).forEach(prepareSearch);
      if (to < books.length) timer = setTimeout(prepare, 0, to);
    }
    return () => clearTimeout(timer);
  }, [books]);
}

/** The books that pass the filter, in order. A shelf or series that is gone filters nothing. */
export function useShownBooks(all: readonly Book[]): ShownBooks {
  // A keystroke or a chip is drawn first, and the list follows unless another one overtakes it.
  const chosen = useAfterPaint(useBookFilter());
  const { search, badges } = chosen;
  const shelves = useRecordMap('shelves');
  const series = useRecordMap('series');
  const shelfId = shelves.get(chosen.shelfId ?? '')?.id ?? null;
  const seriesId = series.get(chosen.seriesId ?? '')?.id ?? null;
  const order = useAfterPaint(useBookView((view) => view.order));
  const sorted = useMemo(() => sortBooks(all, order), [all, order]);
  usePreparedSearch(all);
  return useMemo(() => {
    const filter = { search, badges, shelfId, seriesId };
    const found = filterBooks(sorted, filter, series);
    return {
      ...found,
      filter,
      order,
      books: seriesId ? sortBooks(found.books, 'series') : found.books,
    };
  }, [sorted, order, search, badges, shelfId, seriesId, series]);
}
