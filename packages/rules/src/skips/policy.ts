import type { Plan, SkipPolicy, Subscription } from '@bookbox/schemas';

export function hasDeadline(policy: SkipPolicy): boolean {
  return policy.deadlineDay !== undefined || policy.daysBeforeCharge !== undefined;
}

/** The catalog's policy with a subscriber's own values on top. */
export function withOverrides(catalog: SkipPolicy, overrides: SkipPolicy): SkipPolicy {
  const policy = { ...catalog };
  if (hasDeadline(overrides)) {
    delete policy.deadlineDay;
    delete policy.daysBeforeCharge;
  }
  // A link for one method is no use to another.
  if (overrides.method && overrides.method !== catalog.method) delete policy.target;
  return { ...policy, ...overrides };
}

/** What stands for "no such rule" when a subscriber takes one of the catalog's away. */
const CLEARED: SkipPolicy = {
  target: '',
  windowOpenDay: null,
  timeZone: null,
  yearBasis: 'rolling',
  noSkipUntil: null,
  cancelAfterSkips: null,
  cancelCounts: null,
  losesEarlyAccessOnSkip: false,
  firstBoxUnskippable: false,
  boxMonthOffset: 0,
};

/**
 * The overrides that turn the catalog's policy into this one. One that the subscriber already has
 * stays theirs even while the catalog agrees with it.
 */
export function overridesFor(
  catalog: SkipPolicy,
  wanted: SkipPolicy,
  held: SkipPolicy = {},
): SkipPolicy {
  const cleared = Object.entries(CLEARED).filter(
    ([field]) => field in catalog && !(field in wanted),
  );
  const overrides: SkipPolicy = Object.fromEntries(
    [...cleared, ...Object.entries(wanted)].filter(
      ([field, value]) =>
        value !== catalog[field as keyof SkipPolicy] || value === held[field as keyof SkipPolicy],
    ),
  );
  // A method and its target only make sense together.
  if (overrides.target !== undefined && wanted.method) overrides.method = wanted.method;
  if (overrides.method && wanted.target) overrides.target = wanted.target;
  return overrides;
}

export interface Terms {
  billingDay: number;
  policy: SkipPolicy;
}

export interface TermsHistory {
  /** Oldest first. Each holds for the cycles that had closed by `until`. */
  past: (Terms & { until: number })[];
  current: Terms;
}

/** The subscriber's changes and the catalog's, on one time line. */
export function termsHistory(subscription: Subscription, plan: Plan | undefined): TermsHistory {
  const pastPolicies = plan?.pastPolicies ?? [];
  const termsUntil = (instant: number): Terms => {
    const inForce = ({ until }: { until: string }): boolean => Date.parse(until) >= instant;
    const { billingDay, overrides } = subscription.pastTerms.find(inForce) ?? subscription;
    const catalog = (pastPolicies.find(inForce) ?? plan)?.policy ?? {};
    return { billingDay, policy: withOverrides(catalog, overrides) };
  };
  const past = [...subscription.pastTerms, ...pastPolicies]
    .map(({ until }) => Date.parse(until))
    .sort((a, b) => a - b)
    .map((until) => ({ ...termsUntil(until), until }));
  return { past, current: termsUntil(Infinity) };
}

/** The catalog's policy as the subscriber last saw it, if it has changed since. */
export function lastSeenPolicy(
  subscription: Subscription,
  plan: Plan | undefined,
): SkipPolicy | undefined {
  const seenAt = subscription.policySeenAt ? Date.parse(subscription.policySeenAt) : 0;
  return plan?.pastPolicies.find(({ until }) => Date.parse(until) > seenAt)?.policy;
}

/** What to store as `policySeenAt`. It comes from the catalog, so a wrong device clock hides nothing. */
export function latestPolicyChange(plan: Plan | undefined): string | null {
  return plan?.pastPolicies.at(-1)?.until ?? null;
}
