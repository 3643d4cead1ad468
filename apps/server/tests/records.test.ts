import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { recordStore } from '../src/records/store';
import { createTestServer, seedRecords, type TestServer, type TestUser } from './support';

const BOX = { name: 'Moth', price: 2700, currency: 'GBP', billingDay: 5, startedAt: '2027-01-01' };

let server: TestServer;
let ann: TestUser;
beforeEach(async () => {
  server = createTestServer({ now: '2027-01-20T12:00:00Z' });
  ann = await server.signIn('ann@example.com');
});
afterEach(() => server.close());

describe('a resource', () => {
  test('is created with defaults, patched without them, and deleted for good', async () => {
    const created = await ann.post('/subscriptions', { ...BOX, id: 'moth', offsets: [1] });
    expect(created).toMatchObject({ status: 201, body: { id: 'moth', status: 'active' } });
    const patched = await ann.patch('/subscriptions/moth', { price: 2900 });
    expect(patched.body).toEqual({ ...created.body, price: 2900 });
    expect((await ann.get('/subscriptions/moth')).body).toEqual(patched.body);

    expect((await ann.delete('/subscriptions/moth')).status).toBe(204);
    expect((await ann.delete('/subscriptions/moth')).status).toBe(204);
    expect((await ann.get('/subscriptions/moth')).status).toBe(404);
    expect((await ann.patch('/subscriptions/moth', { price: 1 })).status).toBe(404);
    expect((await ann.post('/subscriptions', { ...BOX, id: 'moth' })).status).toBe(410);
  });

  test.each([
    [{ ...BOX, billingDay: 29 }, 'billingDay: Enter a whole number from 1 to 28'],
    [{ ...BOX, price: -1 }, 'price: A price cannot be negative'],
    [{ ...BOX, id: 'a b' }, 'id: Not a valid id'],
    [[BOX], 'Send a JSON object'],
  ])('refuses %j', async (body, message) => {
    expect(await ann.post('/subscriptions', body)).toMatchObject({
      status: 400,
      body: { message },
    });
    expect((await ann.get('/subscriptions')).body.items).toEqual([]);
  });

  test('is listed a page at a time', async () => {
    for (const id of 'cab') await ann.post('/shelves', { id, name: id });
    const first = (await ann.get('/shelves?limit=2')).body;
    expect(first).toMatchObject({ items: [{ id: 'a' }, { id: 'b' }], nextCursor: 'b' });
    const second = (await ann.get('/shelves?limit=2&cursor=b')).body;
    expect(second).toMatchObject({ items: [{ id: 'c' }], nextCursor: null });
    expect((await ann.get('/shelves?limit=0')).status).toBe(400);
  });

  test('belongs to its owner alone, even under the same id', async () => {
    const bea = await server.signIn('bea@example.com');
    await ann.post('/subscriptions', { ...BOX, id: 'moth' });
    expect((await bea.get('/subscriptions')).body.items).toEqual([]);
    expect((await bea.get('/sync/changes')).body.records.subscriptions).toBeUndefined();
    for (const method of ['GET', 'DELETE', 'PATCH']) {
      const body = method === 'PATCH' ? { price: 1 } : undefined;
      expect((await bea.send(method, '/subscriptions/moth', body)).status).toBe(404);
    }
    expect((await bea.post('/cycles', { subscriptionId: 'moth', month: '2027-02' })).status).toBe(
      400,
    );
    await bea.post('/subscriptions', { ...BOX, id: 'moth', price: 1 });
    expect((await ann.get('/subscriptions/moth')).body.price).toBe(2700);
    expect((await server.stranger.get('/subscriptions')).status).toBe(401);
  });

  test('of the catalog can be read by all and written by none', async () => {
    const sale = {
      name: 'Spring',
      kind: 'drop',
      startsAt: '2027-03-01T10:00:00Z',
      url: 'https://a.example',
    };
    recordStore(server.services).putShared('saleEvents', 'spring', sale);
    expect((await ann.get('/sale-events/spring')).body).toMatchObject(sale);
    expect((await ann.patch('/sale-events/spring', { name: 'Mine' })).status).toBe(404);
    const changes = [{ op: 'delete', kind: 'saleEvents', id: 'spring' }];
    const batches = [{ id: 'b', madeAt: 0, after: 0, changes }];
    expect((await ann.post('/sync/push', { sentAt: 0, batches })).status).toBe(400);
  });

  test('is described in the OpenAPI document', async () => {
    const { paths } = (await server.stranger.get('/openapi.json')).body;
    expect(Object.keys(paths['/copies/{id}'])).toEqual(['get', 'patch', 'delete']);
    expect(Object.keys(paths['/sale-events'])).toEqual(['get']);
    expect(paths).toHaveProperty(['/sync/changes']);
  });
});

describe('the rules', () => {
  test('a cycle has one possible id, and goes only with its subscription', async () => {
    await ann.post('/subscriptions', { ...BOX, id: 'moth' });
    const cycle = { subscriptionId: 'moth', month: '2027-02' };
    expect((await ann.post('/cycles', { ...cycle, id: 'other' })).status).toBe(400);
    expect((await ann.post('/cycles', cycle)).body.id).toBe('moth:2027-02');
    expect((await ann.patch('/cycles/moth:2027-02', { month: '2027-03' })).status).toBe(400);
    expect((await ann.delete('/cycles/moth:2027-02')).status).toBe(409);

    await ann.delete('/subscriptions/moth');
    expect((await ann.post('/cycles', { ...cycle, month: '2027-03' })).status).toBe(410);
    expect((await ann.get('/cycles')).body.items).toEqual([]);
  });

  test('reviews go with their subscription and photos with their copy', async () => {
    const member = await server.signIn('cy@example.com', { memberUntil: '2028-01-01' });
    const photo = { face: 'fore_edge', width: 1, height: 1 };
    seedRecords(server.services, member.id, [
      { op: 'put', kind: 'subscriptions', id: 's', fields: BOX },
      { op: 'put', kind: 'reviews', id: 's', fields: { subscriptionId: 's', measures: ['cost'] } },
      { op: 'put', kind: 'copies', id: 'gone', fields: { editionId: 'e' } },
      { op: 'put', kind: 'copies', id: 'kept', fields: { editionId: 'e' } },
      { op: 'put', kind: 'photos', id: 'p1', fields: { ...photo, copyId: 'gone' } },
      { op: 'put', kind: 'photos', id: 'p2', fields: { ...photo, copyId: 'kept' } },
    ]);
    await member.delete('/subscriptions/s');
    await member.delete('/copies/gone');
    expect((await member.get('/sync/changes')).body.deleted).toEqual({
      subscriptions: ['s'],
      reviews: ['s'],
      copies: ['gone'],
      photos: ['p1'],
    });
  });

  test('shelf names are unique ignoring case, until the shelf is deleted', async () => {
    await ann.post('/shelves', { id: 'a', name: 'Éire' });
    expect((await ann.post('/shelves', { name: ' éIRE' })).status).toBe(409);
    expect((await ann.patch('/shelves/a', { name: 'ÉIRE' })).status).toBe(200);
    await ann.delete('/shelves/a');
    expect((await ann.post('/shelves', { name: 'Éire' })).status).toBe(201);
  });

  test('an account at its limit can still edit and delete', async () => {
    const put = (id: number) =>
      ({ op: 'put', kind: 'subscriptions', id: `${id}`, fields: BOX }) as const;
    seedRecords(
      server.services,
      ann.id,
      Array.from({ length: 500 }, (_, id) => put(id)),
    );
    expect((await ann.post('/subscriptions', BOX)).body.message).toMatch(/at most 500/);
    expect((await ann.patch('/subscriptions/1', { price: 1 })).status).toBe(200);
    await ann.delete('/subscriptions/1');
    expect((await ann.post('/subscriptions', BOX)).status).toBe(201);
  });

  test('work planned for after a commit is dropped with a rollback', () => {
    const [store, done] = [recordStore(server.services), [] as string[]];
    const failing = () => {
      store.afterCommit(() => done.push('undone'));
      throw new Error('refused');
    };
    store.transaction(() => {
      store.afterCommit(() => done.push('kept'));
      expect(() => store.transaction(failing)).toThrow('refused');
      expect(done).toEqual([]);
    });
    expect(done).toEqual(['kept']);
  });
});
