import { zoneRules } from '@bookbox/schemas';
import { addDays, DAY_MS, dayOf, HOUR_MS, monthIndex, utcDate, utcMidnight } from './calendar';

const MINUTE_MS = 60_000;

/** When and where the user is. Rules never read the clock or the device's zone themselves. */
export interface Clock {
  now: number;
  zone: string;
}

/** The wall-clock reading in the zone, as if it were in UTC. */
export function wallTime(instant: number, zone: string): number {
  return instant - zoneRules(zone).utcOffset(instant) * MINUTE_MS;
}

export function localDate(instant: number, zone: string): string {
  return utcDate(wallTime(instant, zone));
}

export function today(clock: Clock): string {
  return localDate(clock.now, clock.zone);
}

/** A time that occurs twice gives its first occurrence; one that is skipped moves forward. */
export function instantAt(date: string, zone: string, hour = 0, minute = 0): number {
  const wall = utcMidnight(date) + hour * HOUR_MS + minute * MINUTE_MS;
  const rules = zoneRules(zone);
  const offset = rules.utcOffset(wall - DAY_MS);
  // `parse` walks through every change since the zone began, so it is asked only near one.
  const isSteady = offset === rules.utcOffset(wall + DAY_MS);
  return wall + (isSteady ? offset : rules.parse(wall)) * MINUTE_MS;
}

const dayEnds = new Map<string, Map<number, number>>();

/** The midnight that ends a date. Remembered, because every cycle of every box asks for one. */
export function endOfDay(date: string, zone: string): number {
  let ends = dayEnds.get(zone);
  if (!ends) dayEnds.set(zone, (ends = new Map()));
  // A number is found faster than newly built text, which has to be hashed.
  const day = monthIndex(date) * 32 + dayOf(date);
  let end = ends.get(day);
  if (end === undefined) ends.set(day, (end = instantAt(addDays(date, 1), zone)));
  return end;
}
