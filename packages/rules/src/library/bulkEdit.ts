import type { Change, Copy, Fields } from '@bookbox/schemas';
import { type BadgeKind, hasBadge } from './badges';
import { countIds } from './books';

/** What is chosen for many copies at once. Whatever is absent stays as each copy has it. */
export interface BulkEdit {
  badges?: Partial<Record<BadgeKind, boolean>>;
  /** By shelf id: onto it, or off it. */
  shelves?: Record<string, boolean>;
  fields?: Partial<Pick<Copy, 'signedKind' | 'edgeKind' | 'read' | 'owned' | 'display'>>;
}

/** The copy as the edit leaves it. A badge that it has already keeps its own kind or number. */
export function applyBulkEdit(copy: Copy, { badges = {}, shelves = {}, fields }: BulkEdit): Copy {
  const next = { ...copy, ...fields };
  next.signed = badges.signed ?? copy.signed;
  next.sprayedEdges = badges.sprayedEdges ?? copy.sprayedEdges;
  if (badges.numbered !== undefined) next.numbered = badges.numbered ? (copy.numbered ?? '') : null;
  if (!next.signed) next.signedKind = null;
  if (!next.sprayedEdges) next.edgeKind = null;
  next.owned ||= hasBadge(next);
  const added = Object.keys(shelves).filter((id) => shelves[id] && !copy.shelfIds.includes(id));
  const isMoved = added.length > 0 || copy.shelfIds.some((id) => shelves[id] === false);
  if (isMoved) next.shelfIds = [...copy.shelfIds.filter((id) => shelves[id] !== false), ...added];
  return next;
}

/** The changes that make the edit, and those that undo it. */
export function bulkEditChanges(
  copies: readonly Copy[],
  edit: BulkEdit,
): { changes: Change[]; undo: Change[] } {
  const changes: Change[] = [];
  const undo: Change[] = [];
  for (const copy of copies) {
    const next = applyBulkEdit(copy, edit);
    const names = (Object.keys(next) as (keyof Fields<'copies'>)[]).filter(
      (name) => next[name] !== copy[name],
    );
    if (names.length === 0) continue;
    const put = (from: Copy): Change => ({
      op: 'put',
      kind: 'copies',
      id: copy.id,
      fields: Object.fromEntries(names.map((name) => [name, from[name]])),
    });
    changes.push(put(next));
    undo.push(put(copy));
  }
  return { changes, undo };
}

/** Whether all, none or only some of the copies pass the test. */
export function shareOf(
  copies: readonly Copy[],
  test: (copy: Copy) => boolean,
): { on: boolean | 'mixed'; count: number } {
  const count = copies.filter(test).length;
  return { on: count > 0 && (count === copies.length || 'mixed'), count };
}

/** The shelves that all of the copies are on, and those that only some are. */
export function sharedShelves(copies: readonly Copy[]): { all: string[]; some: string[] } {
  const counts = countIds(copies.map(({ shelfIds }) => shelfIds));
  const ids = [...counts.keys()];
  return {
    all: ids.filter((id) => counts.get(id) === copies.length),
    some: ids.filter((id) => counts.get(id) !== copies.length),
  };
}
