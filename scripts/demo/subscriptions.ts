import {
  addDays,
  addMonths,
  boxState,
  CADENCE_MONTHS,
  type Clock,
  dateIn,
  DAY_MS,
  dayOf,
  daysBetween,
  editCycle,
  monthOf,
  recordDecision,
  today,
} from '@bookbox/rules';
import {
  type Change,
  type Decision,
  type Plan,
  planSchema,
  type SkipPolicy,
  subscriptionSchema,
} from '@bookbox/schemas';
import type { DemoBox } from './boxes';
import { priced, put, siteOf } from './records';

const LAST_BILLING_DAY = 28;
const DECISIONS: Record<string, Decision> = { k: 'keep', s: 'skip', r: 'sell', n: 'not_shipped' };

/** The next charge: three days after the deadline, or the 1st where no box could bill that day. */
export function nextChargeOf(box: DemoBox, clock: Clock): string {
  const date = addDays(today(clock), box.closesIn + 3);
  return dayOf(date) > LAST_BILLING_DAY ? dateIn(addMonths(monthOf(date), 1), 1) : date;
}

function policyOf(box: DemoBox, clock: Clock): SkipPolicy {
  const deadline = addDays(today(clock), box.closesIn);
  const { method } = box.policy;
  const target = method === 'email' ? `${box.id}@example.com` : `${siteOf(box.id)}/skip`;
  return {
    ...box.policy,
    ...(method !== 'none' && { target }),
    ...(dayOf(deadline) > LAST_BILLING_DAY
      ? { daysBeforeCharge: daysBetween(deadline, nextChargeOf(box, clock)) }
      : { deadlineDay: dayOf(deadline) }),
  };
}

export function planOf(box: DemoBox, clock: Clock): Plan {
  const [defaultPrice, currency] = box.price;
  const plan = planSchema.parse({
    boxId: box.id,
    name: 'Book only',
    cadence: box.cadence ?? 'monthly',
    billingDay: dayOf(nextChargeOf(box, clock)),
    defaultPrice,
    currency,
    policy: policyOf(box, clock),
    note: 'Made up for the demo.',
  });
  return { id: `${box.id}-plan`, ...plan };
}

/** The subscription, and each cycle of its story as the app would have recorded it. */
export function subscriptionChanges(box: DemoBox, clock: Clock): Change[] {
  const plan = planOf(box, clock);
  const cadence = box.cadence ?? 'monthly';
  const charge = nextChargeOf(box, clock);
  const [past = '', coming = ''] = box.story.split('|');
  const firstMonth = addMonths(monthOf(charge), -past.length * CADENCE_MONTHS[cadence]);
  const fields = subscriptionSchema.parse({
    name: box.name,
    ...(box.private ? { overrides: plan.policy } : { boxId: box.id, planId: plan.id }),
    cadence,
    ...priced(...box.price),
    billingDay: dayOf(charge),
    startedAt: dateIn(firstMonth, 1),
    ...(box.cancelled && {
      status: 'cancelled',
      cancelledAt: dateIn(addMonths(firstMonth, past.indexOf('.') - 1), LAST_BILLING_DAY),
    }),
  });
  const subscription = { id: box.id, ...fields };
  const { cycles } = boxState(
    { subscription, plan: box.private ? undefined : plan, records: [] },
    clock,
  );
  const recorded = cycles.flatMap((cycle, index) => {
    const letter = (past + coming).charAt(index);
    if (letter === 'p') return editCycle(cycle, { pencilled: true });
    const decision = DECISIONS[letter];
    if (!decision) return [];
    const decided = recordDecision(cycle, decision, Math.min(clock.now, cycle.closesAt - DAY_MS));
    const note = index === past.length ? box.note : undefined;
    return editCycle(cycle, { ...decided.fields, note });
  });
  return [put('subscriptions', box.id, fields), ...recorded];
}
