import { eq, getTableColumns, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { toAccount } from '../account/users';
import { deviceSessions } from '../db/schema/auth';
import { users } from '../db/schema/users';
import type { Guard } from '../http/api';
import { createRateLimit } from '../http/rateLimit';
import { Refusal, signedOut } from '../http/refusal';
import { MINUTE } from '../limits';
import type { Services } from '../services';
import { type AccessClaims, verifyAccessToken } from './accessTokens';

/**
 * Sets `c.var.account`. Only the signature check is cached. The user is read each time, so that
 * a logout, a deletion or an operator's command takes effect at once.
 */
export function signedInOnly(services: Services): Guard {
  const { db, now, limits } = services;
  const verified = new LRUCache<string, AccessClaims>({ max: 10_000 });
  const countRequest = createRateLimit(limits.requestsPerUserPerMinute, MINUTE, now);
  const userOfSession = db
    .select(getTableColumns(users))
    .from(deviceSessions)
    .innerJoin(users, eq(users.id, deviceSessions.userId))
    // Without the unary plus, SQLite plans the join again for each value, at three times the cost.
    .where(eq(deviceSessions.id, sql`+${sql.placeholder('sessionId')}`))
    .prepare();

  return async (c, next) => {
    const header = c.req.header('authorization') ?? '';
    let claims = verified.get(header);
    if (!claims && /^Bearer /i.test(header)) {
      claims = await verifyAccessToken(services, header.slice('Bearer '.length));
      if (claims) verified.set(header, claims);
    }
    if (!claims || claims.expiresAt <= now()) throw signedOut();
    const user = userOfSession.get({ sessionId: claims.sessionId });
    if (!user) throw signedOut();
    countRequest(user.id);
    c.set('account', toAccount(user, now()));
    await next();
  };
}

export const maintainersOnly: Guard = async (c, next) => {
  if (c.var.account.role !== 'maintainer') {
    throw new Refusal(403, 'maintainers_only', 'Only catalog maintainers can do this.');
  }
  await next();
};
