import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import { OperatorError } from '../operatorError';
import type { ServerSettings } from '../settings';

/** Replies are private data that a browser must never run, frame or keep, unless a route says so. */
const DEFAULT_HEADERS = new Map([
  ['Cache-Control', 'no-store'],
  ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
  ['X-Content-Type-Options', 'nosniff'],
]);

export interface Listening {
  url: string;
  /** Takes no new requests, and gives those under way `graceMs` to finish. */
  close(graceMs: number): Promise<void>;
}

export async function listen(
  fetch: Parameters<typeof getRequestListener>[0],
  { host, port }: Pick<ServerSettings, 'host' | 'port'>,
): Promise<Listening> {
  const answer = getRequestListener(fetch);
  const server = createServer({ keepAliveTimeout: 65_000 }, (request, reply) =>
    answer(request, reply.setHeaders(DEFAULT_HEADERS)),
  );
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new OperatorError(`Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`);
  });
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close(graceMs) {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
