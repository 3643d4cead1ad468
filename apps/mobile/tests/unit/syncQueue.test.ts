import { expect, test, vi } from 'vitest';
import { join } from 'node:path';
import { openDatabase } from '../../../server/src/db/open';
import { createTestServer } from '../../../server/tests/support';
import { addShelf, createWorld, editBox } from './support/world';

const push = /push/;

test.each([401, 408, 429, 500, 503, 'offline', 'drop'] as const)(
  '%s keeps the edit',
  async (fault) => {
    const world = createWorld();
    const [a, b] = await world.pair();
    await a.save(editBox({ price: 1 }));
    world.server.faults.play(fault, { match: push });
    expect(await a.sync()).toBe(false);
    expect(a.state().queue).toHaveLength(1);
    expect(a.rows('subscriptions')).toMatchObject([{ price: 1 }]);

    world.server.faults.clear();
    await world.syncAll(await world.start(a), b);
    expect(b.rows('subscriptions')).toMatchObject([{ price: 1 }]);
    expect(a.rejections).toEqual([]);
  },
);

test('a 4xx drops only the edit at fault', async () => {
  const world = createWorld();
  const [a] = await world.pair();
  await a.save(editBox({ price: 1 }));
  await a.save(editBox({ name: 'Kept' }));
  world.server.faults.play(422, { match: push, times: 2 });
  expect(await a.sync()).toBe(true);
  expect(a.rows('subscriptions')).toMatchObject([{ price: 2700, name: 'Kept' }]);
  expect(a.rejections).toMatchObject([{ status: 422 }]);
});

test('a Wi-Fi login page neither drops an edit nor ends the session', async () => {
  const world = createWorld();
  const [a] = await world.pair();
  await a.save(editBox({ price: 1 }));
  for (const status of [200, 401, 403]) {
    const page = () =>
      new Response('<p>Log in', { status, headers: { 'content-type': 'text/html' } });
    vi.spyOn(world.server, 'fetch').mockImplementation(async () => page());
    expect(await a.sync()).toBe(false);
    expect(await (await world.start(a)).sync()).toBe(false);
  }
  expect((await world.start(a)).state().queue).toHaveLength(1);
  expect(a.session.identity).not.toBeNull();
});

test('failures are retried unasked, each with a longer backoff', async () => {
  const world = createWorld();
  const asked: number[] = [];
  const a = await world.addDevice((failures) => asked.push(failures));
  await a.save(addShelf('Fantasy'));
  world.server.faults.play(503, { match: push, times: 3 });
  await a.sync();
  await expect.poll(() => a.state().queue, { timeout: 20_000 }).toEqual([]);
  expect(asked).toEqual([1, 2, 3]);
});

test('requests that meet an expired token together share one refresh', async () => {
  const world = createWorld();
  const a = await world.addDevice();
  world.wait(3600);
  world.server.faults.seen.length = 0;
  await Promise.all([1, 2, 3, 4].map(() => a.http.get('/me')));
  expect(world.server.faults.seen.filter((line) => /refresh/.test(line))).toHaveLength(1);
});

test.each([400, 404, 429, 500, 'offline', 'drop'] as const)(
  'a refresh that meets %s keeps the session and the edit',
  async (fault) => {
    const world = createWorld();
    const [a] = await world.pair();
    world.wait(3600);
    await a.save(editBox({ price: 1 }));
    world.server.faults.play(fault, { match: /refresh/ });
    expect(await a.sync()).toBe(false);
    world.server.faults.clear();
    expect(await a.sync()).toBe(true);
    expect(a.rows('subscriptions')).toMatchObject([{ price: 1 }]);
  },
);

test('a token that turns out to be another account’s sends nothing', async () => {
  const world = createWorld();
  const a = await world.addDevice();
  await a.save(addShelf('Private'));
  const bea = await world.server.signIn('bea@example.com');
  a.session.token = bea.refreshToken;
  const restarted = await world.start(a);
  expect(await restarted.sync()).toBe(false);
  expect(a.session.identity).toBeNull();
  expect(restarted.state().queue).toHaveLength(1);
  expect((await bea.get('/shelves')).body.items).toEqual([]);
});

test('a pull fetches only what changed', async () => {
  const world = createWorld();
  const [a, b] = await world.pair();
  await a.save(addShelf('Fantasy'));
  await a.sync();
  const { cursor } = b.state().position!;
  const { data } = await b.http.get('/sync/changes', { params: { cursor } });
  expect(Object.keys(data.records)).toEqual(['shelves']);
});

test('a restart keeps a cursor, and a restore from backup resets it', async () => {
  const world = createWorld();
  const [a, b] = await world.pair();
  const first = world.server;
  const backup = join(first.services.settings.dataDir, 'backup.db');
  await first.services.db.$client.backup(backup);
  await a.save(addShelf('Lost'));
  await a.sync();
  const startOn = (db = first.services.db) =>
    createTestServer({ now: first.clock.now(), services: { db, secret: first.services.secret } });

  const restarted = (world.server = startOn());
  const { cursor } = a.state().position!;
  expect((await a.http.get('/sync/changes', { params: { cursor } })).data.reset).toBe(false);

  world.server = startOn(openDatabase(backup));
  // These reuse the sequence numbers that the first device has already passed.
  await b.save(addShelf('One'), addShelf('Two'));
  await b.sync();
  await a.save(addShelf('Unsent'));
  await a.sync();
  expect(
    a
      .rows('shelves')
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['One', 'Two', 'Unsent']);
  await Promise.all([first.close(), restarted.close()]);
});
