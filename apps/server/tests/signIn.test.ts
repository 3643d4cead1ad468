import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../src/limits';
import type { TestServerOptions } from './support';
import { serverForTest } from './support/forTest';

const email = 'ada@example.com';

function start(options?: TestServerOptions) {
  const server = serverForTest(options);
  return {
    ...server,
    ask: (address = email) => server.stranger.post('/auth/code', { email: address }),
    verify: (code: string) => server.stranger.post('/auth/verify', { email, code }),
    wrongCode: () => (server.codeFor(email) === '000000' ? '000001' : '000000'),
  };
}

test('a code signs in once, and is in no reply, table or log', async () => {
  const { ask, verify, codeFor, services, logs } = start();
  const asked = await ask(' Ada@Example.com ');
  const code = codeFor(email);
  expect(asked.body).toEqual({ delivery: 'smtp' });
  expect(services.db.$client.prepare('select hash from sign_in_codes').pluck().get()).toMatch(
    /^[\w-]{43}$/,
  );

  expect((await verify(code)).body).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    account: expect.objectContaining({ email }),
  });
  expect((await verify(code)).body.code).toBe('code_expired');
  expect(logs.join()).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('a code lasts ten minutes', async () => {
  const { ask, verify, codeFor, clock } = start();
  await ask();
  clock.advance(10 * MINUTE - 1);
  expect((await verify(codeFor(email))).status).toBe(200);
  await ask();
  clock.advance(10 * MINUTE);
  expect((await verify(codeFor(email))).body.code).toBe('code_expired');
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries at once, the right code gets %i', async (tries, status) => {
  const { ask, verify, codeFor, wrongCode } = start();
  await ask();
  await Promise.all(Array.from({ length: tries }, () => verify(wrongCode())));
  expect((await verify(codeFor(email))).status).toBe(status);
});

test('only the newest code of that address works', async () => {
  const { ask, verify, codeFor } = start();
  await ask();
  const first = codeFor(email);
  await ask();
  await ask('grace@example.com');
  expect((await verify(first)).status).toBe(400);
  expect((await verify(codeFor('grace@example.com'))).status).toBe(400);
  expect((await verify(codeFor(email))).status).toBe(200);
});

test('an address gets five codes in a quarter of an hour, and twenty a day', async () => {
  const { ask, clock, mail } = start();
  for (let sent = 0; sent < 5; sent++) await ask();
  const refused = await ask();
  expect(refused.status).toBe(429);
  expect(refused.headers.get('retry-after')).toBe('900');
  expect(refused.body.message).toBe('Too many requests. Try again in 15 minutes.');

  for (let tries = 0; tries < 30; tries++) {
    clock.advance(15 * MINUTE);
    await ask();
  }
  expect(mail).toHaveLength(20);
  expect((await ask()).body.message).toBe('Too many requests. Try again in 17 hours.');
  clock.advance(DAY);
  expect((await ask()).status).toBe(200);
});

test('asking says nothing about whether the account exists', async () => {
  const { ask, signIn } = start();
  await signIn(email);
  expect((await ask()).body).toEqual((await ask('nobody@example.com')).body);
});

test.each(['', 'ada', 'ada@example.com\r\nBcc: x@example.com', 'a@example.com,b@example.com'])(
  'the address %j is refused',
  async (address) => {
    const { ask, mail } = start();
    expect((await ask(address)).body.message).toBe('email: Enter an e-mail address');
    expect(mail).toEqual([]);
  },
);

test.each(['sign_in_codes', 'users', 'device_sessions'])(
  'a commit to %s that fails is reported as the server’s failure',
  async (table) => {
    const { ask, verify, codeFor, services } = start();
    // A deferred foreign key fails at the commit, as a full disk does.
    services.db.$client.exec(`
      create table doomed (id text references users (id) deferrable initially deferred);
      create trigger doom after insert on ${table} begin insert into doomed values ('none'); end`);
    const asked = await ask();
    const reply = table === 'sign_in_codes' ? asked : await verify(codeFor(email));
    expect(reply.status).toBe(500);
  },
);
