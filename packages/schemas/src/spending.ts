import { z } from 'zod';
import {
  dateSchema,
  exchangeShape,
  idSchema,
  optionalTextSchema,
  priceSchema,
  wholeNumberSchema,
} from './primitives';

export const PREORDER_STATUSES = [
  'wishlist',
  'ordered',
  'shipped',
  'received',
  'cancelled',
] as const;
export type PreorderStatus = (typeof PREORDER_STATUSES)[number];

export const preorderSchema = z.object({
  editionId: idSchema,
  store: optionalTextSchema().default(''),
  ...exchangeShape,
  /** Both null for a wish whose price is not known yet. */
  price: priceSchema.nullable().default(null),
  currency: exchangeShape.currency.nullable().default(null),
  status: z.enum(PREORDER_STATUSES),
  orderedAt: dateSchema.nullable().default(null),
  expectedAt: dateSchema.nullable().default(null),
});

export const MEASURES = ['cost', 'skips', 'resale', 'design', 'reading'] as const;
export type Measure = (typeof MEASURES)[number];

export const TOP_SCORE = 5;

export const reviewSchema = z.object({
  subscriptionId: idSchema,
  measures: z
    .array(z.enum(MEASURES))
    .min(1, 'Pick 1 to 3 measures')
    .max(3, 'Pick 1 to 3 measures')
    .refine((measures) => new Set(measures).size === measures.length, 'List each measure once'),
  scores: z.partialRecord(z.enum(MEASURES), wholeNumberSchema(1, TOP_SCORE)).default({}),
});
