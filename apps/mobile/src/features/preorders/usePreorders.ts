import { listPreorders, type PreorderEntry } from '@bookbox/rules';
import { useMemo } from 'react';
import { useRecordMap, useRecords } from '../../api/records';

/** Preorders and wishes, each with its edition. */
export function usePreorders(): readonly PreorderEntry[] {
  const preorders = useRecords('preorders');
  const editions = useRecordMap('editions');
  return useMemo(() => listPreorders(preorders, editions), [preorders, editions]);
}

/** The editions of which the library holds a copy. */
export function useOwnedEditions(): ReadonlySet<string> {
  const copies = useRecords('copies');
  return useMemo(() => new Set(copies.map(({ editionId }) => editionId)), [copies]);
}
