import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../src/limits';
import { serverForTest } from './support/forTest';

const email = 'ada@example.com';

async function onPhone() {
  const server = serverForTest();
  return {
    ...server,
    ada: await server.signIn(email),
    refresh: (refreshToken: string) => server.stranger.post('/auth/refresh', { refreshToken }),
    me: async (token: string) =>
      (await server.fetch('/me', { headers: { authorization: `Bearer ${token}` } })).status,
  };
}

async function inBrowser(headers = {}) {
  const server = serverForTest();
  await server.stranger.post('/auth/code', { email });
  const body = { email, code: server.codeFor(email), cookie: true };
  return {
    ...server,
    verified: await server.stranger.send('POST', '/auth/verify', body, headers),
    post: (path: string, cookie: string) => server.stranger.send('POST', path, {}, { cookie }),
  };
}

const cookieOf = ({ headers }: { headers: Headers }) => headers.get('set-cookie')!.split(';')[0]!;

test('an access token expires after 15 minutes, even once it is cached', async () => {
  const { ada, me, clock, refresh } = await onPhone();
  expect(await me(ada.accessToken)).toBe(200);
  clock.advance(15 * MINUTE);
  expect(await me(ada.accessToken)).toBe(401);
  expect(await me((await refresh(ada.refreshToken)).body.accessToken)).toBe(200);
});

test('altered, foreign and swapped tokens are refused, and end no session', async () => {
  const { ada, me, refresh } = await onPhone();
  const elsewhere = await serverForTest().signIn(email);
  for (const token of ['', ada.refreshToken, elsewhere.accessToken, `${ada.accessToken}x`]) {
    expect(await me(token)).toBe(401);
  }
  const ahead = ada.refreshToken.replace('.0.', '.1.');
  for (const token of ['', ada.accessToken, elsewhere.refreshToken, ahead]) {
    expect((await refresh(token)).status).toBe(401);
  }
  expect((await refresh(ada.refreshToken)).status).toBe(200);
});

test('a refresh survives lost replies, however long the retry takes', async () => {
  const { ada, refresh, faults, clock } = await onPhone();
  faults.play('drop', { times: 2 });
  await expect(refresh(ada.refreshToken)).rejects.toThrow();
  await expect(refresh(ada.refreshToken)).rejects.toThrow();
  clock.advance(30 * DAY);
  const { refreshToken } = (await refresh(ada.refreshToken)).body;
  expect(refreshToken).not.toBe(ada.refreshToken);
  expect((await refresh(refreshToken)).status).toBe(200);
});

test('a token used after its successor ends that session only', async () => {
  const { ada, refresh, me, signIn } = await onPhone();
  const tablet = await signIn(email);
  const second = (await refresh(ada.refreshToken)).body;
  const third = (await refresh(second.refreshToken)).body;
  expect((await refresh(ada.refreshToken)).status).toBe(401);
  expect((await refresh(third.refreshToken)).status).toBe(401);
  expect(await me(third.accessToken)).toBe(401);
  expect(await me(tablet.accessToken)).toBe(200);
});

test('a session ends after a year without use', async () => {
  const { ada, refresh, clock } = await onPhone();
  clock.advance(364 * DAY);
  const { refreshToken } = (await refresh(ada.refreshToken)).body;
  clock.advance(364 * DAY);
  const renewed = await refresh(refreshToken);
  expect(renewed.status).toBe(200);
  clock.advance(366 * DAY);
  expect((await refresh(renewed.body.refreshToken)).status).toBe(401);
});

test('logout stops both tokens at once', async () => {
  const { ada, refresh, me, stranger } = await onPhone();
  expect(await me(ada.accessToken)).toBe(200);
  await stranger.post('/auth/logout', { refreshToken: ada.refreshToken });
  expect(await me(ada.accessToken)).toBe(401);
  expect((await refresh(ada.refreshToken)).status).toBe(401);
});

test('the browser’s refresh token is only ever in an HttpOnly cookie', async () => {
  const { verified, post } = await inBrowser({ 'x-forwarded-proto': 'https' });
  expect(verified.headers.get('set-cookie')).toMatch(
    /Path=\/auth; HttpOnly; Secure; SameSite=Strict/,
  );
  expect(verified.body.refreshToken).toBeUndefined();
  const refreshed = await post('/auth/refresh', cookieOf(verified));
  expect(Object.keys(refreshed.body)).toEqual(['accessToken', 'account']);

  expect(cookieOf(await post('/auth/logout', cookieOf(refreshed)))).toBe('bookbox_refresh=');
  expect((await post('/auth/refresh', cookieOf(refreshed))).status).toBe(401);
});

test('tabs that refresh together, in any order, all get the same new cookie', async () => {
  const { verified, post, clock } = await inBrowser();
  clock.advance(DAY);
  const old = cookieOf(verified);
  const rotated = cookieOf(await post('/auth/refresh', old));
  expect(rotated).not.toBe(old);
  for (const sent of [rotated, old, rotated, old]) {
    expect(cookieOf(await post('/auth/refresh', sent))).toBe(rotated);
  }
});

test('a plain HTML form cannot use the cookie', async () => {
  const { verified, fetch, post } = await inBrowser();
  const headers = { cookie: cookieOf(verified), 'content-type': 'text/plain' };
  expect((await fetch('/auth/logout', { method: 'POST', headers, body: '{}' })).status).toBe(415);
  expect((await post('/auth/refresh', cookieOf(verified))).status).toBe(200);
});
