import { boxSchema, revealSchema, saleEventSchema, subscriptionSchema } from '@bookbox/schemas';
import { expect, test } from 'vitest';
import {
  listSales,
  revealsFor,
  saleFormSchema,
  upcomingReveals,
  waitlistFormInput,
  waitlistFormSchema,
} from '../../src';

// Still 31 January in Los Angeles.
const clock = { now: Date.parse('2027-02-01T03:00:00Z'), zone: 'America/Los_Angeles' };
const link = { name: 'Sale', kind: 'drop', url: 'https://example.com' };

test('reveals run from the user’s own month, with their boxes first', () => {
  const reveal = (id: string, boxId: string, month: string, kind = 'book') => ({
    id,
    ...revealSchema.parse({ boxId, month, kind, label: 'leak', title: id }),
  });
  const reveals = [
    reveal('past', 'a', '2026-12'),
    reveal('january', 'a', '2027-01'),
    reveal('book', 'z', '2027-02'),
    reveal('theme', 'z', '2027-02', 'theme'),
  ];
  const boxes = ['a', 'm', 'z'].map((id) => ({ id, ...boxSchema.parse({ name: id }) }));
  const fields = {
    name: 'z',
    boxId: 'z',
    price: 1,
    currency: 'GBP',
    billingDay: 1,
    startedAt: '2026-01-01',
  };
  const groups = upcomingReveals(
    reveals,
    boxes,
    [{ id: 's', ...subscriptionSchema.parse(fields) }],
    clock,
  );
  expect(groups.map((group) => group.reveals.map(({ id }) => id))).toEqual([
    ['theme', 'book'],
    ['january'],
  ]);
  expect(revealsFor(reveals, 'a', '2026-12')).toEqual([reveals[0]]);
});

test('a sale is listed until it ends, or for a day, or when it is asked for', () => {
  const sale = (id: string, startsAt: string, endsAt?: string) => ({
    id,
    ...saleEventSchema.parse({ ...link, startsAt, endsAt }),
  });
  const sales = [
    sale('next', '2027-02-02T00:00:00Z'),
    sale('today', '2027-01-31T03:00:01Z'),
    sale('yesterday', '2027-01-31T03:00:00Z'),
    sale('long', '2027-01-01T00:00:00Z', '2027-03-01T00:00:00Z'),
  ];
  expect(listSales(sales, clock).map(({ id }) => id)).toEqual(['long', 'today', 'next']);
  expect(listSales(sales, clock, 'yesterday')[0]?.id).toBe('yesterday');
});

test.each([
  ['2027-01-15', '17:30', '2027-01-15T17:30:00.000Z'],
  ['2027-07-15', '0.30', '2027-07-14T23:30:00.000Z'],
  ['2027-07-15', '24:00', undefined],
  ['2027-07-15', '5pm', undefined],
])('%s %s in London is stored as %s', (startsAt, startTime, utc) => {
  const typed = { ...link, zone: 'Europe/London', startsAt, startTime, endsAt: null, endTime: '' };
  expect(saleFormSchema.safeParse(typed).data?.startsAt).toBe(utc);
});

test.each([
  [{ position: '1.5' }, 'position'],
  [{ position: '0' }, 'position'],
  [{ joinedAt: '2027-02-01' }, 'joinedAt'],
  [{ admittedAt: '2026-12-31' }, 'admittedAt'],
])('a waitlist with %o is refused at %s', (fields, path) => {
  const typed = { ...waitlistFormInput(), name: 'Box', joinedAt: '2027-01-01', ...fields };
  expect(waitlistFormSchema('2027-01-31').safeParse(typed).error?.issues).toMatchObject([
    { path: [path] },
  ]);
});
