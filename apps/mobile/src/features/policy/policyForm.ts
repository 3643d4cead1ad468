/**
 * The rules of `PolicyFields`. A form adds `policy: policyFormSchema` to its schema and starts it
 * with `policyToForm(...)`; what comes out is a `SkipPolicy`.
 */
import {
  CANCEL_COUNTS,
  policySchema,
  SKIP_METHODS,
  YEAR_BASES,
  type SkipPolicy,
} from '@bookbox/schemas';
import { z } from 'zod';

const limitSchema = z.enum(['limited', 'unlimited', 'unknown']);

const valuesSchema = z.object({
  method: z.enum([...SKIP_METHODS, 'unknown']),
  target: z.string(),
  deadlineKind: z.enum(['deadlineDay', 'daysBeforeCharge']).nullable(),
  deadlineDay: z.string(),
  daysBeforeCharge: z.string(),
  timeZone: z.string().nullable(),
  yearLimit: limitSchema,
  maxSkipsPerYear: z.string(),
  yearBasis: z.enum(YEAR_BASES),
  rowLimit: limitSchema,
  maxSkipsInRow: z.string(),
  cancelAfterSkips: z.string(),
  cancelCounts: z.enum([...CANCEL_COUNTS, 'either']),
  windowOpenDay: z.string(),
  noSkipUntil: z.string().nullable(),
  firstBoxUnskippable: z.boolean(),
  losesEarlyAccessOnSkip: z.boolean(),
  nextMonthsBox: z.boolean(),
});
export type PolicyValues = z.output<typeof valuesSchema>;
type Limit = z.output<typeof limitSchema>;

/** "5" or "5th". Anything else is NaN, which the field's own schema then refuses. */
export function typedNumber(text: string): number {
  return Number(/^\s*(\d+)(st|nd|rd|th)?\s*$/i.exec(text)?.[1] ?? NaN);
}

const optionalNumber = (text: string): number | undefined =>
  text.trim() ? typedNumber(text) : undefined;

const limitOf = (limit: Limit, text: string): number | null | undefined =>
  ({ limited: typedNumber(text), unlimited: null, unknown: undefined })[limit];

function statedRules(values: PolicyValues): SkipPolicy {
  const { method, deadlineKind } = values;
  const cancelAfterSkips = optionalNumber(values.cancelAfterSkips);
  const rules: SkipPolicy = {
    method: method === 'unknown' ? undefined : method,
    target: (method !== 'none' && method !== 'unknown' && values.target.trim()) || undefined,
    ...(deadlineKind && { [deadlineKind]: typedNumber(values[deadlineKind]) }),
    timeZone: values.timeZone ?? undefined,
    maxSkipsPerYear: limitOf(values.yearLimit, values.maxSkipsPerYear),
    yearBasis: values.yearBasis === 'rolling' ? undefined : values.yearBasis,
    maxSkipsInRow: limitOf(values.rowLimit, values.maxSkipsInRow),
    cancelAfterSkips,
    cancelCounts:
      cancelAfterSkips && values.cancelCounts !== 'either' ? values.cancelCounts : undefined,
    windowOpenDay: optionalNumber(values.windowOpenDay),
    noSkipUntil: values.noSkipUntil ?? undefined,
    firstBoxUnskippable: values.firstBoxUnskippable || undefined,
    losesEarlyAccessOnSkip: values.losesEarlyAccessOnSkip || undefined,
    boxMonthOffset: values.nextMonthsBox ? 1 : undefined,
  };
  return Object.fromEntries(Object.entries(rules).filter(([, value]) => value !== undefined));
}

export const policyFormSchema = valuesSchema.transform(statedRules).pipe(policySchema);

export function policyToForm(policy: SkipPolicy): PolicyValues {
  const text = (value: number | null | undefined): string => String(value ?? '');
  const limit = (value: number | null | undefined): Limit =>
    value === undefined ? 'unknown' : value === null ? 'unlimited' : 'limited';
  return {
    method: policy.method ?? 'unknown',
    target: policy.target ?? '',
    deadlineKind:
      (['deadlineDay', 'daysBeforeCharge'] as const).find((kind) => policy[kind] !== undefined) ??
      null,
    deadlineDay: text(policy.deadlineDay),
    daysBeforeCharge: text(policy.daysBeforeCharge),
    timeZone: policy.timeZone ?? null,
    yearLimit: limit(policy.maxSkipsPerYear),
    maxSkipsPerYear: text(policy.maxSkipsPerYear),
    yearBasis: policy.yearBasis ?? 'rolling',
    rowLimit: limit(policy.maxSkipsInRow),
    maxSkipsInRow: text(policy.maxSkipsInRow),
    cancelAfterSkips: text(policy.cancelAfterSkips),
    cancelCounts: policy.cancelCounts ?? 'either',
    windowOpenDay: text(policy.windowOpenDay),
    noSkipUntil: policy.noSkipUntil ?? null,
    firstBoxUnskippable: policy.firstBoxUnskippable ?? false,
    losesEarlyAccessOnSkip: policy.losesEarlyAccessOnSkip ?? false,
    nextMonthsBox: policy.boxMonthOffset === 1,
  };
}
