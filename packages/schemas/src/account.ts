import { z } from 'zod';
import {
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  offsetsSchema,
  rateSchema,
  REMINDER_OFFSETS,
  wholeNumberSchema,
} from './primitives';

/** What the server says of the signed-in user. No edit can change it. */
export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: z.enum(['collector', 'maintainer']),
  isMember: z.boolean(),
  memberUntil: dateSchema.nullable(),
  createdAt: instantSchema,
});
export type Account = z.output<typeof accountSchema>;

/** Each user has one settings record. */
export const SETTINGS_ID = 'me';

export const settingsSchema = z.object({
  /** The home currency. Null until the first price is saved, whose currency it then takes. */
  currency: currencySchema.nullable().default(null),
  /** The rate given at each change of home currency: one `from` is `rate` of `to`. */
  homeRates: z
    .array(z.object({ from: currencySchema, to: currencySchema, rate: rateSchema }))
    .max(100)
    .default([]),
  defaultOffsets: offsetsSchema.default([...REMINDER_OFFSETS]),
  reminderHour: wholeNumberSchema(0, 23).default(9),
});
