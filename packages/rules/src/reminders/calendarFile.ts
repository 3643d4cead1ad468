import { cycleId } from '@bookbox/schemas';
import ICAL from 'ical.js';
import { reminderTimes, type BoxCycle } from '../skips';
import { HOUR_MS } from '../time/calendar';
import type { Clock } from '../time/zones';

const EVENT_MS = HOUR_MS / 2;

// A line may hold 75 bytes, and the library does not count the space that starts a folded one.
ICAL.foldLength = 74;

const utcTime = (instant: number): string => `${new Date(instant).toISOString().slice(0, 19)}Z`;

// The format allows no control characters in text, and the library escapes only line feeds.
// eslint-disable-next-line no-control-regex
const oneLine = (text: string): string => text.replace(/[\u0000-\u001f\u007f]+/g, ' ');

/** An .ics file with an event that ends at each deadline, and an alarm for each of its reminders. */
export function deadlineCalendar(
  deadlines: readonly BoxCycle[],
  describe: (deadline: BoxCycle) => { title: string; body: string },
  hour: number,
  clock: Clock,
): string {
  const events = deadlines.map(({ box, cycle }) => {
    const { title, body } = describe({ box, cycle });
    const start = cycle.closesAt - EVENT_MS;
    const alarms = reminderTimes(cycle, box.subscription.offsets, hour, clock).map(({ at }) => [
      'valarm',
      [
        ['action', {}, 'text', 'DISPLAY'],
        ['description', {}, 'text', oneLine(title)],
        // In minutes: a day is 23 or 25 hours long when the clocks change.
        ['trigger', {}, 'duration', `-PT${Math.round((start - at) / 60_000)}M`],
      ],
      [],
    ]);
    const fields = [
      // The same in every export, so that importing again updates an event instead of doubling it.
      ['uid', {}, 'text', `${cycleId(cycle.subscriptionId, cycle.month)}@bookbox`],
      ['dtstamp', {}, 'date-time', utcTime(clock.now)],
      ['dtstart', {}, 'date-time', utcTime(start)],
      ['dtend', {}, 'date-time', utcTime(cycle.closesAt)],
      ['summary', {}, 'text', oneLine(title)],
      ['description', {}, 'text', oneLine(body)],
      ['transp', {}, 'text', 'TRANSPARENT'],
    ];
    return ['vevent', fields, alarms];
  });
  const header = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Book Box//Skip deadlines//EN'],
  ];
  return ICAL.stringify(['vcalendar', header, events]);
}
