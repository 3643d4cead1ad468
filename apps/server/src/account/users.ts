import { isMemberAt } from '@bookbox/rules';
import type { Account } from '@bookbox/schemas';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { type StoredUser, users } from '../db/schema/users';
import { signedOut } from '../http/refusal';
import type { Services } from '../services';

export function toAccount(user: StoredUser, now: number): Account {
  const { id, email, role, memberUntil, createdAt } = user;
  const isMember = isMemberAt(memberUntil, now);
  return { id, email, role, isMember, memberUntil, createdAt };
}

export function readAccount({ db, now }: Services, userId: string): Account {
  const user = db.select().from(users).where(eq(users.id, userId)).get();
  if (!user) throw signedOut();
  return toAccount(user, now());
}

export function findUserByEmail({ db }: Services, email: string): StoredUser | undefined {
  return db.select().from(users).where(eq(users.email, email)).get();
}

export function findOrCreateUser(services: Services, email: string): StoredUser {
  const known = findUserByEmail(services, email);
  if (known) return known;
  const createdAt = new Date(services.now()).toISOString();
  const user: StoredUser = {
    id: randomUUID(),
    email,
    role: 'collector',
    memberUntil: null,
    createdAt,
  };
  services.db.insert(users).values(user).run();
  return user;
}

export function setStanding(
  { db }: Services,
  userId: string,
  standing: Partial<Pick<StoredUser, 'role' | 'memberUntil'>>,
): void {
  db.update(users).set(standing).where(eq(users.id, userId)).run();
}
