import { listPreorders, perRecord, type PreorderEntry } from '@bookbox/rules';
import type { Copy, Edition, Preorder } from '@bookbox/schemas';
import { useRecordMap, useRecords } from '../../api/records';

const entriesOf = perRecord((preorders: readonly Preorder[]) =>
  perRecord((editions: ReadonlyMap<string, Edition>) => listPreorders(preorders, editions)),
);
const editionsOf = perRecord(
  (copies: readonly Copy[]) => new Set(copies.map(({ editionId }) => editionId)),
);

/** Preorders and wishes, each with its edition. */
export function usePreorders(): readonly PreorderEntry[] {
  return entriesOf(useRecords('preorders'))(useRecordMap('editions'));
}

/** The editions of which the library holds a copy. */
export function useOwnedEditions(): ReadonlySet<string> {
  return editionsOf(useRecords('copies'));
}
