import {
  type AnyFields,
  type PlanTerms,
  planTermsSchema,
  policyFieldsSchema,
  type SkipPolicy,
} from '@bookbox/schemas';

/** Fields that only make sense together, and so are taken from one edit. */
const COUPLED: (keyof SkipPolicy)[][] = [
  ['method', 'target'],
  ['deadlineDay', 'daysBeforeCharge'],
  ['cancelAfterSkips', 'cancelCounts'],
];

const POLICY_GROUPS = [
  ...COUPLED,
  ...policyFieldsSchema
    .keyof()
    .options.filter((field) => !COUPLED.flat().includes(field))
    .map((field) => [field]),
];

const PLAN_GROUPS = [['cadence'], ['billingDay'], ['note']];

const agree = (one: AnyFields, other: AnyFields, fields: string[]): boolean =>
  fields.every((field) => one[field] === other[field]);

function merge(
  groups: string[][],
  before: AnyFields,
  after: AnyFields,
  current: AnyFields,
): AnyFields | null {
  const merged: AnyFields = {};
  for (const group of groups) {
    const edited = !agree(before, after, group);
    if (edited && !agree(current, before, group) && !agree(current, after, group)) return null;
    const source = edited ? after : current;
    for (const field of group) if (source[field] !== undefined) merged[field] = source[field];
  }
  return merged;
}

export function samePolicy(one: SkipPolicy, other: SkipPolicy): boolean {
  return agree(one, other, POLICY_GROUPS.flat());
}

export function sameTerms(one: PlanTerms, other: PlanTerms): boolean {
  return agree(one, other, PLAN_GROUPS.flat()) && samePolicy(one.policy, other.policy);
}

/**
 * Carries only what an edit changed onto the plan as it now stands. Null when another edit has
 * meanwhile given one of the same fields a different value.
 */
export function rebasePlanEdit(
  { before, after }: { before: PlanTerms; after: PlanTerms },
  current: PlanTerms,
): PlanTerms | null {
  const plan = merge(PLAN_GROUPS, before, after, current);
  const policy = merge(POLICY_GROUPS, before.policy, after.policy, current.policy);
  return plan && policy && planTermsSchema.parse({ ...plan, policy });
}
