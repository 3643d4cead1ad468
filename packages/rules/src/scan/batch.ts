import { badgesSchema, type Change, copySchema, editionSchema } from '@bookbox/schemas';
import { z } from 'zod';
import {
  type Book,
  changedFields,
  type DuplicateIndex,
  type DuplicateMatch,
  duplicateVerdict,
  findDuplicates,
  newCopyChanges,
  NO_BADGES,
  readIsbn,
  type Stamp,
} from '../library';
import type { FoundBook } from './lookUps';

export const MAX_BATCH_BOOKS = 500;

export const typedScanSchema = z.object({
  isbn: z.string().transform((text, context) => {
    const { isbn, message } = readIsbn(text);
    if (isbn === null) context.addIssue({ code: 'custom', message });
    return isbn ?? z.NEVER;
  }),
});

/** What can be set for a scanned book. All but the title and author can be set for a whole batch. */
export const scanDetailsSchema = z.object({
  ...editionSchema.pick({ title: true, author: true }).shape,
  box: editionSchema.pick({ boxId: true, boxName: true }),
  shelfIds: copySchema.shape.shelfIds,
  ...badgesSchema.shape,
});
export type ScanDetails = z.output<typeof scanDetailsSchema>;

export const NO_SCAN_DETAILS: ScanDetails = {
  title: '',
  author: '',
  box: { boxId: null, boxName: '' },
  shelfIds: [],
  ...NO_BADGES,
};

export interface ScannedBook {
  id: string;
  isbn: string;
  /** Null when the catalog lacks it, and absent until the catalog has answered. */
  found?: FoundBook | null;
  /** Set for this book alone, so a later choice for all does not undo it. */
  own?: Partial<ScanDetails>;
  /** Saved even though the user already owns one. */
  isExtra?: boolean;
}

export interface ScanBatch {
  /** Newest first. */
  books: ScannedBook[];
  all: Partial<ScanDetails>;
}

export interface BatchEntry {
  scanned: ScannedBook;
  details: ScanDetails;
  matches: DuplicateMatch[];
  /** An imported row with this ISBN, which is marked as owned instead of being listed twice. */
  claims?: Book;
  isOwned: boolean;
  isSaved: boolean;
}

function detailsOf(scanned: ScannedBook, all: ScanBatch['all'], known?: FoundBook): ScanDetails {
  const details = { ...NO_SCAN_DETAILS };
  if (known) {
    const { title, author, boxId, boxName } = known;
    Object.assign(details, { title, author, box: { boxId, boxName } });
  }
  Object.assign(details, all, scanned.own);
  if (!details.signed) details.signedKind = null;
  if (!details.sprayedEdges) details.edgeKind = null;
  return details;
}

/** What saving would do with each book. The library is asked before the catalog. */
export function reviewBatch({ books, all }: ScanBatch, library: DuplicateIndex): BatchEntry[] {
  const claimed = new Set<Book>();
  return books.map((scanned) => {
    const { isbn, found, isExtra = false } = scanned;
    const listed = library.byIsbn.get(isbn) ?? [];
    const edition = listed.find((book) => book.edition.title)?.edition;
    // An imported row knows no box, which the catalog may.
    const known =
      edition && found && !edition.boxName
        ? { ...found, title: edition.title, author: edition.author }
        : (edition ?? found ?? undefined);
    const details = detailsOf(scanned, all, known);
    const { title, author, box } = details;
    const matches = findDuplicates(library, { isbn, title, author, ...box });
    const isOwned = duplicateVerdict(matches)?.kind === 'owned';
    const isSaved = isExtra || !isOwned;
    const claims = listed.find((book) => isSaved && !book.copy.owned && !claimed.has(book));
    if (claims) claimed.add(claims);
    return { scanned, details, matches, claims, isOwned, isSaved };
  });
}

/** Saves the entries in the order they were scanned. `shelves` are those that still exist. */
export function batchChanges(
  entries: readonly BatchEntry[],
  shelves: ReadonlyMap<string, unknown>,
  stamp: Stamp,
): Change[] {
  const saved = entries.filter(({ isSaved }) => isSaved).reverse();
  return saved.flatMap(({ scanned: { isbn }, details, claims, matches }, place): Change[] => {
    const { title, author, box, shelfIds: chosen, ...badges } = details;
    const kept = claims?.copy.shelfIds ?? [];
    const shelfIds = [...new Set([...kept, ...chosen])].filter((id) => shelves.has(id));
    if (claims) {
      const edits = changedFields({ title, author, ...box }, claims.edition);
      const acquiredVia = box.boxName ? 'box' : claims.copy.acquiredVia;
      const fields = { ...changedFields(badges, NO_BADGES), shelfIds, acquiredVia, owned: true };
      const changes: Change[] = [{ op: 'put', kind: 'copies', id: claims.copy.id, fields }];
      if (Object.keys(edits).length === 0) return changes;
      return [{ op: 'put', kind: 'editions', id: claims.edition.id, fields: edits }, ...changes];
    }
    const { seriesId = null, seriesIndex = null } = matches[0]?.edition ?? {};
    const edition = { isbn, title, author, seriesId, seriesIndex, ...box };
    // A millisecond apart, so that sorting by date added keeps the order of the real shelf.
    const now = new Date(Date.parse(stamp.now) + place).toISOString();
    return newCopyChanges({ edition, copy: { ...badges, shelfIds } }, { ...stamp, now }).changes;
  });
}
