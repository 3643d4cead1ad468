import { communityWaits, utcDate } from '@bookbox/rules';
import type { Waitlist } from '@bookbox/schemas';
import { DAY } from '../limits';
import { findAcrossUsers } from '../records/acrossUsers';
import type { KindRules, RuleContext } from '../records/rules/types';
import { recordStore } from '../records/store';
import type { Services } from '../services';

const UNPUBLISHED = { medianWaitDays: null, waitCount: 0 };

/** Sets each box's median from the waits that are shared at this moment. */
export function publishWaits(services: Services): void {
  const store = recordStore(services);
  store.transaction(() => {
    const shared = findAcrossUsers(services, 'waitlists', 'shared', true);
    // It is already tomorrow for some users.
    const waits = communityWaits(shared, utcDate(services.now() + DAY));
    for (const box of store.list(null, 'boxes')) {
      store.putShared('boxes', box.id, { ...box, ...(waits.get(box.id) ?? UNPUBLISHED) });
    }
  });
}

const mayCount = (entry?: Waitlist): boolean =>
  !!(entry?.shared && entry.boxId && entry.admittedAt);

function republish({ services, row, before }: RuleContext<'waitlists'>): void {
  if (mayCount(row) || mayCount(before)) publishWaits(services);
}

export const waitlistRules: KindRules<'waitlists'> = {
  afterWrite: republish,
  afterDelete: republish,
};
