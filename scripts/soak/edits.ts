import { type Change, cycleId } from '@bookbox/schemas';
import type { RunningApp } from '../../apps/mobile/tests/unit/support/device';

/** A whole number from 0 up to, but not including, `below`. */
export type Dice = (below: number) => number;

export const SOAKED_KINDS = ['subscriptions', 'cycles', 'editions'] as const;

export function seededDice(seed: number): Dice {
  let state = seed;
  return (below) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * below);
  };
}

/** One thing a collector might do with what this device shows. Values name their edit. */
export function nextEdit(app: RunningApp, dice: Dice, serial: number): Change[] {
  // The newest few, so that devices often edit the same record.
  const newest = <T extends { id: string }>(rows: T[]) =>
    rows.sort((a, b) => b.id.localeCompare(a.id)).slice(0, 4);
  const boxes = newest(app.rows('subscriptions'));
  const box = boxes[dice(boxes.length)];
  const book = newest(app.rows('editions'))[dice(4)];
  const [id, text, roll] = [String(serial).padStart(9, '0'), `edit ${serial}`, dice(100)];
  const month = `2027-0${1 + dice(6)}`;
  const cycleOf = (subscriptionId: string, fields: object) =>
    ({
      op: 'put',
      kind: 'cycles',
      id: cycleId(subscriptionId, month),
      fields: { subscriptionId, month, ...fields },
    }) as const;

  if (!box || roll < 4) {
    const fields = { name: text, price: serial, currency: 'GBP', billingDay: 1 };
    return [
      { op: 'put', kind: 'subscriptions', id, fields: { ...fields, startedAt: '2027-01-01' } },
    ];
  }
  if (!book || roll < 20) return [{ op: 'put', kind: 'editions', id, fields: { title: text } }];
  if (roll < 22) return [{ op: 'delete', kind: 'subscriptions', id: box.id }];
  if (roll < 26) return [{ op: 'delete', kind: 'editions', id: book.id }];
  if (roll < 32) {
    const onlyIf = { decision: 'undecided' } as const;
    return boxes.map((each) => ({ ...cycleOf(each.id, { decision: 'keep' }), onlyIf }));
  }
  if (roll < 55) return [cycleOf(box.id, { decision: dice(3) ? 'skip' : 'sell', amount: serial })];
  if (roll < 65) return [cycleOf(box.id, { note: text })];
  if (roll < 78) {
    const fields = dice(2) ? { name: text } : { price: serial };
    return [{ op: 'put', kind: 'subscriptions', id: box.id, fields }];
  }
  const fields = dice(2) ? { title: text } : { author: text };
  return [{ op: 'put', kind: 'editions', id: book.id, fields }];
}
