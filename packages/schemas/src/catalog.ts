import { z } from 'zod';
import { cadenceSchema, dayOfMonthSchema, policySchema } from './policy';
import {
  currencySchema,
  httpsUrlSchema,
  idSchema,
  instantSchema,
  monthSchema,
  optionalTextSchema,
  priceSchema,
  TEXT_LIMITS,
  textSchema,
  wholeNumberSchema,
} from './primitives';

export const boxSchema = z.object({
  name: textSchema(),
  siteUrl: httpsUrlSchema.nullable().default(null),
  waitlistOnly: z.boolean().default(false),
  medianWaitDays: z.int().nullable().default(null),
  /** How many shared waits the median comes from. */
  waitCount: z.int().default(0),
});

export const MAX_SOURCES = 10;

/** A null cadence or billing day is unknown, or differs by subscriber: the user is asked. */
export const planSchema = z.object({
  boxId: idSchema,
  name: textSchema(),
  cadence: cadenceSchema.nullable().default(null),
  billingDay: dayOfMonthSchema.nullable().default(null),
  /** The months of the year, 1 to 12, of a plan that always ships in the same ones. */
  fixedMonths: z.array(wholeNumberSchema(1, 12)).max(12).default([]),
  defaultPrice: priceSchema.nullable().default(null),
  currency: currencySchema.nullable().default(null),
  policy: policySchema.default({}),
  /** Oldest first. Each policy holds for the cycles that had closed by `until`. */
  pastPolicies: z.array(z.object({ until: instantSchema, policy: policySchema })).default([]),
  sources: z.array(httpsUrlSchema).max(MAX_SOURCES).default([]),
  note: optionalTextSchema(TEXT_LIMITS.note).default(''),
});

export const revealSchema = z.object({
  boxId: idSchema,
  /** The box's month, which is after the charge's where the policy has a `boxMonthOffset`. */
  month: monthSchema,
  kind: z.enum(['theme', 'book']),
  label: z.enum(['leak', 'confirmed']),
  title: textSchema(TEXT_LIMITS.title),
  author: optionalTextSchema().default(''),
  edges: optionalTextSchema().default(''),
  endpapers: optionalTextSchema().default(''),
  artists: z.array(textSchema()).max(20).default([]),
  spoiler: z.boolean().default(true),
});

export const saleEventSchema = z
  .object({
    name: textSchema(),
    kind: z.enum(['drop', 'warehouse_sale']),
    startsAt: instantSchema,
    endsAt: instantSchema.nullable().default(null),
    url: httpsUrlSchema,
  })
  .refine(({ startsAt, endsAt }) => !endsAt || Date.parse(endsAt) > Date.parse(startsAt), {
    path: ['endsAt'],
    message: 'It has to end after it starts',
  });
