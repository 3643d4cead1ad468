import type { z } from 'zod';
import { settingsSchema } from './account';
import { boxSchema, planSchema, revealSchema, saleEventSchema } from './catalog';
import { waitlistSchema, watchSchema } from './community';
import { copySchema, editionSchema, seriesSchema, shelfSchema } from './library';
import { photoSchema } from './photos';
import { proposalSchema } from './proposals';
import { preorderSchema, reviewSchema } from './spending';
import { cycleSchema, subscriptionSchema } from './subscriptions';

/** Records that belong to one user, who edits them through the queue. */
export const ownSchemas = {
  settings: settingsSchema,
  subscriptions: subscriptionSchema,
  cycles: cycleSchema,
  editions: editionSchema,
  copies: copySchema,
  shelves: shelfSchema,
  series: seriesSchema,
  photos: photoSchema,
  preorders: preorderSchema,
  reviews: reviewSchema,
  watches: watchSchema,
  waitlists: waitlistSchema,
  proposals: proposalSchema,
};

/** The approved catalog, which every device mirrors and only moderation changes. */
export const sharedSchemas = {
  boxes: boxSchema,
  plans: planSchema,
  reveals: revealSchema,
  saleEvents: saleEventSchema,
};

export const recordSchemas = { ...ownSchemas, ...sharedSchemas };

export type OwnKind = keyof typeof ownSchemas;
export type SharedKind = keyof typeof sharedSchemas;
export type RecordKind = OwnKind | SharedKind;

export type Fields<K extends RecordKind> = z.output<(typeof recordSchemas)[K]>;
export type Row<K extends RecordKind> = Fields<K> & { id: string };

export type Settings = Fields<'settings'>;
export type Subscription = Row<'subscriptions'>;
export type CycleRecord = Row<'cycles'>;
export type Edition = Row<'editions'>;
export type Copy = Row<'copies'>;
export type Shelf = Row<'shelves'>;
export type Series = Row<'series'>;
export type Photo = Row<'photos'>;
export type Preorder = Row<'preorders'>;
export type Review = Row<'reviews'>;
export type Watch = Row<'watches'>;
export type Waitlist = Row<'waitlists'>;
export type Proposal = Row<'proposals'>;
export type Box = Row<'boxes'>;
export type Plan = Row<'plans'>;
export type Reveal = Row<'reveals'>;
export type SaleEvent = Row<'saleEvents'>;

/** Creates the record, or sets these fields of it. */
export interface PutChange<K extends OwnKind> {
  op: 'put';
  kind: K;
  id: string;
  fields: Partial<Fields<K>>;
  /**
   * Applies the change only while the record has these values (a missing record has its defaults).
   * Such a change also yields to any unguarded one that reaches the server after it.
   */
  onlyIf?: Partial<Fields<K>>;
}

/** Removes the record for good: no later change brings the id back. */
export interface DeleteChange {
  op: 'delete';
  kind: OwnKind;
  id: string;
}

export type Change = { [K in OwnKind]: PutChange<K> }[OwnKind] | DeleteChange;
