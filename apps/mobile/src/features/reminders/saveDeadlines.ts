import { deadlineCalendar, type BoxCycle, type Clock } from '@bookbox/rules';
import { readSettings } from '../../api/records';
import { saveFile } from '../../platform/saveFile';
import { calendarWords } from './wording';

/** Offers the deadlines as a calendar file. Resolves false if the user declines it. */
export function saveDeadlines(deadlines: readonly BoxCycle[], clock: Clock): Promise<boolean> {
  const text = deadlineCalendar(
    deadlines,
    (deadline) => calendarWords(deadline, clock.zone),
    readSettings().reminderHour,
    clock,
  );
  return saveFile({ name: 'book-box-deadlines.ics', type: 'text/calendar', text });
}
