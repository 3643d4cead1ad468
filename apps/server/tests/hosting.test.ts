import Sqlite from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openDatabase } from '../src/db/open';
import { DEFAULT_LIMITS, MINUTE } from '../src/limits';
import { createCaller } from './support';
import { folderForTest, serverForTest } from './support/forTest';

const email = 'ada@example.com';

/** The statuses of requests for a code, each claiming to be forwarded for that address. */
async function askAs(env: Record<string, string>, forwardedFor: string[]) {
  const url = await serverForTest({ env, limits: { codesPerAddressPerHour: 1 } }).listen();
  const { send } = createCaller((path, init) => fetch(url + path, init));
  const statuses = [];
  for (const address of forwardedFor) {
    statuses.push(
      (await send('POST', '/auth/code', { email }, { 'x-forwarded-for': address })).status,
    );
  }
  return statuses;
}

test('without a proxy, X-Forwarded-For is ignored', async () => {
  expect(await askAs({}, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
});

test('behind proxies, only the entry that the outermost one added counts', async () => {
  const oneHop = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'];
  expect(await askAs({ PROXY_HOPS: '1' }, oneHop)).toEqual([200, 200, 429]);
  const twoHops = oneHop.map((chain) => `${chain}, 198.51.100.1`);
  expect(await askAs({ PROXY_HOPS: '2' }, twoHops)).toEqual([200, 200, 429]);
});

test('the addresses of one IPv6 network share a limit', async () => {
  const addresses = ['2001:db8:0:1::1', '2001:db8:0:2::1', '2001:db8:0:1::2'];
  expect(await askAs({ PROXY_HOPS: '1' }, addresses)).toEqual([200, 200, 429]);
});

test('one user’s rate limit does not slow another, and passes', async () => {
  const { signIn, clock } = serverForTest({ limits: { requestsPerUserPerMinute: 1 } });
  const [ada, grace] = [await signIn(email), await signIn('grace@example.com')];
  expect((await ada.get('/me')).status).toBe(200);
  expect((await ada.get('/me')).headers.get('retry-after')).toBe('60');
  expect((await grace.get('/me')).status).toBe(200);
  clock.advance(MINUTE);
  expect((await ada.get('/me')).status).toBe(200);
});

test('a body over the limit is refused, with the limit', async () => {
  const { signIn, stranger } = serverForTest();
  const ada = await signIn(email);
  const small = await stranger.post('/auth/code', { email: 'a'.repeat(5000) });
  expect([small.status, small.body.message]).toEqual([413, expect.stringContaining('4 KB')]);
  const large = await ada.delete('/me', 'a'.repeat(DEFAULT_LIMITS.jsonBodyBytes));
  expect([large.status, large.body.message]).toEqual([413, expect.stringContaining('4 MB')]);
  expect((await ada.get('/me')).status).toBe(200);
});

test('every refusal has one shape and the security headers', async () => {
  const { signIn, listen } = serverForTest();
  const [{ headers }, url] = [await signIn(email), await listen()];
  const json = { 'content-type': 'application/json' };
  const replies = [
    await fetch(`${url}/me`),
    await fetch(`${url}/nowhere`, { headers }),
    await fetch(`${url}/isbn/123`, { headers }),
    await fetch(`${url}/auth/code`, { method: 'POST', headers: json, body: '{"email":' }),
    await fetch(`${url}/auth/code`, { method: 'POST', headers: json, body: 'null' }),
    await fetch(`${url}/auth/code`, { method: 'POST', body: email }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([401, 404, 400, 400, 400, 415]);
  for (const reply of replies) {
    expect(await reply.json()).toEqual({ code: expect.any(String), message: expect.any(String) });
    expect(reply.headers.get('x-content-type-options')).toBe('nosniff');
    expect(reply.headers.get('cache-control')).toBe('no-store');
  }
});

test('logs hold no address, token or ISBN, even when a query fails', async () => {
  const { signIn, stranger, services, logs } = serverForTest();
  const ada = await signIn(email);
  await ada.get('/isbn/9780306406157');
  services.db.$client.exec(`create trigger broken before insert on sign_in_codes
    begin select raise(abort, 'cannot store ${email}'); end`);
  const failed = await stranger.post('/auth/code', { email });
  expect([failed.status, failed.body.code]).toEqual([500, 'server_error']);

  const logged = logs.join();
  expect(logged).toContain('"route":"/isbn/:isbn"');
  expect(logged).toContain('SQLITE_CONSTRAINT_TRIGGER');
  for (const secret of [email, ada.accessToken, ada.refreshToken, '9780306406157']) {
    expect(logged + failed.body.message).not.toContain(secret);
  }
});

test('the database on disk uses WAL and syncs every commit', () => {
  const { $client: sqlite } = openDatabase(join(folderForTest(), 'bookbox.db'));
  expect(sqlite.pragma('journal_mode', { simple: true })).toBe('wal');
  expect(sqlite.pragma('synchronous', { simple: true })).toBe(2);
  sqlite.close();
});

test('a database from a newer release is refused, untouched', () => {
  const file = join(folderForTest(), 'bookbox.db');
  openDatabase(file).$client.close();
  new Sqlite(file)
    .exec("insert into __drizzle_migrations (hash, created_at) values ('later', 4102444800000)")
    .close();
  const before = readFileSync(file);
  expect(() => openDatabase(file)).toThrow(/newer release/);
  expect(readFileSync(file).equals(before)).toBe(true);
});
