import { z } from 'zod';
import { idSchema, optionalTextSchema } from './primitives';

/** In the order they are photographed. */
export const FACES = [
  'jacket_front',
  'jacket_spine',
  'jacket_back',
  'bare_front',
  'bare_spine',
  'fore_edge',
  'top_edge',
] as const;
export type Face = (typeof FACES)[number];

export const photoSchema = z.object({
  copyId: idSchema,
  face: z.enum(FACES),
  /** Null until the upload has finished. */
  storageKey: idSchema.nullable().default(null),
  /** Of the straightened image, in pixels. */
  width: z.int().positive(),
  height: z.int().positive(),
  shared: z.boolean().default(false),
  reviewStatus: z.enum(['private', 'pending', 'approved', 'rejected']).default('private'),
  creditName: optionalTextSchema(60).default(''),
});
