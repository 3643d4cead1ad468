import { findNamesake, readIsbn, rebasePlanEdit } from '@bookbox/rules';
import type { ProposedChange, SharedKind } from '@bookbox/schemas';
import type { RecordStore } from '../records/store';

const GONE = 'What this changes is no longer in the catalog.';
const NO_SUCH_BOX = 'That box is not in the catalog.';
const OVERTAKEN =
  'Another edit has changed the same rules since this one was made. Make it again from the present policy.';

/** Why the change cannot go into the catalog as it now stands, or null when it can. */
export function obstacleTo(store: RecordStore, change: ProposedChange): string | null {
  const lacks = (kind: SharedKind, id?: string | null): boolean =>
    !!id && !store.get(null, kind, id);

  switch (change.type) {
    case 'box': {
      const twin = findNamesake(store.list(null, 'boxes'), change.box.name, change.corrects);
      if (twin) return `${twin.name} is already in the catalog.`;
      return lacks('boxes', change.corrects) ? GONE : null;
    }
    case 'policy': {
      const plan = store.get(null, 'plans', change.planId);
      if (!plan) return GONE;
      return rebasePlanEdit(change, plan) ? null : OVERTAKEN;
    }
    case 'edition': {
      const reading = readIsbn(change.edition.isbn);
      if (reading.isbn === null) return reading.message;
      return lacks('boxes', change.edition.boxId) ? NO_SUCH_BOX : null;
    }
    case 'reveal':
      if (lacks('boxes', change.reveal.boxId)) return NO_SUCH_BOX;
      return lacks('reveals', change.corrects) ? GONE : null;
    case 'sale':
      return lacks('saleEvents', change.corrects) ? GONE : null;
    case 'removal':
      return null;
  }
}
