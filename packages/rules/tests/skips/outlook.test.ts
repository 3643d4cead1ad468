import { expect, it } from 'vitest';
import {
  afterSkipping,
  allowanceEvents,
  judgePencilled,
  nextSkippable,
  skipLink,
  timeToClose,
} from '../../src';
import { aBox, at, JUNE_FIRST, months } from './support';

const outlookOf = (box) => afterSkipping(box, box.toDecide.cycle, box.toDecide.verdict);

it('names the boxes that a calendar year’s last skip forces', () => {
  const policy = { maxSkipsPerYear: 2, yearBasis: 'calendar' };
  const box = aBox({
    cadence: 'quarterly',
    policy,
    decisions: { '2027-01': 'skip', '2027-04': 'keep' },
  });
  const { forced, until, left } = outlookOf(box);
  expect([months(forced), until.month, left.year]).toEqual([['2027-10'], '2028-01', 0]);
  expect(allowanceEvents(box)).toEqual([{ kind: 'reset', month: '2028-01' }]);
});

it('forces one box after a full run, and none while skips remain', () => {
  const decisions = { '2027-05': 'skip' };
  expect(months(outlookOf(aBox({ policy: { maxSkipsInRow: 2 }, decisions })).forced)).toEqual([
    '2027-07',
  ]);
  expect(outlookOf(aBox({ policy: { maxSkipsInRow: 3 }, decisions })).forced).toEqual([]);
});

it('says when a rolling skip comes back', () => {
  const box = aBox({ policy: { maxSkipsPerYear: 1 }, decisions: { '2027-03': 'skip' } });
  expect(nextSkippable(box, box.toDecide.cycle).month).toBe('2028-03');
  expect(allowanceEvents(box)).toEqual([{ kind: 'returns', month: '2028-03', usedIn: '2027-03' }]);
});

it('judges pencilled skips in order, without counting the refused', () => {
  const pencil = { pencilled: true };
  const box = aBox({
    policy: { maxSkipsInRow: 1 },
    decisions: { '2027-06': pencil, '2027-07': pencil, '2027-08': pencil },
  });
  expect([...judgePencilled(box, JUNE_FIRST.now).values()].map(({ blocks }) => blocks)).toEqual([
    [],
    ['row_limit'],
    [],
  ]);
  expect(box.toDecide.cycle.month).toBe('2027-06');
});

it.each([
  ['2027-06-05T22:01:00Z', { unit: 'minutes', count: 59, daysAway: 0 }],
  ['2027-06-04T22:30:00Z', { unit: 'hours', count: 24, daysAway: 1 }],
  ['2027-06-02T23:30:00Z', { unit: 'days', count: 2, daysAway: 2 }],
])('rounds the time left at %s down', (time, left) => {
  expect(timeToClose(Date.parse('2027-06-05T23:00:00Z'), at(time))).toEqual(left);
});

it('sends a skip to https links only', () => {
  const mail = { subject: 'Skip', body: '' };
  expect(
    skipLink({ method: 'portal', target: 'javascript:alert(1)' }, 'http://a.example', mail),
  ).toBeNull();
  expect(skipLink({}, 'https://a.example/faq', mail)).toMatchObject({
    kind: 'site',
    destination: 'a.example',
  });
  expect(skipLink({ method: 'none' }, 'https://a.example', mail)).toBeNull();
});
