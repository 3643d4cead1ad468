import { utcMidnight, wallTime } from '@bookbox/rules';
import moment from 'moment';

const DATE_FORMATS = {
  short: 'D MMM',
  long: 'D MMMM',
  full: 'D MMM YYYY',
  weekday: 'ddd D MMM',
  spoken: 'dddd D MMMM YYYY',
} as const;

const MONTH_FORMATS = { short: 'MMM', name: 'MMMM', brief: 'MMM YYYY', full: 'MMMM YYYY' } as const;

const MOST_REMEMBERED = 5000;
const labels = new Map<string, string>();

/** Remembered, because a calendar or a list asks for the same few labels at every redraw. */
function inWords(wall: number, format: string): string {
  const key = `${wall} ${format}`;
  if (labels.size > MOST_REMEMBERED) labels.clear();
  const label = labels.get(key) ?? moment.utc(wall).format(format);
  labels.set(key, label);
  return label;
}

/** A `yyyy-mm-dd` date in words. */
export function dateLabel(date: string, style: keyof typeof DATE_FORMATS = 'full'): string {
  return inWords(utcMidnight(date), DATE_FORMATS[style]);
}

/** A `yyyy-mm` month in words. */
export function monthLabel(month: string, style: keyof typeof MONTH_FORMATS = 'full'): string {
  return inWords(utcMidnight(`${month}-01`), MONTH_FORMATS[style]);
}

export function timeLabel(instant: number, zone: string): string {
  return inWords(wallTime(instant, zone), 'HH:mm');
}

/** An instant as the user's local date and time: "31 January, 16:00". */
export function instantLabel(
  instant: number,
  zone: string,
  style: keyof typeof DATE_FORMATS = 'long',
): string {
  return inWords(wallTime(instant, zone), `${DATE_FORMATS[style]}, HH:mm`);
}

/** When a cycle closes. Midnight reads as 23:59, since "00:00" would name the day after. */
export function closingLabel(
  closesAt: number,
  zone: string,
  style: keyof typeof DATE_FORMATS = 'long',
): string {
  return instantLabel(timeLabel(closesAt, zone) === '00:00' ? closesAt - 1 : closesAt, zone, style);
}

/** A day of the month: "3rd". */
export function ordinalLabel(day: number): string {
  return moment.localeData().ordinal(day);
}

export function zoneLabel(zone: string): string {
  return zone.replace(/_/g, ' ');
}
