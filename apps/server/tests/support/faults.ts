import { setTimeout as sleep } from 'node:timers/promises';

/**
 * `offline` cuts the connection before the server sees the request, and `drop` after it has
 * handled it. A number is a status to answer with instead of handling it.
 */
export type Fault = 'slow' | 'offline' | 'drop' | number;

export interface FaultOptions {
  /** Matched against "METHOD /path". By default, everything but the browser app's files. */
  match?: RegExp;
  /** By default, until cleared. */
  times?: number;
  delayMs?: number;
}

export class ConnectionCut extends TypeError {}

export function createFaultLayer() {
  let planned: (Required<FaultOptions> & { fault: Fault })[] = [];
  /** "METHOD /path" of every request so far. */
  const seen: string[] = [];

  return {
    seen,
    play(fault: Fault, options: FaultOptions = {}) {
      planned.push({ fault, match: /^\w+ \/(?!app\/)/, times: Infinity, delayMs: 500, ...options });
    },
    clear() {
      planned = [];
    },
    async pass(request: Request, handle: () => Response | Promise<Response>) {
      const line = `${request.method} ${new URL(request.url).pathname}`;
      seen.push(line);
      const plan = planned.find(({ match, times }) => times > 0 && match.test(line));
      if (!plan) return handle();
      plan.times -= 1;
      if (typeof plan.fault === 'number') {
        const body = { code: 'played', message: `The server answered ${plan.fault}.` };
        return Response.json(body, { status: plan.fault });
      }
      if (plan.fault === 'slow') return sleep(plan.delayMs).then(handle);
      if (plan.fault === 'drop') await handle();
      throw new ConnectionCut('The connection was cut');
    },
  };
}
