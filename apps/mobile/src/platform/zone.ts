import moment from 'moment-timezone';

/** Read afresh each time, because the user may have travelled. */
export function deviceZone(): string {
  return moment.tz.guess(true);
}
