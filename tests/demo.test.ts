import { expect, test } from 'vitest';
import { boxState, DAY_MS, timeToClose } from '../packages/rules/src';
import { recordSchemas } from '../packages/schemas/src';
import { editionOf } from '../scripts/demo/books';
import { DEMO_BOXES } from '../scripts/demo/boxes';
import { planOf, subscriptionChanges } from '../scripts/demo/subscriptions';

function stateOf(box, clock) {
  const [subscription, ...records] = subscriptionChanges(box, clock).map(
    ({ kind, id, fields }) => ({ id, ...recordSchemas[kind].parse(fields) }),
  );
  return boxState(
    { subscription, records, plan: box.private ? undefined : planOf(box, clock) },
    clock,
  );
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'the demo tells the same story on any day in %s',
  (zone) => {
    for (let day = 0; day < 366; day++) {
      const clock = { now: Date.parse('2028-01-01T05:00:00Z') + day * DAY_MS, zone };
      const boxes = DEMO_BOXES.map((box) => stateOf(box, clock));
      const those = (has) => boxes.filter(has).map(({ subscription }) => subscription.id);
      expect(
        {
          closesToday: those(
            ({ toDecide }) =>
              toDecide && timeToClose(toDecide.cycle.closesAt, clock).daysAway === 0,
          ),
          atRisk: those(({ toDecide }) => toDecide?.verdict.warnings.includes('cancel_risk')),
          missed: those(({ missed }) => missed.length > 0),
          cancelled: those(({ toDecide }) => !toDecide),
        },
        `day ${day}`,
      ).toEqual({
        closesToday: ['moth'],
        atRisk: ['kraken'],
        missed: ['hedgehog'],
        cancelled: ['walrus'],
      });
    }
  },
);

test('no two demo books share a title or an ISBN', () => {
  const editions = Array.from({ length: 1470 }, (_, n) => editionOf(n));
  expect(new Set(editions.flatMap(({ title, isbn }) => [title, isbn])).size).toBe(2 * 1470);
});
