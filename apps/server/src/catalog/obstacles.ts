import { findNamesake, isKnownZone, readIsbn, rebasePlanEdit } from '@bookbox/rules';
import type { PlanTerms, ProposedChange, SharedKind } from '@bookbox/schemas';
import type { RecordStore } from '../records/store';

const GONE = 'What this changes is no longer in the catalog.';
const NO_SUCH_BOX = 'That box is not in the catalog.';
const OVERTAKEN =
  'Another edit has changed the same rules since this one was made. Make it again from the present policy.';

/** `Intl` lets through names such as "BST", which it takes for Bangladesh and the rules do not know. */
function unknownZone(terms: PlanTerms | undefined): string | null {
  const zone = terms?.policy.timeZone;
  return zone && !isKnownZone(zone) ? `${zone} is not a time zone such as Europe/London.` : null;
}

/** Why the change cannot go into the catalog as it now stands, or null when it can. */
export function obstacleTo(store: RecordStore, change: ProposedChange): string | null {
  const lacks = (kind: SharedKind, id?: string | null): boolean =>
    !!id && !store.get(null, kind, id);

  switch (change.type) {
    case 'box': {
      const twin = findNamesake(store.list(null, 'boxes'), change.box.name, change.corrects);
      if (twin) return `${twin.name} is already in the catalog.`;
      return lacks('boxes', change.corrects) ? GONE : unknownZone(change.terms);
    }
    case 'policy': {
      const plan = store.get(null, 'plans', change.planId);
      if (!plan) return GONE;
      return rebasePlanEdit(change, plan) ? unknownZone(change.after) : OVERTAKEN;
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
