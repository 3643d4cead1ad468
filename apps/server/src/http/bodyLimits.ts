import { bodyLimit } from 'hono/body-limit';
import type { Limits } from '../limits';
import type { Guard } from './api';
import { Refusal } from './refusal';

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
