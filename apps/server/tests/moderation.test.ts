import { planTermsSchema, type SkipPolicy } from '@bookbox/schemas';
import { expect, test } from 'vitest';
import { serverForTest } from './support/forTest';

const PLAN = 'illumicrate-monthly';
const ISBN = '9780306406157';
const reveal = { boxId: 'owlcrate', month: '2027-02', kind: 'book', label: 'leak', title: 'Salt' };
const sale = {
  name: 'Spring sale',
  kind: 'warehouse_sale',
  startsAt: '2027-03-01T17:00:00.000Z',
  url: 'https://example.com/sale',
};

async function setUp() {
  const server = serverForTest();
  const collector = await server.signIn('collector@example.com');
  const other = await server.signIn('other@example.com');
  const maintainer = await server.signIn('maintainer@example.com', { role: 'maintainer' });
  const plan = async () => (await other.get(`/plans/${PLAN}`)).body;
  const queue = async () => (await maintainer.get('/moderation/queue')).body.items;
  const approveFirst = async () => maintainer.post(`/moderation/${(await queue())[0].id}/approve`);
  async function policyEdit(policy: SkipPolicy) {
    const before = planTermsSchema.parse(await plan());
    const after = { ...before, policy: { ...before.policy, ...policy } };
    return { change: { type: 'policy', planId: PLAN, before, after } };
  }
  return { collector, other, maintainer, plan, queue, approveFirst, policyEdit };
}

test.each([
  ['/boxes', 'Quillcrate', { type: 'box', box: { name: 'Quillcrate' } }],
  ['/reveals', 'Salt', { type: 'reveal', reveal }],
  ['/sale-events', 'Spring sale', { type: 'sale', sale }],
  [`/isbn/${ISBN}`, 'Tides', { type: 'edition', edition: { isbn: ISBN, title: 'Tides' } }],
])('%s shows a proposal only once it is approved', async (path, text, change) => {
  const { collector, other, queue, approveFirst } = await setUp();
  const made = await collector.post('/proposals', { id: 'p', change, status: 'approved' });
  expect(made.body.status).toBe('pending');
  for (const read of [path, '/sync/changes']) {
    expect(JSON.stringify((await other.get(read)).body)).not.toContain(text);
  }
  expect(JSON.stringify(await queue())).not.toMatch(new RegExp(`${collector.id}|collector@`));

  expect((await approveFirst()).status).toBe(204);
  expect(JSON.stringify((await other.get(path)).body)).toContain(text);
  expect((await collector.get('/proposals/p')).body.status).toBe('approved');
  expect(await queue()).toEqual([]);
});

test('a new box comes with a plan, and cannot repeat a listed one', async () => {
  const { collector, maintainer } = await setUp();
  const terms = { cadence: 'quarterly', policy: { deadlineDay: 5 } };
  const source = 'https://example.com/faq';
  await maintainer.post('/proposals', {
    change: { type: 'box', box: { name: 'Q' }, terms },
    source,
  });
  expect((await collector.get('/plans')).body.items).toContainEqual(
    expect.objectContaining({ ...terms, sources: [source] }),
  );
  const twin = await collector.post('/proposals', {
    change: { type: 'box', box: { name: 'owl crate' } },
  });
  expect(twin.body.message).toBe('OwlCrate is already in the catalog.');
});

test('a rejection is final and tells the proposer why', async () => {
  const { collector, other, maintainer, queue } = await setUp();
  await collector.post('/proposals', { id: 'p', change: { type: 'reveal', reveal } });
  const [{ id }] = await queue();
  await maintainer.post(`/moderation/${id}/reject`, { reason: 'No source' });
  expect((await maintainer.post(`/moderation/${id}/approve`)).status).toBe(404);
  await collector.patch('/proposals/p', { status: 'pending' });
  expect((await collector.get('/proposals/p')).body).toMatchObject({
    status: 'rejected',
    reason: 'No source',
  });
  expect((await other.get('/reveals')).body.items).toEqual([]);
});

test('a proposal can be withdrawn, but not changed under the maintainer', async () => {
  const { collector, maintainer, queue } = await setUp();
  await collector.post('/proposals', { id: 'p', change: { type: 'sale', sale } });
  const [{ id }] = await queue();
  const change = { type: 'sale', sale: { ...sale, url: 'https://example.org' } };
  expect((await collector.patch('/proposals/p', { change })).status).toBe(409);
  await collector.delete('/proposals/p');
  expect((await maintainer.post(`/moderation/${id}/reject`)).status).toBe(404);
});

test('only maintainers see the queue, decide, correct or remove', async () => {
  const { collector, other, maintainer, queue } = await setUp();
  await maintainer.post('/proposals', { change: { type: 'reveal', reveal } });
  const reveals = async () => (await other.get('/reveals')).body.items;
  const [{ id: corrects }] = await reveals();
  const correction = { type: 'reveal', corrects, reveal: { ...reveal, label: 'confirmed' } };
  const removal = { type: 'removal', corrects, kind: 'reveals', name: 'Salt' };

  await collector.post('/proposals', { change: { type: 'sale', sale } });
  const [{ id }] = await queue();
  const refused = await Promise.all([
    collector.get('/moderation/queue'),
    collector.post(`/moderation/${id}/approve`),
    collector.post(`/moderation/${id}/reject`),
    collector.post('/proposals', { change: correction }),
    collector.post('/proposals', { change: removal }),
  ]);
  expect(refused.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);

  await maintainer.post('/proposals', { change: correction });
  expect(await reveals()).toMatchObject([{ id: corrects, label: 'confirmed' }]);
  await maintainer.post('/proposals', { change: removal });
  expect(await reveals()).toEqual([]);
});

test('approving a policy edit keeps the old policy and an edit approved meanwhile', async () => {
  const { collector, maintainer, plan, queue, approveFirst, policyEdit } = await setUp();
  const original = (await plan()).policy;
  await collector.post('/proposals', await policyEdit({ maxSkipsPerYear: 4 }));
  const target = 'https://example.com/skip';
  await maintainer.post('/proposals', await policyEdit({ target }));

  const [{ proposal, obstacle }] = await queue();
  expect(obstacle).toBeNull();
  expect(proposal.change.before.policy).toEqual({ ...original, target });
  await approveFirst();
  const { policy, pastPolicies } = await plan();
  expect(policy).toEqual({ ...original, target, maxSkipsPerYear: 4 });
  expect(policy).toEqual(proposal.change.after.policy);
  expect(pastPolicies).toEqual([
    { until: '2027-01-10T12:00:00.000Z', policy: original },
    { until: '2027-01-10T12:00:00.000Z', policy: { ...original, target } },
  ]);
});

test.each([
  [{ maxSkipsPerYear: 4 }, { maxSkipsPerYear: 5 }],
  [{ target: 'https://example.com/skip' }, { method: 'email' as const }],
])('%o cannot be approved over %o', async (stale, newer) => {
  const { collector, maintainer, plan, queue, approveFirst, policyEdit } = await setUp();
  await collector.post('/proposals', await policyEdit(stale));
  await maintainer.post('/proposals', await policyEdit(newer));
  const before = await plan();
  expect((await queue())[0].obstacle).toContain('Another edit');
  expect((await approveFirst()).status).toBe(409);
  expect(await plan()).toEqual(before);
});

test.each([
  { type: 'sale', sale: { ...sale, url: 'http://example.com' } },
  { type: 'sale', sale: { ...sale, endsAt: '2027-02-01T00:00:00.000Z' } },
  { type: 'reveal', reveal: { ...reveal, boxId: 'unlisted' } },
  { type: 'box', box: { name: 'Q' }, terms: { policy: { timeZone: 'BST' } } },
  { type: 'edition', edition: { isbn: '9780306406158', title: 'Wrong check digit' } },
])('an unusable $type is refused', async (change) => {
  const { collector, queue } = await setUp();
  expect([400, 409]).toContain((await collector.post('/proposals', { change })).status);
  expect(await queue()).toEqual([]);
});
