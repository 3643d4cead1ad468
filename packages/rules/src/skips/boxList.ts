import type { CycleRecord, Plan, Subscription } from '@bookbox/schemas';
import { compareKeys } from '../library/names';
import type { Clock } from '../time/zones';
import { boxState, type BoxState } from './boxState';

export interface BoxRecords {
  subscriptions: readonly Subscription[];
  plans: ReadonlyMap<string, Plan>;
  cycles: readonly CycleRecord[];
}

/** The states, and the moment they were worked out for. */
export interface BoxList {
  boxes: readonly BoxState[];
  clock: Clock;
}

const urgency = (box: BoxState): number => box.toDecide?.cycle.closesAt ?? Number.MAX_SAFE_INTEGER;

function byUrgency(a: BoxState, b: BoxState): number {
  const [first, second] = [a.subscription.name, b.subscription.name];
  return urgency(a) - urgency(b) || compareKeys(first, second);
}

const sameItems = <Item>(a: readonly Item[], b: readonly Item[]): boolean =>
  a.length === b.length && a.every((item, at) => item === b[at]);

/**
 * Every subscription's state, most urgent first and cancelled ones last. States that still hold are
 * taken from `previous`, so one decision recomputes, and redraws, one box.
 */
export function listBoxes(stored: BoxRecords, clock: Clock, previous?: BoxList): BoxList {
  const recordsOf = new Map(stored.subscriptions.map(({ id }) => [id, [] as CycleRecord[]]));
  for (const record of stored.cycles) recordsOf.get(record.subscriptionId)?.push(record);

  const reusable =
    previous?.clock.zone === clock.zone && previous.clock.now <= clock.now ? previous.boxes : [];
  const known = new Map(reusable.map((box) => [box.subscription, box]));
  const boxes = stored.subscriptions.map((subscription) => {
    const plan = subscription.planId ? stored.plans.get(subscription.planId) : undefined;
    const records = recordsOf.get(subscription.id) ?? [];
    const old = known.get(subscription);
    const holds =
      old && old.plan === plan && clock.now < old.validUntil && sameItems(old.records, records);
    return holds ? old : boxState({ subscription, plan, records }, clock);
  });
  boxes.sort(byUrgency);
  return { boxes: previous && sameItems(previous.boxes, boxes) ? previous.boxes : boxes, clock };
}
