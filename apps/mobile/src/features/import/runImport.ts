import { type ImportBatch, importChanges, type ImportedBook } from '@bookbox/rules';
import { saveChanges } from '../../api/records';
import { newStamp, readLibrary } from '../library/libraryRecords';

/** Enough steps to show progress, and few enough that redrawing does not slow the import. */
const MOST_STEPS = 10;
const FEWEST_BOOKS_A_STEP = 1000;

/** Saves whole books a step at a time. False if a step failed; the earlier ones stay saved. */
export async function runImport(
  books: readonly ImportedBook[],
  batch: ImportBatch,
  onProgress: (share: number) => void,
): Promise<boolean> {
  const stamp = newStamp();
  const step = Math.max(Math.ceil(books.length / MOST_STEPS), FEWEST_BOOKS_A_STEP);
  for (let from = 0; from < books.length; from += step) {
    onProgress(from / books.length);
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    const changes = importChanges(books.slice(from, from + step), batch, readLibrary(), stamp);
    if (!(await saveChanges(changes))) return false;
  }
  return true;
}
