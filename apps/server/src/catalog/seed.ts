import type { SharedKind } from '@bookbox/schemas';
import type { RecordStore } from '../records/store';
import { STARTER_BOXES } from './starterBoxes';

export const UNNAMED_PLAN = { name: 'Subscription' };

/** Adds only ids that the catalog has never held, so a maintainer's edit is never undone. */
export function seedCatalog(store: RecordStore): void {
  const add = (kind: SharedKind, id: string, fields: object): void => {
    if (!store.find(null, kind, id)) store.putShared(kind, id, fields);
  };
  store.transaction(() => {
    for (const { id: boxId, plans = { standard: UNNAMED_PLAN }, ...box } of STARTER_BOXES) {
      add('boxes', boxId, box);
      for (const [key, plan] of Object.entries(plans)) {
        add('plans', `${boxId}-${key}`, { ...plan, boxId });
      }
    }
  });
}
