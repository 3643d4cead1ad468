import { expect, test } from 'vitest';
import { agendaFor, type AgendaSources } from '../../src';
import { box, clock, order, row } from './records';

function days(month: string, sources: Partial<AgendaSources>, zone = clock.zone) {
  const agenda = agendaFor(month, { boxes: [], preorders: [], sales: [], ...sources }, zone);
  return [...agenda]
    .flatMap(([date, items]) => items.map(({ kind }) => `${date.slice(8)} ${kind}`))
    .sort();
}

test("next month's deadline shows in the month that it falls in", () => {
  const boxes = [box('owl', [], { overrides: { deadlineDay: 27 } })];
  expect(days('2027-01', { boxes })).toEqual(['01 billing', '27 deadline']);
});

test("a deadline moves to the user's day when that is earlier, and never later", () => {
  const deadline = (timeZone: string, zone: string) => {
    const boxes = [
      box('owl', [], { overrides: { deadlineDay: 27, timeZone } }, { ...clock, zone }),
    ];
    return days('2027-01', { boxes }, zone)[1];
  };
  expect(deadline('Pacific/Kiritimati', 'Pacific/Pago_Pago')).toBe('26 deadline');
  expect(deadline('America/Los_Angeles', 'Europe/London')).toBe('27 deadline');
});

test('a box with no way to skip has no deadline, and a cancelled one stops', () => {
  expect(days('2027-01', { boxes: [box('a', [], { overrides: { method: 'none' } })] })).toEqual([
    '01 billing',
  ]);
  const boxes = [box('b', [], { status: 'cancelled', cancelledAt: '2026-12-15' })];
  expect([days('2026-12', { boxes }), days('2027-01', { boxes })]).toEqual([['01 billing'], []]);
});

test('only preorders that are still awaited have a date', () => {
  const preorders = (['wishlist', 'shipped', 'cancelled'] as const).map((status) =>
    order(status, { status, expectedAt: '2027-02-09' }),
  );
  expect(days('2027-02', { preorders })).toEqual(['09 preorder']);
});

test('a sale covers the local days that it touches, but not the one whose midnight ends it', () => {
  const times = { startsAt: '2027-01-31T03:00:00.000Z', endsAt: '2027-02-02T08:00:00.000Z' };
  const sales = [
    row('saleEvents', 's', { name: 'Sale', kind: 'drop', url: 'https://box.example', ...times }),
  ];
  expect(days('2027-01', { sales }, 'America/Los_Angeles')).toEqual(['30 drop', '31 drop']);
  expect(days('2027-02', { sales }, 'America/Los_Angeles')).toEqual(['01 drop']);
});
