import { bodyLimit } from 'hono/body-limit';
import { routePath } from 'hono/route';
import type { Limits } from '../limits';
import type { Services } from '../services';
import type { Guard } from './api';
import { Refusal } from './refusal';

/** Replies are private data that a browser must never run, frame or keep, unless a route says so. */
export const secureReplies: Guard = (c, next) => {
  c.header('Cache-Control', 'no-store');
  c.header('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");
  c.header('X-Content-Type-Options', 'nosniff');
  return next();
};

function refuseBodiesOver(maxSize: number): Guard {
  const size = maxSize < 2 ** 20 ? `${maxSize / 2 ** 10} KB` : `${maxSize / 2 ** 20} MB`;
  return bodyLimit({
    maxSize,
    onError: () => {
      throw new Refusal(413, 'too_large', `That is too large to send. The limit is ${size}.`);
    },
  });
}

/** For what strangers can reach. */
export function limitSignInBodies(limits: Limits): Guard {
  return refuseBodiesOver(limits.signInBodyBytes);
}

export function limitBodies(limits: Limits): Guard {
  const json = refuseBodiesOver(limits.jsonBodyBytes);
  const upload = refuseBodiesOver(limits.uploadBodyBytes);
  return (c, next) => {
    if (c.req.method === 'GET') return next();
    const isUpload = c.req.method === 'POST' && c.req.path === '/photos';
    return isUpload ? upload(c, next) : json(c, next);
  };
}

/** Logs the route's pattern and never its path, which can hold an ISBN or a record's id. */
export function logRequests({ log }: Services): Guard {
  return async (c, next) => {
    const start = performance.now();
    await next();
    const { status } = c.res;
    const level = status < 400 ? 'debug' : 'info';
    if (!log.isLevelEnabled(level)) return;
    const ms = Math.round(performance.now() - start);
    log[level]({ method: c.req.method, route: routePath(c, -1), status, ms }, 'request');
  };
}
