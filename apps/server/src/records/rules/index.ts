import type { OwnKind } from '@bookbox/schemas';
import { shelfRules } from './shelves';
import type { KindRules } from './types';

/** What the server asks of each kind beyond its schema. */
// prettier-ignore
export const kindRules: { [K in OwnKind]?: KindRules<K> } = {
  reviews: { membersOnly: true },
  shelves: shelfRules,
};
