import { listPreorders, perRecord, type PreorderEntry } from '@bookbox/rules';
import type { Edition, Preorder } from '@bookbox/schemas';
import { useMemo } from 'react';
import { useRecordMap, useRecords } from '../../api/records';

const entriesOf = perRecord((preorders: readonly Preorder[]) =>
  perRecord((editions: ReadonlyMap<string, Edition>) => listPreorders(preorders, editions)),
);

/** Preorders and wishes, each with its edition. */
export function usePreorders(): readonly PreorderEntry[] {
  return entriesOf(useRecords('preorders'))(useRecordMap('editions'));
}

/** The editions of which the library holds a copy. */
export function useOwnedEditions(): ReadonlySet<string> {
  const copies = useRecords('copies');
  return useMemo(() => new Set(copies.map(({ editionId }) => editionId)), [copies]);
}
