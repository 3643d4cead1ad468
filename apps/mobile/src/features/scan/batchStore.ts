import {
  type BatchEntry,
  batchChanges,
  type FoundBook,
  MAX_BATCH_BOOKS,
  reviewBatch,
  type ScanBatch,
  type ScannedBook,
} from '@bookbox/rules';
import { t } from 'i18next';
import { useMemo } from 'react';
import { errorMessage } from '../../api/http';
import { newId, readRecordMap, saveChanges } from '../../api/records';
import { createDeviceStore } from '../../state/deviceStore';
import { showToast } from '../../state/toasts';
import { newStamp } from '../library/libraryRecords';
import { useDuplicateIndex } from '../library/useBooks';

/** On disk from the first book, so that a call or a flat battery loses no scan. */
export const useScanBatch = createDeviceStore<ScanBatch>('scanBatch', { books: [], all: {} });

export async function editBatch(edit: (batch: ScanBatch) => Partial<ScanBatch>): Promise<boolean> {
  try {
    await useScanBatch.setState(edit);
    return true;
  } catch (error) {
    showToast({ tone: 'error', text: t('session:notSaved', { reason: errorMessage(error) }) });
    return false;
  }
}

export function useBatchEntries(): BatchEntry[] {
  const batch = useScanBatch();
  const library = useDuplicateIndex();
  return useMemo(() => reviewBatch(batch, library), [batch, library]);
}

export async function addToBatch(book: Omit<ScannedBook, 'id'>): Promise<boolean> {
  if (useScanBatch.getState().books.length >= MAX_BATCH_BOOKS) {
    showToast({ tone: 'error', text: t('scan:batch.full', { count: MAX_BATCH_BOOKS }) });
    return false;
  }
  const id = newId();
  return editBatch(({ books }) => ({ books: [{ ...book, id }, ...books] }));
}

export function editScanned(id: string, fields: Partial<ScannedBook>): Promise<boolean> {
  return editBatch(({ books }) => ({
    books: books.map((book) => (book.id === id ? { ...book, ...fields } : book)),
  }));
}

export function noteLookUps(found: ReadonlyMap<string, FoundBook | null>): Promise<boolean> {
  return editBatch(({ books }) => ({
    books: books.map((book) =>
      found.has(book.isbn) ? { ...book, found: found.get(book.isbn) } : book,
    ),
  }));
}

/** The choices for all end with the batch, or the next one would inherit them unseen. */
function dropBooks(dropped: readonly ScannedBook[]): Promise<boolean> {
  const ids = new Set(dropped.map(({ id }) => id));
  return editBatch(({ books, all }) => {
    const left = books.filter(({ id }) => !ids.has(id));
    return { books: left, all: left.length > 0 ? all : {} };
  });
}

export async function removeFromBatch(
  removed: readonly ScannedBook[],
  text: string,
): Promise<void> {
  const before = useScanBatch.getState();
  const place = Math.max(
    0,
    before.books.findIndex(({ id }) => id === removed[0]?.id),
  );
  const undo = (): Promise<boolean> =>
    editBatch(({ books, all }) => ({
      books: [...books.slice(0, place), ...removed, ...books.slice(place)],
      all: { ...before.all, ...all },
    }));
  if (await dropBooks(removed)) showToast({ text, undo });
}

export function saveEntries(entries: readonly BatchEntry[]): Promise<boolean> {
  return saveChanges(batchChanges(entries, readRecordMap('shelves'), newStamp()));
}

/** If the app dies between the two writes, the books come back as already owned, not as doubles. */
export async function saveBatch(entries: readonly BatchEntry[]): Promise<boolean> {
  const count = entries.filter(({ isSaved }) => isSaved).length;
  if (count > 0) {
    if (!(await saveEntries(entries))) return false;
    showToast({ text: t('scan:batch.saved', { count }) });
  }
  return dropBooks(entries.map(({ scanned }) => scanned));
}
