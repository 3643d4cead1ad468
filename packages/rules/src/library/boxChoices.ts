import type { Box, Edition, Subscription } from '@bookbox/schemas';
import { nameKey } from './foldText';
import { sortByName } from './names';

/** The box that an edition came in. No box has a null id and an empty name. */
export type EditionBox = Pick<Edition, 'boxId' | 'boxName'>;

/** The user's own boxes first, then those already in the library, then the catalog's. */
export function boxChoices(
  subscriptions: readonly Subscription[],
  editions: readonly Edition[],
  catalog: readonly Box[],
): EditionBox[] {
  const catalogNames = new Map(catalog.map(({ id, name }) => [id, name]));
  const used = new Map(editions.map(({ boxName, boxId }) => [boxName, boxId]));
  const all: EditionBox[] = [
    ...sortByName(subscriptions).map(({ id, boxId, name }) => ({
      boxId: boxId ?? id,
      boxName: catalogNames.get(boxId ?? '') ?? name,
    })),
    ...[...used].map(([boxName, boxId]) => ({ boxId, boxName })),
    ...sortByName(catalog).map(({ id, name }) => ({ boxId: id, boxName: name })),
  ];
  const choices = new Map<string, EditionBox>();
  for (const box of all) {
    const key = nameKey(box.boxName);
    if (key && !choices.has(key)) choices.set(key, box);
  }
  return [...choices.values()];
}
