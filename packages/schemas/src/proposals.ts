import { z } from 'zod';
import { boxSchema, planSchema, revealSchema, saleEventSchema } from './catalog';
import { isbn13Schema } from './library';
import {
  httpsUrlSchema,
  idSchema,
  instantSchema,
  optionalTextSchema,
  TEXT_LIMITS,
  textSchema,
} from './primitives';

export const boxDetailsSchema = boxSchema.pick({ name: true, siteUrl: true, waitlistOnly: true });

/** The part of a plan that a policy edit covers. */
export const planTermsSchema = planSchema.pick({
  cadence: true,
  billingDay: true,
  policy: true,
  note: true,
});
export type PlanTerms = z.output<typeof planTermsSchema>;

export const catalogEditionSchema = z.object({
  isbn: isbn13Schema,
  title: textSchema(TEXT_LIMITS.title),
  author: optionalTextSchema(TEXT_LIMITS.title).default(''),
  /** Such as "Illumicrate exclusive". */
  edition: optionalTextSchema().default(''),
  boxId: idSchema.nullable().default(null),
});
export type CatalogEdition = z.output<typeof catalogEditionSchema>;

/** The catalog record that this takes the place of. For maintainers only, as is a removal. */
const corrects = idSchema.optional();

const proposedChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('box'),
    corrects,
    box: boxDetailsSchema,
    /** Of a new box's first plan. */
    terms: planTermsSchema.optional(),
  }),
  z.object({
    type: z.literal('policy'),
    planId: idSchema,
    /** As the proposer saw it, which tells what they changed. */
    before: planTermsSchema,
    after: planTermsSchema,
  }),
  z.object({ type: z.literal('edition'), edition: catalogEditionSchema }),
  z.object({ type: z.literal('reveal'), corrects, reveal: revealSchema }),
  z.object({ type: z.literal('sale'), corrects, sale: saleEventSchema }),
  z.object({
    type: z.literal('removal'),
    corrects: idSchema,
    kind: z.enum(['reveals', 'saleEvents']),
    name: textSchema(TEXT_LIMITS.title),
  }),
]);
export type ProposedChange = z.output<typeof proposedChangeSchema>;

export const rejectionSchema = z.object({ reason: optionalTextSchema(500).default('') });

export const proposalSchema = z.object({
  change: proposedChangeSchema,
  /** A page that bears the proposal out. */
  source: httpsUrlSchema.nullable().default(null),
  /** The server sets this and the fields below it. */
  status: z.enum(['pending', 'approved', 'rejected']).default('pending'),
  /** Null until it reaches the server. */
  proposedAt: instantSchema.nullable().default(null),
  ...rejectionSchema.shape,
});
