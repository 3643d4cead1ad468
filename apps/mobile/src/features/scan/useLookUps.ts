import { awaitsLookUp, foundBook, type FoundBook, lookUpChanges } from '@bookbox/rules';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { lookUpIsbn } from '../../api/isbn';
import { readRecordMap, readRecords, saveChanges, useRecords } from '../../api/records';
import { useConnection } from '../../api/sync';
import { noteLookUps, useScanBatch } from './batchStore';

const RETRY_MS = 5 * 60_000;

async function lookUpAll(isbns: string[], signal: AbortSignal): Promise<null> {
  const found = new Map<string, FoundBook | null>();
  try {
    for (const isbn of isbns) {
      const match = await lookUpIsbn(isbn);
      // A newer run, or a sign-out, has taken over.
      if (signal.aborted) break;
      found.set(isbn, match && foundBook(match, readRecordMap('boxes')));
    }
  } finally {
    if (found.size > 0 && !signal.aborted) {
      const changes = lookUpChanges(readRecords('editions'), found);
      await Promise.all([noteLookUps(found), changes.length > 0 && saveChanges(changes)]);
    }
  }
  return null;
}

/** Finds the titles of scanned books, in the batch and in the library, whenever it can. */
export function useLookUps(): void {
  const editions = useRecords('editions');
  const books = useScanBatch((batch) => batch.books);
  const { offline } = useConnection();
  const isbns = useMemo(() => {
    const waiting = [
      ...books.filter(({ found }) => found === undefined),
      ...editions.filter(awaitsLookUp),
    ];
    return waiting.map(({ isbn }) => isbn);
  }, [books, editions]);

  useQuery({
    queryKey: ['lookUps', isbns],
    queryFn: ({ signal }) => lookUpAll(isbns, signal),
    enabled: isbns.length > 0 && !offline,
    refetchInterval: RETRY_MS,
    gcTime: 0,
    meta: { unsaved: true },
  });
}
