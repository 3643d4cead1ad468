import { addDays } from '@bookbox/rules';
import { expect, test } from 'vitest';
import { serverForTest } from './support/forTest';

const waitOf = (days: number, fields = {}) => ({
  id: 'wait',
  boxId: 'fairyloot',
  name: 'FairyLoot',
  joinedAt: '2025-01-01',
  admittedAt: addDays('2025-01-01', days),
  shared: true,
  ...fields,
});

async function withWaits(...lengths: number[]) {
  const server = serverForTest();
  for (const [index, days] of lengths.entries()) {
    const other = await server.signIn(`other${index}@example.com`);
    await other.post('/waitlists', waitOf(days));
  }
  const [user, onlooker] = [
    await server.signIn('a@example.com'),
    await server.signIn('b@example.com'),
  ];
  async function published() {
    const { medianWaitDays, waitCount } = (await onlooker.get('/boxes/fairyloot')).body;
    return [medianWaitDays, waitCount];
  }
  return { user, published };
}

test('the median appears with the fifth collector', async () => {
  const { user, published } = await withWaits(10, 400, 30, 200);
  expect(await published()).toEqual([null, 0]);
  await user.post('/waitlists', waitOf(90));
  expect(await published()).toEqual([90, 5]);
});

test.each([
  ['not shared', { shared: false }],
  ['not finished', { admittedAt: null }],
  ['finished in the future', { admittedAt: '2027-03-01' }],
  ['for another box', { boxId: 'owlcrate' }],
])('a wait that is %s does not count', async (_, fields) => {
  const { user, published } = await withWaits(10, 20, 30, 40);
  expect((await user.post('/waitlists', waitOf(50, fields))).status).toBe(201);
  expect(await published()).toEqual([null, 0]);
});

test('a collector counts once, with their latest wait', async () => {
  const { user, published } = await withWaits(10, 20, 100, 200, 300);
  await user.post('/waitlists', waitOf(50));
  await user.post('/waitlists', waitOf(1, { id: 'earlier' }));
  expect(await published()).toEqual([75, 6]);
});

test.each([
  ['no longer shared', 'PATCH', '/waitlists/wait', { shared: false }],
  ['deleted', 'DELETE', '/waitlists/wait', undefined],
  ['deleted with its account', 'DELETE', '/me', undefined],
])('a wait that is %s leaves the median', async (_, method, path, body) => {
  const { user, published } = await withWaits(10, 20, 30, 40);
  await user.post('/waitlists', waitOf(50));
  expect(await published()).toEqual([30, 5]);
  await user.send(method, path, body);
  expect(await published()).toEqual([null, 0]);
});

test('a wait cannot end before it began', async () => {
  const { user } = await withWaits();
  expect((await user.post('/waitlists', waitOf(-1))).status).toBe(400);
});
