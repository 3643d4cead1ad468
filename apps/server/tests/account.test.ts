import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestServer, type TestServer } from './support';

let server: TestServer;
beforeEach(() => void (server = createTestServer({ now: '2027-01-10T12:00:00Z' })));
afterEach(() => server.close());

test('a new user is a collector without membership', async () => {
  const ada = await server.signIn('ada@example.com');
  expect((await ada.get('/me')).body).toEqual({
    id: ada.id,
    email: 'ada@example.com',
    role: 'collector',
    isMember: false,
    memberUntil: null,
    createdAt: '2027-01-10T12:00:00.000Z',
  });
});

test('membership lasts through its last day', async () => {
  server.clock.set('2027-01-31T23:59:00Z');
  const ada = await server.signIn('ada@example.com', { memberUntil: '2027-01-31' });
  expect((await ada.get('/me')).body.isMember).toBe(true);
  server.clock.set('2027-02-01T00:00:00Z');
  expect((await ada.get('/me')).body.isMember).toBe(false);
});

test('deleting the account stops every device at once', async () => {
  const phone = await server.signIn('ada@example.com');
  const tablet = await server.signIn('ada@example.com');
  expect((await tablet.get('/me')).status).toBe(200);
  expect((await phone.delete('/me')).status).toBe(204);

  const { refreshToken } = tablet;
  expect((await tablet.get('/me')).status).toBe(401);
  expect((await server.stranger.post('/auth/refresh', { refreshToken })).status).toBe(401);
  expect((await server.signIn('ada@example.com')).id).not.toBe(phone.id);
  expect((await tablet.get('/me')).status).toBe(401);
});
