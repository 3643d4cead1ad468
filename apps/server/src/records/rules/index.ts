import type { OwnKind } from '@bookbox/schemas';
import { proposalRules } from '../../catalog/proposals';
import { waitlistRules } from '../../catalog/waits';
import { photographedCopyRules, photographedEditionRules, photoRules } from '../../photos/rules';
import { shelfRules } from './shelves';
import type { KindRules } from './types';

/** What the server asks of each kind beyond its schema. */
// prettier-ignore
export const kindRules: { [K in OwnKind]?: KindRules<K> } = {
  reviews: { membersOnly: true },
  proposals: proposalRules,
  shelves: shelfRules,
  photos: photoRules,
  copies: photographedCopyRules,
  editions: photographedEditionRules,
  waitlists: waitlistRules,
};
