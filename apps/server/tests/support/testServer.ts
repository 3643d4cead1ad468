import type { IssuedTokens } from '@bookbox/schemas';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { setStanding } from '../../src/account/users';
import { createApi } from '../../src/app';
import { openDatabase } from '../../src/db/open';
import { listen, type Listening } from '../../src/http/listen';
import { DEFAULT_LIMITS, type Limits } from '../../src/limits';
import type { Letter } from '../../src/mail/mailer';
import { folderStorage } from '../../src/photos/storage';
import type { Services } from '../../src/services';
import { parseSettings } from '../../src/settings';
import { createCaller } from './caller';
import { ConnectionCut, createFaultLayer } from './faults';

export interface TestServerOptions {
  /** Where the clock stands still. Without it, the clock follows real time until it is set. */
  now?: string | number;
  /** Settings, as the operator would give them. */
  env?: Record<string, string>;
  limits?: Partial<Limits>;
  services?: Partial<Services>;
}

/** The real server on a database in memory. Call `listen` to reach it over loopback HTTP too. */
export function createTestServer(options: TestServerOptions = {}) {
  let fixedTime = options.now === undefined ? undefined : new Date(options.now).getTime();
  const clock = {
    now: () => fixedTime ?? Date.now(),
    set: (time: string | number) => void (fixedTime = new Date(time).getTime()),
    advance: (ms: number) => clock.set(clock.now() + ms),
  };
  const mail: Letter[] = [];
  const logs: string[] = [];
  const dataDir = mkdtempSync(join(tmpdir(), 'bookbox-test-'));
  const settings = parseSettings({ DATA_DIR: dataDir, PORT: '0', ...options.env });
  const services: Services = {
    db: options.services?.db ?? openDatabase(':memory:'),
    now: clock.now,
    mailer: { delivery: 'smtp', send: async (letter) => void mail.push(letter) },
    photoStorage: folderStorage(settings.photosDir),
    settings,
    limits: { ...DEFAULT_LIMITS, ...options.limits },
    log: pino({ level: 'debug' }, { write: (line) => void logs.push(line) }),
    secret: randomBytes(32),
    afterAccountDeleted: [],
    ...options.services,
  };
  const api = createApi(services);
  const faults = createFaultLayer();
  let listening: Listening | undefined;

  /** Like the global `fetch`, but in this process. */
  async function fetchInProcess(path: string, init?: RequestInit) {
    const request = new Request(new URL(path, 'http://localhost'), init);
    return faults.pass(request, () => api.fetch(request));
  }
  const stranger = createCaller(fetchInProcess);

  function codeFor(email: string) {
    const code = mail.findLast(({ to }) => to === email.toLowerCase())?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No code was sent to ${email}`);
    return code;
  }

  /** Signs in through the real routes. The access token lasts 15 minutes of the test clock. */
  async function signIn(email: string, standing?: Parameters<typeof setStanding>[2]) {
    await stranger.post('/auth/code', { email });
    const reply = await stranger.post('/auth/verify', { email, code: codeFor(email) });
    if (reply.status !== 200) throw new Error(`Sign-in failed: ${reply.body.message}`);
    const { account, accessToken, refreshToken } = reply.body as Required<IssuedTokens>;
    if (standing) setStanding(services, account.id, standing);
    const headers = { authorization: `Bearer ${accessToken}` };
    const caller = createCaller(fetchInProcess, headers);
    return { id: account.id, email, accessToken, refreshToken, headers, ...caller };
  }

  return {
    api,
    services,
    clock,
    mail,
    logs,
    faults,
    stranger,
    codeFor,
    signIn,
    fetch: fetchInProcess,
    /** Resolves to the server's address, without a trailing slash. */
    async listen() {
      listening ??= await listen(
        (request, env) =>
          faults
            .pass(request, () => api.fetch(request, env))
            .catch((error) => {
              if (!(error instanceof ConnectionCut)) throw error;
              env.incoming.socket.destroy();
              return new Response();
            }),
        services.settings,
      );
      return listening.url;
    },
    async close() {
      await listening?.close(0);
      services.db.$client.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = ReturnType<typeof createTestServer>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;
