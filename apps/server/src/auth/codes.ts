import { desc, eq, lte } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { signInCodes } from '../db/schema/auth';
import { loggable, Refusal, tooManyRequests } from '../http/refusal';
import { DAY, MINUTE } from '../limits';
import type { Services } from '../services';
import { isSameSecret, seal } from './secret';

const CODE_MINUTES = 10;

function codesSentTo({ db }: Services, email: string) {
  const newestFirst = desc(signInCodes.id);
  return db.select().from(signInCodes).where(eq(signInCodes.email, email)).orderBy(newestFirst);
}

export async function sendSignInCode(services: Services, email: string): Promise<void> {
  const { db, limits, mailer, secret, log } = services;
  const now = services.now();
  db.delete(signInCodes)
    .where(lte(signInCodes.sentAt, now - DAY))
    .run();

  const sent = codesSentTo(services, email).all();
  const freeAt = (limit: number, span: number) => (sent[limit - 1]?.sentAt ?? -Infinity) + span;
  const nextAllowed = Math.max(
    freeAt(limits.codesPerEmailPerQuarterHour, 15 * MINUTE),
    freeAt(limits.codesPerEmailPerDay, DAY),
  );
  if (nextAllowed > now) throw tooManyRequests(nextAllowed - now);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const hash = seal(secret, 'code', email, code);
  // Not RETURNING with get(), where the driver drops the error of a commit that fails.
  const { lastInsertRowid } = db
    .insert(signInCodes)
    .values({ email, hash, sentAt: now, triesLeft: limits.triesPerCode })
    .run();

  try {
    await mailer.send({
      to: email,
      subject: `Your Book Box code is ${code}`,
      text: `Your Book Box code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes.\nIf you did not ask for it, you can ignore this message.\n`,
    });
  } catch (error) {
    // A code that never left neither replaces the last one nor counts towards the limit.
    db.delete(signInCodes)
      .where(eq(signInCodes.id, Number(lastInsertRowid)))
      .run();
    log.error({ error: loggable(error) }, 'mail was not sent');
    throw new Refusal(503, 'mail_failed', 'The code could not be sent. Try again in a moment.');
  }
}

/** Spends the address's newest code, or one of its tries. */
export function redeemSignInCode(services: Services, email: string, code: string): void {
  const { db, secret, now } = services;
  const newest = codesSentTo(services, email).get();
  if (!newest || newest.triesLeft === 0 || now() >= newest.sentAt + CODE_MINUTES * MINUTE) {
    throw new Refusal(400, 'code_expired', 'That code no longer works. Ask for a new one.');
  }
  const isRight = isSameSecret(seal(secret, 'code', email, code), newest.hash);
  const triesLeft = isRight ? 0 : newest.triesLeft - 1;
  db.update(signInCodes).set({ triesLeft }).where(eq(signInCodes.id, newest.id)).run();
  if (isRight) return;
  throw triesLeft > 0
    ? new Refusal(400, 'code_wrong', 'That code is not right. Check the latest e-mail.')
    : new Refusal(400, 'code_expired', 'Too many wrong tries. Ask for a new code.');
}
