import {
  addMonths,
  comingDeadlines,
  defaultFirstMonth,
  hasDeadline,
  monthOf,
  type Clock,
  type CycleDates,
} from '@bookbox/rules';
import {
  cadenceSchema,
  dateSchema,
  dayOfMonthSchema,
  monthSchema,
  textSchema,
  type Cadence,
} from '@bookbox/schemas';
import i18next from 'i18next';
import { z } from 'zod';
import { priceFormSchema } from '../money/priceForm';
import { policyFormSchema, typedNumber } from '../policy/policyForm';

const t = i18next.getFixedT(null, 'subscription');

const FIRST_MONTH_CHOICES = 12;
const PREVIEWED = 3;

const billingDaySchema = z
  .string()
  .transform(typedNumber)
  .refine((day) => !(day > 28 && day <= 31), { error: () => t('form.billingDayLate') })
  .pipe(dayOfMonthSchema);

const scheduleShape = {
  startedAt: z.string().nullable().pipe(dateSchema),
  cadence: z.custom<Cadence | null>().pipe(cadenceSchema),
  billingDay: billingDaySchema,
  /** Null follows the start date and the billing day. */
  firstMonth: monthSchema.nullable(),
};

export const subscriptionFormSchema = z.object({
  name: textSchema(),
  ...scheduleShape,
  cost: priceFormSchema,
  priceFrom: z.string(),
  correction: z.boolean(),
  policy: policyFormSchema.refine(hasDeadline, {
    path: ['deadlineKind'],
    error: () => i18next.t('policy:field.deadlineNeeded'),
  }),
});

export type SubscriptionValues = z.input<typeof subscriptionFormSchema>;
export type EnteredSubscription = z.output<typeof subscriptionFormSchema>;

type Start = Pick<EnteredSubscription, 'startedAt' | 'billingDay' | 'firstMonth'>;

export function firstMonthOf(
  { startedAt, billingDay, firstMonth }: Start,
  fixedMonths: readonly number[] | undefined,
): string {
  return firstMonth ?? defaultFirstMonth(startedAt, billingDay, fixedMonths);
}

const startSchema = z.object(scheduleShape).omit({ cadence: true });

/** The months that the first charge could be in, once the start date and billing day can be read. */
export function firstMonthChoices(
  values: unknown,
  fixedMonths: readonly number[] | undefined,
): { chosen: string; months: string[] } | undefined {
  const start = startSchema.safeParse(values).data;
  if (!start) return undefined;
  const chosen = firstMonthOf(start, fixedMonths);
  const months = Array.from({ length: FIRST_MONTH_CHOICES }, (_, at) =>
    addMonths(monthOf(start.startedAt), at),
  );
  return { chosen, months: [...new Set([...months, chosen])].sort() };
}

const previewSchema = z.object({ ...scheduleShape, policy: policyFormSchema.refine(hasDeadline) });

/** The next deadlines under what has been typed so far; none while any part of that is unreadable. */
export function previewDeadlines(
  values: SubscriptionValues,
  fixedMonths: readonly number[] | undefined,
  clock: Clock,
): (CycleDates & { month: string })[] {
  // A half-typed link or limit moves no date, so it does not hold up the preview.
  const policy = { ...values.policy, target: '', yearLimit: 'unknown', rowLimit: 'unknown' };
  const entered = previewSchema.safeParse({ ...values, policy }).data;
  return entered
    ? comingDeadlines(
        firstMonthOf(entered, fixedMonths),
        entered.cadence,
        entered,
        clock,
        PREVIEWED,
      )
    : [];
}
