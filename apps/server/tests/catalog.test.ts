import { planTermsSchema } from '@bookbox/schemas';
import { expect, test } from 'vitest';
import { createApi } from '../src/app';
import { serverForTest } from './support/forTest';

async function setUp() {
  const server = serverForTest();
  const user = await server.signIn('reader@example.com', { role: 'maintainer' });
  const plan = async (id: string) => (await user.get(`/plans/${id}`)).body;
  return { server, user, plan };
}

test('every starter box has a plan, and no plan has a price or a skip link', async () => {
  const { user } = await setUp();
  const [boxes, plans] = await Promise.all([user.get('/boxes'), user.get('/plans')]);
  expect(boxes.body.items).toHaveLength(19);
  for (const { id } of boxes.body.items) {
    expect(plans.body.items).toContainEqual(expect.objectContaining({ boxId: id }));
  }
  for (const plan of plans.body.items) {
    expect(plan.defaultPrice).toBeNull();
    expect(plan.policy).not.toHaveProperty('target');
    if (Object.keys(plan.policy).length > 0) expect(plan.sources).not.toEqual([]);
  }
  expect((await user.get('/reveals')).body.items).toEqual([]);
  expect((await user.get('/sale-events')).body.items).toEqual([]);
});

test('a limit is a number, unlimited or unknown, as published', async () => {
  const { plan } = await setUp();
  expect((await plan('illumicrate-monthly')).policy).toEqual({
    method: 'portal',
    daysBeforeCharge: 1,
    timeZone: 'Europe/London',
    maxSkipsPerYear: 6,
    yearBasis: 'calendar',
    cancelAfterSkips: 7,
    cancelCounts: 'per_year',
    firstBoxUnskippable: true,
  });
  expect(await plan('evernight-quarterly')).toMatchObject({
    billingDay: 3,
    fixedMonths: [1, 4, 7, 10],
    policy: { deadlineDay: 1, maxSkipsPerYear: 2, cancelAfterSkips: 3 },
  });
  expect((await plan('owlcrate-prepaid')).policy).toMatchObject({
    method: 'email',
    maxSkipsPerYear: null,
  });
  expect((await plan('aardvark-standard')).policy).toEqual({});
});

test('a restart keeps a maintainer’s edit', async () => {
  const { server, user, plan } = await setUp();
  const before = planTermsSchema.parse(await plan('aardvark-standard'));
  const after = { ...before, policy: { maxSkipsInRow: 2 } };
  await user.post('/proposals', {
    change: { type: 'policy', planId: 'aardvark-standard', before, after },
  });
  createApi(server.services);
  expect((await plan('aardvark-standard')).policy).toEqual({ maxSkipsInRow: 2 });
});
