import type { Edit } from '@bookbox/schemas';
import type { Entry } from './entries';
import { type Delta, LayeredTables } from './tables';

const USERS = ['copies', 'preorders'] as const;

/**
 * An edition is deleted with its last copy or preorder, but another device may just have added one.
 * A deleted id never returns, so these edits save such an edition again under a new id.
 */
export function keepUsedEditions(
  confirmed: Delta,
  { reset, deltas = [] }: Entry,
  unsent: Edit[],
  newId: () => string,
): Edit[] {
  const draft = new LayeredTables();
  draft.confirm(confirmed);
  const before = draft.show();
  if (reset) draft.forgetConfirmed();
  for (const delta of deltas) draft.confirm(delta);
  draft.enqueue(unsent);
  const after = draft.show();

  const newIds = new Map<string, string>();
  const edits: Edit[] = [];
  for (const kind of USERS) {
    for (const row of after[kind]?.values() ?? []) {
      const edition = before.editions?.get(String(row.editionId));
      if (!edition || after.editions?.has(edition.id)) continue;
      const { id: lostId, ...fields } = edition;
      const editionId = newIds.get(lostId) ?? newId();
      if (!newIds.has(lostId)) edits.push({ op: 'put', kind: 'editions', id: editionId, fields });
      newIds.set(lostId, editionId);
      edits.push({
        op: 'put',
        kind,
        id: row.id,
        fields: { editionId },
        onlyIf: { editionId: lostId },
      });
    }
  }
  return edits;
}
