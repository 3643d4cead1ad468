import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { deviceSessions } from '../db/schema/auth';
import { signedOut } from '../http/refusal';
import { DAY, MINUTE } from '../limits';
import type { Services } from '../services';
import { isSameSecret, seal } from './secret';

export type DeviceSession = typeof deviceSessions.$inferSelect;

/** A device that stays away for longer signs in again. */
export const SESSION_IDLE_LIMIT = 365 * DAY;

/** Derived rather than stored, so that a reply that was lost can be given again. */
export function refreshTokenOf(
  secret: Uint8Array,
  { id, generation }: Pick<DeviceSession, 'id' | 'generation'>,
): string {
  return `${id}.${generation}.${seal(secret, 'refresh', id, String(generation))}`;
}

function readRefreshToken(secret: Uint8Array, token: string) {
  const [id = '', generation] = token.split('.');
  const claim = { id, generation: Number(generation) };
  return isSameSecret(token, refreshTokenOf(secret, claim)) ? claim : undefined;
}

export function startSession({ db, now }: Services, userId: string): DeviceSession {
  const session = { id: randomUUID(), userId, generation: 0, rotatedAt: now() };
  db.insert(deviceSessions).values(session).run();
  return session;
}

/**
 * The current token rotates. The one before it gets the current one again, since its reply may
 * have been lost. Any older one has been copied, which ends the session.
 */
export function renewSession(services: Services, token: string, inCookie: boolean): DeviceSession {
  const { db, secret, now } = services;
  const claim = readRefreshToken(secret, token);
  if (!claim) throw signedOut();
  const isClaimed = eq(deviceSessions.id, claim.id);
  const session = db.select().from(deviceSessions).where(isClaimed).get();
  if (!session) throw signedOut();

  const age = now() - session.rotatedAt;
  if (claim.generation < session.generation - 1 || age > SESSION_IDLE_LIMIT) {
    endSession(services, token);
    throw signedOut();
  }
  // Tabs share a cookie and their replies land in any order, so a burst of them rotates it once.
  if (claim.generation < session.generation || (inCookie && age < MINUTE)) return session;

  // The claim is ahead of the session after a restore from backup.
  const rotated = { generation: claim.generation + 1, rotatedAt: now() };
  db.update(deviceSessions).set(rotated).where(isClaimed).run();
  return { ...session, ...rotated };
}

export function endSession({ db, secret }: Services, token: string): void {
  const claim = readRefreshToken(secret, token);
  if (claim) db.delete(deviceSessions).where(eq(deviceSessions.id, claim.id)).run();
}
