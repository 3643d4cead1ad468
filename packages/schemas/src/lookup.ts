import { z } from 'zod';
import { idSchema } from './primitives';

/** The reply of `GET /isbn/{isbn}`. */
export const isbnMatchSchema = z.object({
  isbn: z.string(),
  title: z.string(),
  author: z.string(),
  /** Such as "Illumicrate exclusive" or "First edition, Hardcover". May be empty. */
  edition: z.string(),
  boxId: idSchema.nullable(),
  source: z.enum(['own', 'catalog']),
});
export type IsbnMatch = z.output<typeof isbnMatchSchema>;
