import { expect, it } from 'vitest';
import { answerScenario } from '../../../../scripts/probe/skips';
import cases from '../fixtures/skips.json';

it.each(cases)('$name', (scenario) => {
  expect(answerScenario(scenario)).toEqual(scenario.expect);
});

it('refuses a scenario with a billing day past the 28th', () => {
  const [scenario] = cases;
  const subscription = { ...scenario.subscription, billingDay: 31 };
  expect(() => answerScenario({ ...scenario, subscription })).toThrow(/from 1 to 28/);
});
