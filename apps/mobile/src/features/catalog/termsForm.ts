import { type PlanTerms, planTermsSchema } from '@bookbox/schemas';
import { z } from 'zod';
import { policyFormSchema, policyToForm, typedNumber } from '../policy/policyForm';

/** The rules of `TermsFields`. */
export const termsFormSchema = planTermsSchema.extend({
  billingDay: z
    .string()
    .transform((text) => (text.trim() ? typedNumber(text) : null))
    .pipe(planTermsSchema.shape.billingDay.unwrap()),
  policy: policyFormSchema,
});

export function termsToForm(plan: Partial<PlanTerms> = {}): z.input<typeof termsFormSchema> {
  const { billingDay, policy, ...rest } = planTermsSchema.parse(plan);
  return { ...rest, billingDay: String(billingDay ?? ''), policy: policyToForm(policy) };
}
