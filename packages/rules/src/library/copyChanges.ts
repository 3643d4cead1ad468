import type {
  Change,
  Copy,
  Edition,
  Fields,
  Photo,
  Preorder,
  Series,
  Shelf,
} from '@bookbox/schemas';

export interface LibraryRecords {
  copies: readonly Copy[];
  editions: readonly Edition[];
  shelves: readonly Shelf[];
  series: readonly Series[];
  photos: readonly Photo[];
  preorders: readonly Preorder[];
}

/** What new records need from outside. `now` is an instant in UTC. */
export interface Stamp {
  newId: () => string;
  now: string;
}

export interface NewCopy {
  /** A new edition's fields, or the id of one that exists, such as a preorder's. */
  edition: string | (Partial<Fields<'editions'>> & { title: string });
  copy?: Partial<Omit<Fields<'copies'>, 'editionId'>>;
}

export function newCopyChanges(
  { edition, copy }: NewCopy,
  { newId, now }: Stamp,
): { copyId: string; changes: Change[] } {
  const changes: Change[] = [];
  const editionId = typeof edition === 'string' ? edition : newId();
  if (typeof edition !== 'string')
    changes.push({ op: 'put', kind: 'editions', id: editionId, fields: edition });

  const copyId = newId();
  const acquiredVia = typeof edition !== 'string' && edition.boxName ? 'box' : 'other';
  changes.push({
    op: 'put',
    kind: 'copies',
    id: copyId,
    fields: { acquiredVia, addedAt: now, ...copy, editionId },
  });
  return { copyId, changes };
}

/** Removes copies with their photos, and each edition that no other copy or preorder uses. */
export function removeCopyChanges(
  copyIds: readonly string[],
  records: Pick<LibraryRecords, 'copies' | 'photos' | 'preorders'>,
): Change[] {
  const ids = new Set(copyIds);
  const removed = records.copies.filter(({ id }) => ids.has(id));
  const users = [...records.copies.filter(({ id }) => !ids.has(id)), ...records.preorders];
  const used = new Set(users.map(({ editionId }) => editionId));
  const editionIds = new Set(
    removed.map(({ editionId }) => editionId).filter((id) => !used.has(id)),
  );
  return [
    ...records.photos
      .filter(({ copyId }) => ids.has(copyId))
      .map(({ id }): Change => ({ op: 'delete', kind: 'photos', id })),
    ...removed.map(({ id }): Change => ({ op: 'delete', kind: 'copies', id })),
    ...[...editionIds].map((id): Change => ({ op: 'delete', kind: 'editions', id })),
  ];
}
