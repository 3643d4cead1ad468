import type { Change, Copy, Edition, Preorder, PreorderStatus, Priced } from '@bookbox/schemas';
import { compareKeys } from '../library/names';

/** Wishes and cancelled orders cost nothing. */
export function isPaidFor(status: PreorderStatus): boolean {
  return status !== 'wishlist' && status !== 'cancelled';
}

export function isAwaited(status: PreorderStatus): boolean {
  return status === 'ordered' || status === 'shipped';
}

export function isFinished(status: PreorderStatus): boolean {
  return status === 'received' || status === 'cancelled';
}

export function priceOfPreorder({ price, currency, rate, rateCurrency }: Preorder): Priced | null {
  return price === null || currency === null ? null : { price, currency, rate, rateCurrency };
}

export interface PreorderEntry {
  preorder: Preorder;
  edition: Edition;
}

const STATUS_ORDER: Record<PreorderStatus, number> = {
  shipped: 0,
  ordered: 1,
  received: 2,
  cancelled: 3,
  wishlist: 4,
};

function inListOrder(first: PreorderEntry, second: PreorderEntry): number {
  const [a, b] = [first.preorder, second.preorder];
  const byDate = isFinished(a.status)
    ? compareKeys(b.orderedAt ?? '', a.orderedAt ?? '')
    : compareKeys(a.expectedAt ?? '9', b.expectedAt ?? '9');
  return (
    STATUS_ORDER[a.status] - STATUS_ORDER[b.status] ||
    byDate ||
    compareKeys(first.edition.title, second.edition.title)
  );
}

/** What is on its way comes first, soonest first; finished orders follow, newest first. */
export function listPreorders(
  preorders: readonly Preorder[],
  editions: ReadonlyMap<string, Edition>,
): PreorderEntry[] {
  return preorders
    .flatMap((preorder) => {
      const edition = editions.get(preorder.editionId);
      return edition ? [{ preorder, edition }] : [];
    })
    .sort(inListOrder);
}

/** Removes the preorder, and its edition unless a copy or another preorder uses it. */
export function removePreorderChanges(
  { id, editionId }: Pick<Preorder, 'id' | 'editionId'>,
  records: { copies: readonly Copy[]; preorders: readonly Preorder[] },
): Change[] {
  const others = [...records.copies, ...records.preorders.filter((other) => other.id !== id)];
  const changes: Change[] = [{ op: 'delete', kind: 'preorders', id }];
  if (!others.some((other) => other.editionId === editionId)) {
    changes.push({ op: 'delete', kind: 'editions', id: editionId });
  }
  return changes;
}
