import { z } from 'zod';
import {
  dateSchema,
  emailSchema,
  httpsUrlSchema,
  optionalTextSchema,
  TEXT_LIMITS,
  wholeNumberSchema,
} from './primitives';
import { isKnownZone } from './zones';

export const CADENCES = ['monthly', 'bimonthly', 'quarterly'] as const;
export type Cadence = (typeof CADENCES)[number];
export const cadenceSchema = z.enum(CADENCES, 'Pick how often it comes');

export const SKIP_METHODS = ['portal', 'email', 'form', 'none'] as const;
export const YEAR_BASES = ['rolling', 'calendar', 'anniversary'] as const;
export const CANCEL_COUNTS = ['per_year', 'in_a_row'] as const;

export const dayOfMonthSchema = wholeNumberSchema(1, 28);

/**
 * Every field is optional. An absent limit is unknown, while `null` says that there is none.
 * In a subscriber's overrides, absent means "as the catalog says".
 */
export const policyFieldsSchema = z
  .strictObject({
    method: z.enum(SKIP_METHODS),
    /** An https link for `portal` and `form`, an address for `email`. */
    target: optionalTextSchema(TEXT_LIMITS.link),
    windowOpenDay: dayOfMonthSchema.nullable(),
    deadlineDay: dayOfMonthSchema,
    daysBeforeCharge: wholeNumberSchema(0, 27),
    timeZone: z
      .string()
      .max(64)
      .refine(isKnownZone, 'Pick a time zone, such as Europe/London')
      .nullable(),
    maxSkipsPerYear: wholeNumberSchema(0, 12).nullable(),
    yearBasis: z.enum(YEAR_BASES),
    maxSkipsInRow: wholeNumberSchema(0, 36).nullable(),
    noSkipUntil: dateSchema.nullable(),
    cancelAfterSkips: wholeNumberSchema(1, 36).nullable(),
    cancelCounts: z.enum(CANCEL_COUNTS).nullable(),
    losesEarlyAccessOnSkip: z.boolean(),
    firstBoxUnskippable: z.boolean(),
    boxMonthOffset: z.literal([0, 1]),
  })
  .partial();

export type SkipPolicy = z.output<typeof policyFieldsSchema>;

export const policySchema = policyFieldsSchema.superRefine((policy, context) => {
  if (policy.deadlineDay !== undefined && policy.daysBeforeCharge !== undefined) {
    const message = 'Give a deadline day or the days before the charge, not both';
    context.addIssue({ code: 'custom', path: ['deadlineDay'], message });
  }
  if (!policy.target) return;
  const target = (policy.method === 'email' ? emailSchema : httpsUrlSchema).safeParse(
    policy.target,
  );
  for (const { message } of target.error?.issues ?? []) {
    context.addIssue({ code: 'custom', path: ['target'], message });
  }
});
