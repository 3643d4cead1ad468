import type { MembershipPlan } from '@bookbox/schemas';
import moment from 'moment';
import { utcDate } from '../time/calendar';

const PLAN_MONTHS: Record<MembershipPlan, number> = { monthly: 1, annual: 12 };

/** Membership lasts through its last day in UTC, so that device and server end it together. */
export function isMemberAt(memberUntil: string | null, now: number): boolean {
  return memberUntil !== null && utcDate(now) <= memberUntil;
}

/** The last day once this plan is taken. Repeating the request adds nothing, and it never shortens. */
export function memberUntilAfter(
  plan: MembershipPlan,
  current: string | null,
  now: number,
): string {
  const until = utcDate(moment.utc(now).add(PLAN_MONTHS[plan], 'months').valueOf());
  return current !== null && current > until ? current : until;
}
