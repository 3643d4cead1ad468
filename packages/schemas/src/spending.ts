import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  optionalTextSchema,
  pricedSchema,
  wholeNumberSchema,
} from './primitives';

export const PREORDER_STATUSES = [
  'wishlist',
  'ordered',
  'shipped',
  'received',
  'cancelled',
] as const;

export const preorderSchema = z.object({
  editionId: idSchema,
  store: optionalTextSchema().default(''),
  ...pricedSchema.shape,
  status: z.enum(PREORDER_STATUSES),
  orderedAt: dateSchema.nullable().default(null),
  expectedAt: dateSchema.nullable().default(null),
});

export const MEASURES = ['cost', 'skips', 'resale', 'design', 'reading'] as const;
export type Measure = (typeof MEASURES)[number];

export const reviewSchema = z.object({
  subscriptionId: idSchema,
  measures: z.array(z.enum(MEASURES)).min(1, 'Pick 1 to 3 measures').max(3, 'Pick 1 to 3 measures'),
  scores: z.partialRecord(z.enum(MEASURES), wholeNumberSchema(1, 5)).default({}),
});
