import * as fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { deadlineCalendar, undecidedDeadlines } from '../../src';
import { boxAt, clockAt } from './boxes';

const clock = clockAt('2027-01-20T12:00Z', 'America/Los_Angeles');
const deadlines = undecidedDeadlines(
  [boxAt(clock, {}, { '2027-03': { decision: 'skip' } })],
  clock.now,
);
const fileOf = (some, title = 'Lantern', at = clock) =>
  deadlineCalendar(some, () => ({ title, body: title }), 9, at);
const eventsIn = (file: string) => ICAL.Component.fromString(file).getAllSubcomponents('vevent');

test('an event ends at its deadline, with an alarm at each reminder’s time', () => {
  expect(fileOf(deadlines.slice(0, 1)).split('\r\n')).toEqual(
    expect.arrayContaining([
      'UID:lantern:2027-02@bookbox',
      'DTSTART:20270131T233000Z',
      'DTEND:20270201T000000Z',
      `TRIGGER:-PT${7 * 1440 + 390}M`,
      `TRIGGER:-PT${3 * 1440 + 390}M`,
      `TRIGGER:-PT${1440 + 390}M`,
    ]),
  );
});

test('decided cycles are left out, and alarms keep their local hour through clock changes', () => {
  const events = eventsIn(fileOf(deadlines));
  expect(events[1].getFirstPropertyValue('uid')).toBe('lantern:2027-04@bookbox');
  const hours = events.flatMap((event) =>
    event.getAllSubcomponents('valarm').map((alarm) => {
      const seconds =
        event.getFirstPropertyValue('dtstart').toUnixTime() +
        alarm.getFirstPropertyValue('trigger').toSeconds();
      return new Date(seconds * 1000).toLocaleTimeString('sv', { timeZone: clock.zone });
    }),
  );
  expect(hours).toEqual(Array(events.length * 3).fill('09:00:00'));
});

test('whatever a box is called stays its title, in lines of at most 75 bytes', async () => {
  const piece = fc.constantFrom('\r\n', '\r', '\n', ';', ',', '\\', ':', 'END:VEVENT', 'é', '📚');
  await fc.assert(
    fc.property(fc.array(piece, { maxLength: 80, size: 'max' }), (pieces) => {
      const title = pieces.join('');
      const file = fileOf(deadlines.slice(0, 1), title);
      const summaries = eventsIn(file).map((event) => event.getFirstPropertyValue('summary'));
      expect(summaries).toEqual([title.replace(/[\r\n]+/g, ' ')]);
      const longest = Math.max(...file.split('\r\n').map((line) => Buffer.byteLength(line)));
      expect(longest).toBeLessThanOrEqual(75);
    }),
    { seed: 1 },
  );
});
