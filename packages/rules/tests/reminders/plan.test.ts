import { saleEventSchema } from '@bookbox/schemas';
import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, planReminders, reminderId, staleReminderIds } from '../../src';
import { boxAt, clockAt } from './boxes';

const january = clockAt('2027-01-20T12:00Z');
const planOf = (input: object, clock = january) =>
  planReminders({ boxes: [], sales: [], watches: [], hour: 9, ...input }, clock);
const iso = ({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16);

test.each([
  [{ decision: 'keep' }, '2027-02-21T09:00'],
  [{ decision: 'skip' }, '2027-02-21T09:00'],
  [{ decision: 'sell' }, '2027-02-21T09:00'],
  [{ decision: 'not_shipped' }, '2027-02-21T09:00'],
  [{ pencilled: true }, '2027-01-24T09:00'],
  [{ skipStartedAt: '2027-01-19T00:00:00.000Z' }, '2027-01-24T09:00'],
])('with February %o, the first reminder is at %s', (stored, first) => {
  const { reminders } = planOf({ boxes: [boxAt(january, {}, { '2027-02': stored })] });
  expect(iso(reminders[0])).toBe(first);
});

test.each([{ status: 'cancelled', cancelledAt: '2027-03-15' }, { offsets: [] }])(
  'a box with %o has no reminders',
  (fields) => expect(planOf({ boxes: [boxAt(january, fields)] }).reminders).toEqual([]),
);

test('one box is reminded for over a year, and then asks to be opened', () => {
  const { reminders } = planOf({ boxes: [boxAt(january)] });
  const [last, renew] = reminders.slice(-2);
  expect(last.fireAt - january.now).toBeGreaterThan(365 * DAY_MS);
  expect([last.kind, renew.kind]).toEqual(['deadline', 'renew']);
});

test('only a watched sale that is over an hour away has an alert', () => {
  const sale = (id: string, startsAt: string) => ({
    id,
    ...saleEventSchema.parse({ name: id, kind: 'drop', startsAt, url: 'https://box.example' }),
  });
  const { reminders } = planOf({
    sales: [
      sale('watched', '2027-03-28T01:30:00Z'),
      sale('unwatched', '2027-03-01T12:00:00Z'),
      sale('imminent', '2027-01-20T13:00:00Z'),
    ],
    watches: ['watched', 'watched', 'imminent', 'withdrawn'].map((id) => ({ saleEventId: id })),
  });
  expect(reminders.map(iso)).toEqual(['2027-03-28T00:30']);
});

describe.each(['Europe/London', 'America/Los_Angeles', 'Australia/Sydney'])('in %s', (zone) => {
  const wallClock = new Intl.DateTimeFormat('sv', {
    timeZone: zone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const billingDays = Array.from({ length: 30 }, (_, index) => (index % 28) + 1);
  const boxesAt = (clock) =>
    billingDays.map((billingDay, index) =>
      boxAt(clock, { id: `box${index}`, billingDay, overrides: { daysBeforeCharge: 1 } }),
    );

  test('30 boxes lose no reminder across both clock changes, opened only when asked', () => {
    const [from, until] = ['2027-02-01', '2027-12-01'];
    const fired: string[] = [];
    let now = Date.parse('2027-01-20T00:00Z');
    while (now < Date.parse(until) + DAY_MS) {
      const { reminders } = planOf({ boxes: boxesAt({ now, zone }) }, { now, zone });
      const renew = reminders.pop();
      expect(renew.kind).toBe('renew');
      expect(new Set(reminders.map(reminderId)).size).toBeGreaterThan(50);
      expect(reminders.length).toBeLessThanOrEqual(60);
      for (const { box, fireAt } of reminders) {
        fired.push(`${wallClock.format(fireAt)} ${box.subscription.id}`);
      }
      now = renew.fireAt + 12 * HOUR_MS;
    }

    const wanted = billingDays.flatMap((billingDay, index) =>
      Array.from({ length: 12 }, (_, month) =>
        [7, 3, 1].map((offset) => {
          const day = new Date(Date.UTC(2027, month + 1, billingDay - 1 - offset));
          return `${day.toISOString().slice(0, 10)} 09:00 box${index}`;
        }),
      ).flat(),
    );
    const within = (all: string[]) => all.filter((one) => one > from && one < until).sort();
    expect(within(fired)).toEqual(within(wanted));
  });
});

test('more than 60 at one instant are cut the same way, whatever their order', () => {
  const boxes = Array.from({ length: 70 }, (_, index) => boxAt(january, { id: `box${index}` }));
  const ids = (given) => planOf({ boxes: given }).reminders.map(reminderId);
  expect(ids(boxes)).toHaveLength(61);
  expect(ids([...boxes].reverse())).toEqual(ids(boxes));
});

describe('a reminder whose time has come', () => {
  const held = planOf({ boxes: [boxAt(january)] })
    .reminders.slice(0, 4)
    .map(reminderId);
  const later = clockAt('2027-01-24T09:20Z');
  const staleWith = (cycles, input = {}, clock = later) =>
    staleReminderIds(
      planOf({ boxes: [boxAt(clock, {}, cycles)], ...input }, clock),
      held,
      clock.now,
    );

  test('is left for Android to deliver late', () => expect(staleWith({})).toEqual([]));

  test('outlasts a change of hour, unlike those to come', () =>
    expect(staleWith({}, { hour: 10 })).toEqual(held.slice(1)));

  test('goes when its cycle is decided or closes', () => {
    expect(staleWith({ '2027-02': { decision: 'keep' } })).toEqual(held.slice(0, 3));
    const closed = { ...later, now: Date.parse('2027-02-01T00:00Z') + HOUR_MS };
    expect(staleWith({}, {}, closed)).toEqual(held.slice(0, 3));
  });
});
