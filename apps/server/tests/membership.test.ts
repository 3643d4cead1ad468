import { expect, test } from 'vitest';
import { serverForTest } from './support/forTest';

const open = { env: { LOCAL_PURCHASES: 'on' } };

test('on an ordinary server nobody can grant or end their own membership', async () => {
  const server = serverForTest();
  const ada = await server.signIn('ada@example.com');
  expect((await ada.post('/membership', { plan: 'annual' })).status).toBe(403);
  expect((await ada.get('/membership')).body).toEqual({
    isMember: false,
    memberUntil: null,
    canPurchase: false,
  });

  const member = await server.signIn('bo@example.com', { memberUntil: '2027-06-30' });
  expect((await member.delete('/membership')).status).toBe(403);
  expect((await member.get('/me')).body.isMember).toBe(true);
});

test('where the operator allows it, a plan grants membership to that user alone', async () => {
  const server = serverForTest({ ...open, now: '2027-01-31T12:00:00Z' });
  const ada = await server.signIn('ada@example.com');
  const bo = await server.signIn('bo@example.com');
  const buy = async (plan: string) => (await ada.post('/membership', { plan })).body.memberUntil;

  expect(await buy('monthly')).toBe('2027-02-28');
  expect(await buy('monthly')).toBe('2027-02-28');
  expect(await buy('annual')).toBe('2028-01-31');
  expect(await buy('monthly')).toBe('2028-01-31');
  expect((await ada.post('/membership', { plan: 'lifetime' })).status).toBe(400);
  expect((await bo.get('/me')).body.isMember).toBe(false);

  expect((await ada.delete('/membership')).body.isMember).toBe(false);
  expect((await ada.get('/me')).body.isMember).toBe(false);
});

test('a review cannot be changed after the membership ends, and is kept', async () => {
  const server = serverForTest({ now: '2027-01-31T23:55:00Z' });
  const ada = await server.signIn('ada@example.com', { memberUntil: '2027-01-31' });
  const box = { name: 'Owl', price: 1, currency: 'USD', billingDay: 1, startedAt: '2027-01-01' };
  const subscriptionId = (await ada.post('/subscriptions', box)).body.id;
  const review = { subscriptionId, measures: ['cost'], scores: { cost: 4 } };
  const { id } = (await ada.post('/reviews', review)).body;

  server.clock.set('2027-02-01T00:00:00Z');
  const refused = await ada.patch(`/reviews/${id}`, { scores: { cost: 1 } });
  expect([refused.status, refused.body.code]).toEqual([403, 'members_only']);
  expect((await ada.get(`/reviews/${id}`)).body.scores).toEqual({ cost: 4 });
});
