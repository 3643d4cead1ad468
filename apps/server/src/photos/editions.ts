import { nameKey } from '@bookbox/rules';
import type { Edition, EditionQuery, Photo } from '@bookbox/schemas';
import type { RecordStore } from '../records/store';

/** An edition as all readers know it. A part that it lacks is empty. */
export interface EditionKey {
  box: string;
  isbn: string;
  title: string;
}

/** By name, since a private box's id is its owner's alone, and it may join the catalog later. */
function boxKey(store: RecordStore, { boxId, boxName }: EditionQuery): string {
  const listed = boxId ? store.get(null, 'boxes', boxId) : undefined;
  return nameKey(listed?.name ?? boxName) || (boxId ?? '');
}

export function editionKey(store: RecordStore, edition: EditionQuery): EditionKey {
  return { box: boxKey(store, edition), isbn: edition.isbn ?? '', title: nameKey(edition.title) };
}

export function editionOf(store: RecordStore, owner: string, photo: Photo): Edition | undefined {
  const copy = store.get(owner, 'copies', photo.copyId);
  return copy && store.get(owner, 'editions', copy.editionId);
}
