import { planTermsSchema, policySchema } from '@bookbox/schemas';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { rebasePlanEdit, sameTerms } from '../../src';

const limit = fc.constantFrom(null, 2, 3);
const terms = fc
  .tuple(
    fc.constantFrom(null, 1, 20),
    fc.constantFrom({}, { deadlineDay: 5 }, { daysBeforeCharge: 1 }),
    fc.constantFrom(
      {},
      { method: 'portal' },
      { method: 'portal', target: 'https://example.com' },
      { method: 'email', target: 'skip@example.com' },
    ),
    fc.record({ maxSkipsPerYear: limit, maxSkipsInRow: limit }, { requiredKeys: [] }),
  )
  .map(([billingDay, ...parts]) =>
    planTermsSchema.parse({ billingDay, policy: Object.assign({}, ...parts) }),
  );

test('an edit applies whole to an untouched plan, and an empty edit changes nothing', async () => {
  const property = fc.property(terms, terms, (before, other) => {
    expect(rebasePlanEdit({ before, after: other }, before)).toEqual(other);
    expect(rebasePlanEdit({ before, after: before }, other)).toEqual(other);
  });
  await fc.assert(property, { seed: 1 });
});

test('two edits give one valid plan in either order, or conflict in both', async () => {
  const property = fc.property(terms, terms, terms, (before, one, other) => {
    const merged = rebasePlanEdit({ before, after: one }, other);
    expect(merged).toEqual(rebasePlanEdit({ before, after: other }, one));
    expect(policySchema.safeParse(merged?.policy ?? {}).success).toBe(true);
  });
  await fc.assert(property, { seed: 2, numRuns: 500 });
});

test('an unknown limit is not the same as no limit', () => {
  const unlimited = planTermsSchema.parse({ policy: { maxSkipsInRow: null } });
  expect(sameTerms(planTermsSchema.parse({}), unlimited)).toBe(false);
});
