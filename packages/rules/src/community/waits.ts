import type { Box, Waitlist } from '@bookbox/schemas';
import { compareKeys } from '../library/names';
import { daysBetween } from '../time/calendar';

/** Fewer would mislead, and would give one collector's wait away. */
export const FEWEST_WAITS = 5;

type CommunityWait = Pick<Box, 'medianWaitDays' | 'waitCount'>;

/** Up to the day the user got in, or else up to today. */
export function daysWaited({ joinedAt, admittedAt }: Waitlist, today: string): number {
  return Math.max(0, daysBetween(joinedAt, admittedAt ?? today));
}

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round(((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2);
}

/** By box, from each user's latest finished wait. A box with too few of them is left out. */
export function communityWaits(
  shared: readonly { userId: string; row: Waitlist }[],
  today: string,
): Map<string, CommunityWait> {
  const byBox = new Map<string, Map<string, Waitlist>>();
  for (const { userId, row } of shared) {
    if (!row.boxId || !row.admittedAt || row.admittedAt > today) continue;
    const byUser = byBox.get(row.boxId) ?? new Map<string, Waitlist>();
    byBox.set(row.boxId, byUser);
    if (row.admittedAt >= (byUser.get(userId)?.admittedAt ?? '')) byUser.set(userId, row);
  }
  const waits = new Map<string, CommunityWait>();
  for (const [boxId, byUser] of byBox) {
    if (byUser.size < FEWEST_WAITS) continue;
    const days = [...byUser.values()].map((entry) => daysWaited(entry, today));
    waits.set(boxId, { medianWaitDays: median(days), waitCount: days.length });
  }
  return waits;
}

/** Those still waiting first, then the most recently joined. */
export function orderWaitlists(entries: readonly Waitlist[]): Waitlist[] {
  return [...entries].sort(
    (a, b) =>
      Number(!!a.admittedAt) - Number(!!b.admittedAt) || compareKeys(b.joinedAt, a.joinedAt),
  );
}
