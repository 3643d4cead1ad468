import {
  type Book,
  type BookQuery,
  type DuplicateIndex,
  type DuplicateMatch,
  findDuplicates,
  indexDuplicates,
  joinBooks,
  perRecord,
} from '@bookbox/rules';
import type { Copy, Edition } from '@bookbox/schemas';
import { useMemo } from 'react';
import { readRecordMap, readRecords, useRecordMap, useRecords } from '../../api/records';
import { useAfterPaint } from '../../state/afterPaint';

// Shared by every screen, and rebuilt only when a copy or an edition changes.
const booksOf = perRecord((copies: readonly Copy[]) =>
  perRecord((editions: ReadonlyMap<string, Edition>) => joinBooks(copies, editions)),
);
const indexOf = perRecord(indexDuplicates);

export function useBooks(): readonly Book[] {
  return booksOf(useRecords('copies'))(useRecordMap('editions'));
}

export function readBooks(): readonly Book[] {
  return booksOf(readRecords('copies'))(readRecordMap('editions'));
}

export function useDuplicateIndex(): DuplicateIndex {
  return indexOf(useBooks());
}

/** The copies that this book would repeat, other than the one being edited, found a frame later. */
export function useDuplicates(query: BookQuery, exceptCopyId?: string): DuplicateMatch[] {
  const copies = useRecords('copies');
  const editions = useRecordMap('editions');
  const { isbn, title, author, boxId, boxName } = query;
  const wanted = useMemo(
    () => ({ copies, editions, query: { isbn, title, author, boxId, boxName } }),
    [copies, editions, isbn, title, author, boxId, boxName],
  );
  const asked = useAfterPaint<typeof wanted | null>(wanted, null);
  return useMemo(() => {
    if (!asked?.query.isbn && !asked?.query.title) return [];
    const matches = findDuplicates(indexOf(booksOf(asked.copies)(asked.editions)), asked.query);
    return matches.filter(({ copy }) => copy.id !== exceptCopyId);
  }, [asked, exceptCopyId]);
}
