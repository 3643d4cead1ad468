import { describe, expect, it } from 'vitest';
import {
  applySubscriptionEdit,
  cancelSubscription,
  catchUp,
  countingFrom,
  cycleIn,
  defaultFirstMonth,
  lastYearsOf,
  listBoxes,
  overridesFor,
  pastCycles,
  recordDecision,
  restoreDecision,
  resubscribe,
  withOverrides,
} from '../../src';
import { aBox, after, at, JUNE_FIRST, months } from './support';

function edit(box, change, clock = JUNE_FIRST) {
  const { name, price, currency, startedAt, cadence, billingDay, overrides } = box.subscription;
  const priced = { price: change.price ?? price, currency, rate: null, rateCurrency: null };
  const unchanged = { name, startedAt, cadence, billingDay, overrides, firstMonth: box.firstMonth };
  return after(
    box,
    applySubscriptionEdit(
      box,
      { ...unchanged, priced, priceFrom: '2027-06', correction: false, ...change },
      clock,
    ),
    clock,
  );
}

const prices = (box, list) => list.map((month) => cycleIn(box, month).cost.price);

it.each([
  ['2027-06-10', 10, [], '2027-06'],
  ['2027-06-11', 10, [], '2027-07'],
  ['2027-10-04', 3, [1, 4, 7, 10], '2028-01'],
])(
  'starting %s with billing day %i and fixed months %j begins in %s',
  (start, day, fixed, first) => {
    expect(defaultFirstMonth(start, day, fixed)).toBe(first);
  },
);

describe('a change of terms', () => {
  it('moves only what is undecided and not closed', () => {
    const start = aBox();
    const box = edit(
      after(start, recordDecision(cycleIn(start, '2027-07'), 'keep', JUNE_FIRST.now)),
      { price: 3000, overrides: { deadlineDay: 8 } },
    );
    expect(prices(box, ['2027-05', '2027-06', '2027-07'])).toEqual([2700, 3000, 2700]);
    expect(
      ['2027-05', '2027-06', '2027-07'].map((month) => cycleIn(box, month).deadlineDate),
    ).toEqual(['2027-05-05', '2027-06-08', '2027-07-05']);
  });

  it('does not reopen a closed cycle, unless the old terms were a mistake', () => {
    const clock = at('2027-06-06T12:00:00Z');
    const later = { overrides: { deadlineDay: 9 } };
    expect(edit(aBox({ clock }), later, clock).toDecide.cycle.month).toBe('2027-07');
    expect(edit(aBox({ clock }), { ...later, correction: true }, clock).toDecide.cycle.month).toBe(
      '2027-06',
    );
  });

  it('never shows a kept cycle more time than the box now gives', () => {
    const start = aBox();
    const kept = after(start, recordDecision(cycleIn(start, '2027-06'), 'keep', JUNE_FIRST.now));
    expect(cycleIn(edit(kept, { overrides: { deadlineDay: 2 } }), '2027-06').deadlineDate).toBe(
      '2027-06-02',
    );
  });

  it('lets an earlier price change replace a later one', () => {
    const box = edit(edit(aBox(), { price: 3000, priceFrom: '2027-09' }), {
      price: 2800,
      priceFrom: '2027-07',
    });
    expect(prices(box, ['2027-06', '2027-07', '2027-09'])).toEqual([2700, 2800, 2800]);
  });

  it('follows the catalog from the moment it changed', () => {
    const plan = {
      policy: { deadlineDay: 3 },
      pastPolicies: [{ until: '2027-05-20T00:00:00Z', policy: { deadlineDay: 5 } }],
    };
    const box = aBox({ plan });
    expect([cycleIn(box, '2027-05').deadlineDate, box.toDecide.cycle.deadlineDate]).toEqual([
      '2027-05-05',
      '2027-06-03',
    ]);
  });

  it('keeps decisions and asks about no new past month when the schedule changes', () => {
    const quarterly = aBox({
      cadence: 'quarterly',
      decisions: { '2027-01': 'skip', '2027-04': 'keep' },
    });
    for (const change of [
      { cadence: 'monthly' },
      { firstMonth: '2025-01' },
      { firstMonth: '2027-02' },
    ]) {
      const box = edit(quarterly, change);
      expect(box.missed).toEqual([]);
      expect(months(box.cycles).slice(0, 2)).toEqual(['2027-01', '2027-04']);
    }
  });
});

describe('overrides', () => {
  const catalog = {
    method: 'portal',
    target: 'https://a.example/',
    daysBeforeCharge: 1,
    cancelAfterSkips: 7,
  };

  it('replace the other kind of deadline, another method’s link, and a rule taken away', () => {
    const overrides = overridesFor(catalog, { method: 'email', deadlineDay: 20 });
    expect(withOverrides(catalog, overrides)).toEqual({
      method: 'email',
      target: '',
      deadlineDay: 20,
      cancelAfterSkips: null,
    });
  });

  it('are empty for the catalog’s own policy, but stay once held', () => {
    expect(overridesFor(catalog, catalog)).toEqual({});
    expect(overridesFor(catalog, catalog, { cancelAfterSkips: 7 })).toEqual({
      cancelAfterSkips: 7,
    });
  });
});

describe('cancelling', () => {
  const start = aBox({
    policy: { maxSkipsInRow: 2 },
    decisions: { '2027-01': 'keep', '2027-03': 'skip' },
  });

  it('drops the undecided cycles charged after that day', () => {
    const box = after(start, cancelSubscription(start.subscription, '2027-02-10'));
    expect(months(box.cycles)).toEqual(['2027-01', '2027-02', '2027-03']);
    expect(box).toMatchObject({ toDecide: null, nextCharge: null, renewalDate: null, open: [] });
  });

  it('leaves a gap that has no cycles and ends a run', () => {
    const cancelled = after(start, cancelSubscription(start.subscription, '2027-03-11'));
    const box = after(cancelled, resubscribe(cancelled.subscription, JUNE_FIRST));
    expect(months(box.cycles).slice(2, 4)).toEqual(['2027-03', '2027-06']);
    expect(box.toDecide.verdict.left.row).toBe(2);
  });
});

describe('catching up', () => {
  const start = aBox({
    startedAt: '2025-01-01',
    trackFrom: '2027-06-01',
    policy: { maxSkipsPerYear: 4 },
  });

  it('says where the count starts until the past year is filled in', () => {
    expect([start.missed, countingFrom(start)]).toEqual([[], '2027-06-01']);
    const year = lastYearsOf(pastCycles(start, JUNE_FIRST), 1);
    const box = after(
      start,
      catchUp(
        start,
        year,
        { skipped: new Set(['2026-06', '2026-07']), oldPrices: [] },
        JUNE_FIRST.now,
      ),
    );
    expect([box.missed, countingFrom(box), box.toDecide.verdict.left.year]).toEqual([[], null, 3]);
  });
});

it('flags a skip as late from the instant of closing, and restores what was there', () => {
  const box = aBox();
  const cycle = cycleIn(box, '2027-06');
  expect(recordDecision(cycle, 'skip', cycle.closesAt - 1).fields.lateLogged).toBe(false);
  expect(recordDecision(cycle, 'skip', cycle.closesAt).fields.lateLogged).toBe(true);
  const undone = after(box, [
    recordDecision(cycle, 'skip', cycle.closesAt),
    restoreDecision(cycle),
  ]);
  expect(cycleIn(undone, '2027-06').record).toMatchObject({
    decision: 'undecided',
    amount: null,
    lateLogged: false,
  });
});

it('reuses a state only for as long as it gives the same answers', () => {
  const { subscription } = aBox({
    policy: { windowOpenDay: 20, timeZone: 'Asia/Tokyo', noSkipUntil: '2027-06-15' },
  });
  const stored = { subscriptions: [subscription], plans: new Map(), cycles: [] };
  let list = listBoxes(stored, JUNE_FIRST);
  expect(listBoxes(stored, at('2027-06-01T12:01:00Z'), list).boxes).toBe(list.boxes);
  for (let hour = 1; hour < 24 * 40; hour += 1) {
    const clock = { ...JUNE_FIRST, now: JUNE_FIRST.now + hour * 3_600_000 };
    list = listBoxes(stored, clock, list);
    expect(list.boxes).toEqual(listBoxes(stored, clock).boxes);
  }
});
