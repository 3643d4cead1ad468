/** Calendar arithmetic on `yyyy-mm-dd` dates and `yyyy-mm` months, which sort as text. */

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

/** The number at these places. It cuts no text, since every cycle's dates pass through here. */
function digits(text: string, from: number, to: number): number {
  let value = 0;
  for (let at = from; at < to; at += 1) value = value * 10 + text.charCodeAt(at) - 48;
  return value;
}

/** Months since the year 0, for a month or a date. */
export function monthIndex(month: string): number {
  return digits(month, 0, 4) * 12 + digits(month, 5, 7) - 1;
}

export function monthAt(index: number): string {
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

export function addMonths(month: string, count: number): string {
  return monthAt(monthIndex(month) + count);
}

export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function dayOf(date: string): number {
  return digits(date, 8, 10);
}

export function dateIn(month: string, day: number): string {
  return `${month}-${twoDigits(day)}`;
}

/** The date's midnight as if it were in UTC. */
export function utcMidnight(date: string): number {
  return Date.UTC(digits(date, 0, 4), digits(date, 5, 7) - 1, dayOf(date));
}

const dates = new Map<number, string>();

/** Remembered, because every box asks for the same few hundred days. */
export function utcDate(instant: number): string {
  const day = Math.floor(instant / DAY_MS);
  let text = dates.get(day);
  if (text === undefined) {
    const date = new Date(instant);
    text = dateIn(monthAt(date.getUTCFullYear() * 12 + date.getUTCMonth()), date.getUTCDate());
    dates.set(day, text);
  }
  return text;
}

export function addDays(date: string, count: number): string {
  return utcDate(utcMidnight(date) + count * DAY_MS);
}

export function daysBetween(from: string, to: string): number {
  return (utcMidnight(to) - utcMidnight(from)) / DAY_MS;
}

/** The month as weeks from Monday, with null for the days of other months. */
export function weeksOf(month: string): (string | null)[][] {
  const first = dateIn(month, 1);
  const length = daysBetween(first, dateIn(addMonths(month, 1), 1));
  const lead = (new Date(utcMidnight(first)).getUTCDay() + 6) % 7;
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = week * 7 + weekday - lead + 1;
      return day >= 1 && day <= length ? dateIn(month, day) : null;
    }),
  );
}
