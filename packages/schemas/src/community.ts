import { z } from 'zod';
import { dateSchema, idSchema, textSchema, wholeNumberSchema } from './primitives';

export const watchSchema = z.object({ saleEventId: idSchema });

export const waitlistSchema = z
  .object({
    boxId: idSchema.nullable().default(null),
    name: textSchema(),
    position: wholeNumberSchema(1, 10_000_000).nullable().default(null),
    joinedAt: dateSchema,
    admittedAt: dateSchema.nullable().default(null),
    /** Whether the finished wait may count towards the box's median. */
    shared: z.boolean().default(false),
  })
  .refine(({ joinedAt, admittedAt }) => !admittedAt || admittedAt >= joinedAt, {
    path: ['admittedAt'],
    message: 'Pick a day on or after the day you joined',
  });
