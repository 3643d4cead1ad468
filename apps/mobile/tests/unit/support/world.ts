import { type Change, cycleId, type Fields } from '@bookbox/schemas';
import { onTestFinished } from 'vitest';
import { createTestServer, type TestServerOptions } from '../../../../server/tests/support';
import { createDevice, type Device } from './device';

const BOX = { name: 'Moth', price: 2700, currency: 'GBP', billingDay: 5, startedAt: '2027-01-01' };

export const editBox = (fields: Partial<Fields<'subscriptions'>>): Change => ({
  op: 'put',
  kind: 'subscriptions',
  id: 'moth',
  fields,
});
export const addBox = editBox(BOX);

export const editCycle = (fields: Partial<Fields<'cycles'>>) =>
  ({
    op: 'put',
    kind: 'cycles',
    id: cycleId('moth', '2027-02'),
    fields: { subscriptionId: 'moth', month: '2027-02', ...fields },
  }) as const;

export const addShelf = (name: string, id = name): Change => ({
  op: 'put',
  kind: 'shelves',
  id,
  fields: { name },
});

/** The real server, and devices of one account that reach it in this process. */
export function createWorld(options?: TestServerOptions) {
  const world = {
    server: createTestServer({ now: '2027-01-20T12:00:00Z', ...options }),
    async start(device: Device) {
      const app = await device.start();
      onTestFinished(app.stop);
      return app;
    },
    /** Signed in and synced. Its clock is `clock.skew` ahead of the server's. */
    async addDevice(backoff?: (failures: number) => number) {
      const clock = { skew: 0 };
      const device = createDevice({
        server: 'http://localhost',
        now: () => world.server.clock.now() + clock.skew,
        backoff,
        fetch: async (request) => {
          const { url, method, headers } = request;
          return world.server.fetch(url, { method, headers, body: (await request.text()) || null });
        },
      });
      await world.server.stranger.post('/auth/code', { email: 'ann@example.com' });
      await device.signIn('ann@example.com', world.server.codeFor('ann@example.com'));
      const app = await world.start(device);
      await app.sync();
      return { ...app, ...device, clock };
    },
    /** Two devices that both have the box. */
    async pair() {
      const a = await world.addDevice();
      await a.save(addBox);
      await a.sync();
      return [a, await world.addDevice()] as const;
    },
    wait: (seconds = 60) => world.server.clock.advance(seconds * 1000),
    async syncAll(...apps: { sync(): Promise<boolean> }[]) {
      for (const app of [...apps, ...apps]) await app.sync();
    },
  };
  onTestFinished(() => world.server.close());
  return world;
}
