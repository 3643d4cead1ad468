import { isKnownZone, likeliestZone } from '@bookbox/schemas';

const { Temporal } = globalThis as { Temporal?: { Now: { timeZoneId(): string } } };

/** Read afresh each time, because the user may have travelled. */
export function deviceZone(): string {
  // In a browser, the first use of `Intl.DateTimeFormat` takes 100 ms on a slow phone.
  const name = Temporal?.Now.timeZoneId() ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  // A bare "EST" would lose summer time.
  return isKnownZone(name) && name.includes('/') ? name : likeliestZone();
}
