import { z } from 'zod';
import { cadenceSchema, dayOfMonthSchema, policySchema } from './policy';
import {
  dateSchema,
  exchangeShape,
  idSchema,
  instantSchema,
  monthSchema,
  offsetsSchema,
  optionalTextSchema,
  pricedSchema,
  priceSchema,
  REMINDER_OFFSETS,
  TEXT_LIMITS,
  textSchema,
} from './primitives';

const HISTORY_LIMIT = 240;

export const subscriptionSchema = z.object({
  name: textSchema(),
  /** Both null for a private box, whose whole policy is in `overrides`. */
  boxId: idSchema.nullable().default(null),
  planId: idSchema.nullable().default(null),
  cadence: cadenceSchema.default('monthly'),
  ...pricedSchema.shape,
  billingDay: dayOfMonthSchema,
  startedAt: dateSchema,
  /** The first box ever. Null means the first billing day on or after `startedAt`. */
  firstMonth: monthSchema.nullable().default(null),
  /** Cycles charged before this day are never asked about. Null tracks from the first box. */
  trackFrom: dateSchema.nullable().default(null),
  status: z.enum(['active', 'cancelled']).default('active'),
  cancelledAt: dateSchema.nullable().default(null),
  /** Earlier cancelled stretches, each ended by resubscribing. */
  gaps: z
    .array(z.object({ cancelledAt: dateSchema, resumedAt: dateSchema }))
    .max(HISTORY_LIMIT)
    .default([]),
  offsets: offsetsSchema.default([...REMINDER_OFFSETS]),
  overrides: policySchema.default({}),
  /** Oldest first. Each price holds for the cycles before its month. */
  pastPrices: z
    .array(pricedSchema.extend({ before: monthSchema }))
    .max(HISTORY_LIMIT)
    .default([]),
  /** Oldest first. Each set of terms holds for the cycles that had closed by `until`. */
  pastTerms: z
    .array(
      z.object({ until: instantSchema, billingDay: dayOfMonthSchema, overrides: policySchema }),
    )
    .max(HISTORY_LIMIT)
    .default([]),
  /** Catalog changes after this instant are shown to the subscriber. */
  policySeenAt: instantSchema.nullable().default(null),
});

export const DECISIONS = ['undecided', 'keep', 'skip', 'sell', 'not_shipped'] as const;
export type Decision = (typeof DECISIONS)[number];

/** Stored only once a cycle has something to remember; the others follow from the subscription. */
export const cycleSchema = z.object({
  subscriptionId: idSchema,
  month: monthSchema,
  decision: z.enum(DECISIONS).default('undecided'),
  /** The dates and the price as they stood when the cycle was decided. */
  deadline: dateSchema.nullable().default(null),
  chargeDate: dateSchema.nullable().default(null),
  amount: priceSchema.nullable().default(null),
  ...exchangeShape,
  currency: exchangeShape.currency.nullable().default(null),
  skipRecordedAt: instantSchema.nullable().default(null),
  lateLogged: z.boolean().default(false),
  /** When the box's portal, form or e-mail was opened for a skip that is not yet confirmed. */
  skipStartedAt: instantSchema.nullable().default(null),
  /** The Close month that set this to keep, so that its Undo touches nothing else. */
  closedBy: idSchema.nullable().default(null),
  pencilled: z.boolean().default(false),
  note: optionalTextSchema(TEXT_LIMITS.note).default(''),
});

export function cycleId(subscriptionId: string, month: string): string {
  return `${subscriptionId}:${month}`;
}
