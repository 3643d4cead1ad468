import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import type { ServerSettings } from '../settings';

/** Each of our proxies appends its peer to X-Forwarded-For. Entries before those are hearsay. */
function clientAddress(c: Context, { proxyHops }: ServerSettings): string {
  const peer = (c.env as HttpBindings | undefined)?.incoming.socket.remoteAddress ?? '';
  if (proxyHops === 0) return peer;
  return c.req.header('x-forwarded-for')?.split(',').at(-proxyHops)?.trim() || peer;
}

/** What rate limits count by. One IPv6 customer has a whole /64 of addresses. */
export function clientNetwork(c: Context, settings: ServerSettings): string {
  const address = clientAddress(c, settings);
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.toByteArray().slice(0, 8).join('.');
}

/** Needs no trust in the header: forging it only makes the forger's own cookie stricter. */
export function isHttps(c: Context): boolean {
  return c.req.header('x-forwarded-proto')?.startsWith('https') ?? false;
}
