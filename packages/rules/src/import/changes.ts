import type { Change, Copy, ImportSource } from '@bookbox/schemas';
import { hasBadge } from '../library/badges';
import { type LibraryRecords, removeCopyChanges, type Stamp } from '../library/copyChanges';
import { NamedRecords } from '../library/names';
import type { ImportedBook } from './rows';

export interface ImportBatch {
  batchId: string;
  source: ImportSource;
}

export interface PastImport extends ImportBatch {
  importedAt: string | null;
  count: number;
}

/** The changes that add these books. Shelves and series are reused by name. */
export function importChanges(
  books: readonly ImportedBook[],
  batch: ImportBatch,
  records: Pick<LibraryRecords, 'shelves' | 'series'>,
  { newId, now }: Stamp,
): Change[] {
  const made = { importBatchId: batch.batchId };
  const shelves = new NamedRecords('shelves', records.shelves, newId, made);
  const series = new NamedRecords('series', records.series, newId, made);

  const changes = books.flatMap((book): Change[] => {
    const { isbn, title, author, seriesIndex, read, owned, status } = book;
    const editionId = newId();
    const seriesId = book.series ? series.idOf(book.series) : null;
    const shelfIds = [...new Set(book.shelves.map((name) => shelves.idOf(name)))];
    const imported = { ...batch, status };
    return [
      {
        op: 'put',
        kind: 'editions',
        id: editionId,
        fields: { isbn, title, author, seriesId, seriesIndex },
      },
      {
        op: 'put',
        kind: 'copies',
        id: newId(),
        fields: { editionId, read, owned, shelfIds, imported, addedAt: now },
      },
    ];
  });
  return [...shelves.changes, ...series.changes, ...changes];
}

/** The imports that still have books in the library, newest first. */
export function pastImports(copies: readonly Copy[]): PastImport[] {
  const imports = new Map<string, PastImport>();
  for (const { imported, addedAt } of copies) {
    if (!imported) continue;
    const { batchId, source } = imported;
    const count = (imports.get(batchId)?.count ?? 0) + 1;
    imports.set(batchId, { batchId, source, importedAt: addedAt, count });
  }
  return [...imports.values()].sort((a, b) =>
    (a.importedAt ?? '') < (b.importedAt ?? '') ? 1 : -1,
  );
}

/**
 * Removes an import's books, and the shelves and series that it made and nothing else uses.
 * A copy that has since been given a badge or a photo is the user's own work, and stays.
 */
export function undoImport(
  batchId: string,
  records: LibraryRecords,
): { changes: Change[]; removed: number; kept: number } {
  const photographed = new Set(records.photos.map(({ copyId }) => copyId));
  const batch = records.copies.filter(({ imported }) => imported?.batchId === batchId);
  const isKept = (copy: Copy) => hasBadge(copy) || photographed.has(copy.id);
  const kept = batch.filter(isKept);
  const removedIds = batch.filter((copy) => !isKept(copy)).map(({ id }) => id);
  const changes = removeCopyChanges(removedIds, records);

  const gone = new Set(changes.map(({ id }) => id));
  const used = new Set([
    ...records.copies.flatMap(({ id, shelfIds }) => (gone.has(id) ? [] : shelfIds)),
    ...records.editions.map(({ id, seriesId }) => (gone.has(id) ? null : seriesId)),
  ]);
  for (const kind of ['shelves', 'series'] as const) {
    for (const { id, importBatchId } of records[kind]) {
      if (importBatchId === batchId && !used.has(id)) changes.push({ op: 'delete', kind, id });
    }
  }
  for (const { id } of kept)
    changes.push({ op: 'put', kind: 'copies', id, fields: { imported: null, owned: true } });
  return { changes, removed: removedIds.length, kept: kept.length };
}
