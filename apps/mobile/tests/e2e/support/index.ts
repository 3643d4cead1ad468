import type { Change, RecordKind, Row, SharedKind } from '@bookbox/schemas';
import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';
import { recordStore } from '../../../../server/src/records/store';
import {
  createTestServer,
  seedRecords,
  type TestServer,
  type TestUser,
} from '../../../../server/tests/support';
import { moveClock, signInContext } from './devices';

export { expect };
export { returnToApp } from './devices';

/** Set with `test.use`, as is Playwright's own `timezoneId` (Europe/London by default). */
interface Options {
  /** Where both clocks start. The server's stands still; the page's runs. Null is real time. */
  now: string | null;
  signedIn: boolean;
  standing: Parameters<TestServer['signIn']>[1];
}

interface Fixtures {
  /** The real server, in memory. `server.faults.play(...)` makes it slow, offline or refuse. */
  server: TestServer;
  /** Who the page is signed in as. Its own token lasts 15 minutes of the server's clock. */
  user: TestUser;
  /** Writes the user's records on the server. An open page sees them after `returnToApp`. */
  seed(changes: Change[]): Promise<void>;
  seedShared(kind: SharedKind, id: string, fields: object): void;
  /** What the server holds now. Wait for a sync with `expect.poll`. */
  stored<K extends RecordKind>(kind: K): Row<K>[];
  /** Moves the clock of the server and of every page. */
  setTime(time: string): Promise<void>;
  /** A page in another browser, signed in as the same user. */
  otherDevice(): Promise<Page>;
  contexts: { all: BrowserContext[]; add(context: BrowserContext): Promise<void> };
}

/** `page.goto('/app/')` opens the app signed in. An uncaught error in any page fails the test. */
export const test = base.extend<Options & Fixtures>({
  now: ['2027-01-20T12:00:00Z', { option: true }],
  signedIn: [true, { option: true }],
  standing: [undefined, { option: true }],

  server: async ({ now }, use) => {
    const server = createTestServer({ now: now ?? undefined });
    await use(server);
    await server.close();
  },
  baseURL: async ({ server }, use) => use(await server.listen()),
  user: async ({ server, standing }, use) =>
    use(await server.signIn('reader@example.com', standing)),

  contexts: async ({ server, now }, use) => {
    const all: BrowserContext[] = [];
    const errors: string[] = [];
    async function add(context: BrowserContext) {
      all.push(context);
      context.on('weberror', (error) => errors.push(error.error().stack ?? String(error.error())));
      // React logs what an error boundary has caught, instead of throwing it.
      context.on('console', (line) => {
        if (line.type() === 'error' && /^(Type|Range|Reference)Error: /.test(line.text()))
          errors.push(line.text());
      });
      if (now) await context.clock.install({ time: server.clock.now() });
    }
    await use({ all, add });
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
  context: async ({ context, contexts, server, user, signedIn }, use) => {
    await contexts.add(context);
    if (signedIn) await signInContext(context, await server.listen(), user);
    await use(context);
  },
  otherDevice: async ({ browser, contexts, server, user }, use) => {
    const opened: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      opened.push(context);
      await contexts.add(context);
      await signInContext(context, await server.listen(), await server.signIn(user.email));
      return context.newPage();
    });
    await Promise.all(opened.map((context) => context.close()));
  },

  seed: async ({ server, user }, use) =>
    use(async (changes) => seedRecords(server.services, user.id, changes)),
  seedShared: async ({ server }, use) => use(recordStore(server.services).putShared),
  stored: async ({ server, user }, use) => {
    const store = recordStore(server.services);
    await use((kind) => [...store.list(user.id, kind), ...store.list(null, kind)]);
  },
  setTime: async ({ server, contexts }, use) =>
    use(async (time) => {
      const from = server.clock.now();
      server.clock.set(time);
      for (const context of contexts.all) await moveClock(context, from, Date.parse(time));
    }),
});
