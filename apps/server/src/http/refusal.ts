import type { RefusalBody } from '@bookbox/schemas';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import type { z } from 'zod';

/** Throw one from any route. The message is shown to the user. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Sign in to continue.', { 'WWW-Authenticate': 'Bearer' });
}

/** Also the answer for what belongs to someone else, so that its existence stays private. */
export function notFound(message = 'There is nothing here.'): Refusal {
  return new Refusal(404, 'not_found', message);
}

export function invalidInput({ issues: [issue] }: z.ZodError): Refusal {
  const message = [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
  return new Refusal(400, 'invalid', message.slice(0, 300));
}

export function tooManyRequests(waitMs: number): Refusal {
  const minutes = Math.ceil(waitMs / 60_000);
  let wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  if (minutes > 90) wait = `${Math.ceil(minutes / 60)} hours`;
  return new Refusal(429, 'rate_limited', `Too many requests. Try again in ${wait}.`, {
    'Retry-After': String(Math.ceil(waitMs / 1000)),
  });
}

function codeOf(error: Error): string {
  if ('code' in error) return String(error.code);
  return error.cause instanceof Error ? codeOf(error.cause) : '';
}

/** Leaves out the message, which can quote a query's values or an e-mail address. */
export function loggable(error: unknown): object {
  if (!(error instanceof Error)) return { name: typeof error };
  const frames = error.stack
    ?.split(error.message)
    .at(-1)
    ?.match(/(?<=^ +at ).+/gm);
  return { name: error.name, code: codeOf(error), frames };
}

function toRefusal(error: Error, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof HTTPException) return new Refusal(error.status, 'invalid', error.message);
  log.error({ error: loggable(error) }, 'request failed');
  const code = codeOf(error);
  if (/^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ENOSPC|EDQUOT)$/.test(code)) {
    const message = 'The server has no room to save this just now. It will be tried again.';
    return new Refusal(507, 'disk_full', message, { 'Retry-After': '60' });
  }
  if (code.startsWith('SQLITE_BUSY')) {
    return new Refusal(503, 'busy', 'The server is busy. Try again.', { 'Retry-After': '1' });
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
}

export function answerErrors(log: Logger): ErrorHandler {
  return (error, c) => {
    const { status, code, message, headers } = toRefusal(error, log);
    // The route's pattern and never its path, which can hold an ISBN or a record's id.
    log.info({ method: c.req.method, route: routePath(c, -1), status, code }, 'refused');
    return c.json({ code, message } satisfies RefusalBody, status, headers);
  };
}
