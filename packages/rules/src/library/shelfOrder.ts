import type { Change, Copy } from '@bookbox/schemas';
import { type Book, perRecord } from './books';
import { compareKeys } from './names';

const LOWEST = ' '.charCodeAt(0);
const PAST_HIGHEST = '~'.charCodeAt(0) + 1;

/**
 * A copy that was never moved stands by when it was added, so no first move has to number the rest.
 * The id parts two copies that two devices moved into one gap.
 */
const placeOf = perRecord(
  ({ shelfOrder, addedAt, id }: Copy) => `${shelfOrder ?? addedAt ?? '0'} ${id}`,
);

/** A short text that sorts between the two, whatever is appended to it. */
function textBetween(low: string, high: string | undefined): string {
  let text = '';
  let ceiling = high;
  for (let at = 0; ; at++) {
    const from = low.charCodeAt(at) || LOWEST;
    const to = ceiling?.charCodeAt(at) || PAST_HIGHEST;
    if (to - from > 1) return text + String.fromCharCode((from + to) >> 1);
    text += String.fromCharCode(from);
    if (from < to) ceiling = undefined;
  }
}

/** The owned copies on one shelf, or all of them, from left to right. */
export function shelfRow(books: readonly Book[], shelfId?: string): Book[] {
  return books
    .filter(({ copy }) => copy.owned && (!shelfId || copy.shelfIds.includes(shelfId)))
    .map((book) => ({ book, place: placeOf(book.copy) }))
    .sort((a, b) => compareKeys(a.place, b.place))
    .map(({ book }) => book);
}

/** The one edit that leaves a copy at index `to` of its row, or none if it would not move. */
export function moveOnShelf(
  row: readonly Book[],
  copyId: string,
  to: number,
  now: number,
): Change[] {
  const others = row.filter(({ copy }) => copy.id !== copyId);
  if (others.length === row.length || !row[to] || row[to].copy.id === copyId) return [];
  const [left, right] = [others[to - 1], others[to]];
  const low = left ? placeOf(left.copy) : '';
  // The last place is still before any copy that is added later.
  const today = new Date(now).toISOString();
  const high = right ? placeOf(right.copy) : low < today ? today : undefined;
  const fields = { shelfOrder: textBetween(low, high) };
  return [{ op: 'put', kind: 'copies', id: copyId, fields }];
}
