import { z } from 'zod';
import { accountSchema } from './account';

export const MEMBERSHIP_PLANS = ['monthly', 'annual'] as const;
export type MembershipPlan = (typeof MEMBERSHIP_PLANS)[number];

export const purchaseRequestSchema = z.object({ plan: z.enum(MEMBERSHIP_PLANS) });

export const entitlementSchema = accountSchema.pick({ isMember: true, memberUntil: true }).extend({
  /** False where only the operator can grant membership. */
  canPurchase: z.boolean(),
});
export type Entitlement = z.output<typeof entitlementSchema>;
