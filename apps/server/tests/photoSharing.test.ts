import { expect, test } from 'vitest';
import { serverForTest } from './support/forTest';
import { addCopy, addPhoto, approveAll, putPhoto, upload } from './support/photos';

const EDITION = { isbn: '9780008501815', title: 'Babel', boxName: 'Moth Crate' };
const SHARED = { shared: true, creditName: 'Ada’s shelf' };

async function setUp(edition: object = EDITION) {
  const server = serverForTest();
  const ada = await server.signIn('ada@example.com');
  const bea = await server.signIn('bea@example.com');
  const mo = await server.signIn('mo@example.com', { role: 'maintainer' });
  const copy = await addCopy(ada, edition);
  const photo = await addPhoto(ada, copy.id, 'fore_edge', SHARED);
  const shown = async (query: Record<string, string> = EDITION, reader = bea) =>
    (await reader.get(`/community-photos?${new URLSearchParams(query)}`)).body.photos;
  const queue = async () => (await mo.get('/moderation/queue')).body.items;
  const status = async () => (await ada.get(photo.record)).body.reviewStatus;
  return { server, ada, bea, mo, copy, photo, shown, queue, status };
}
type Scene = Awaited<ReturnType<typeof setUp>>;

test('a shared photo is public only once approved, and shows nothing but its credit', async () => {
  const { ada, bea, mo, photo, shown, queue, status } = await setUp();
  await ada.patch(photo.record, { reviewStatus: 'approved' });
  expect(await status()).toBe('pending');
  expect(await shown()).toEqual([]);
  expect((await bea.get(photo.file)).status).toBe(404);
  expect((await mo.get(photo.file)).status).toBe(200);
  expect(await queue()).toMatchObject([{ kind: 'photo', edition: EDITION }]);

  await approveAll(mo);
  const { storageKey } = photo;
  expect(await shown()).toEqual([
    { face: 'fore_edge', storageKey, width: 200, height: 300, creditName: 'Ada’s shelf' },
  ]);
  expect((await bea.get(photo.file)).status).toBe(200);
  expect(await shown(EDITION, ada)).toEqual([]);
});

test('sharing needs a credit name, and review waits for the upload', async () => {
  const { ada, copy, queue } = await setUp();
  const fields = { copyId: copy.id, face: 'top_edge', width: 1, height: 1 };
  expect(await putPhoto(ada, 'a', { ...fields, shared: true })).toContain('name to credit');
  expect(await putPhoto(ada, 'a', { ...fields, ...SHARED })).toBeUndefined();
  expect(await queue()).toHaveLength(1);
  await ada.patch('/photos/a', (await upload(ada)).body);
  expect(await queue()).toHaveLength(2);
});

test('a rejected photo stays hidden, and its owner is told why', async () => {
  const { ada, mo, photo, shown, queue } = await setUp();
  await mo.post(`/moderation/${(await queue())[0].id}/reject`, { reason: 'Out of focus' });
  const { body } = await ada.get(photo.record);
  expect(body).toMatchObject({ reviewStatus: 'rejected', reviewNote: 'Out of focus' });
  expect(await shown()).toEqual([]);
  expect((await mo.get(photo.file)).status).toBe(404);
});

test.each<[string, (scene: Scene) => Promise<unknown>]>([
  ['withdrawing', ({ ada, photo }) => ada.patch(photo.record, { shared: false })],
  ['deleting the copy', ({ ada, copy }) => ada.delete(`/copies/${copy.id}`)],
  ['deleting the account', ({ ada }) => ada.delete('/me')],
])('%s hides an approved photo at once', async (_, change) => {
  const scene = await setUp();
  await approveAll(scene.mo);
  await change(scene);
  expect(await scene.shown()).toEqual([]);
  expect((await scene.bea.get(scene.photo.file)).status).toBe(404);
  expect(await scene.queue()).toEqual([]);
});

const CHANGES: [string, (scene: Scene) => Promise<unknown>][] = [
  ['image', async ({ ada, photo }) => ada.patch(photo.record, (await upload(ada)).body)],
  ['credit', ({ ada, photo }) => ada.patch(photo.record, { creditName: 'Another' })],
  ['box', ({ ada, copy }) => ada.patch(`/editions/${copy.editionId}`, { boxName: 'Owl Post' })],
  [
    'edition',
    async ({ ada, copy }) =>
      ada.patch(`/copies/${copy.id}`, { editionId: (await addCopy(ada)).editionId }),
  ],
];

test.each(CHANGES)('a new %s needs approval again', async (_, change) => {
  const scene = await setUp();
  await approveAll(scene.mo);
  await change(scene);
  expect(await scene.status()).toBe('pending');
  expect(await scene.shown()).toEqual([]);
  await approveAll(scene.mo);
  expect(await scene.status()).toBe('approved');
});

test.each(CHANGES)('a verdict on what was shown does not pass to a new %s', async (_, change) => {
  const scene = await setUp();
  const [{ id }] = await scene.queue();
  await change(scene);
  expect((await scene.mo.post(`/moderation/${id}/approve`)).status).toBe(404);
  expect(await scene.status()).toBe('pending');
});

test('other edits leave an approval standing', async () => {
  const { ada, mo, copy, photo, shown } = await setUp();
  await approveAll(mo);
  await ada.patch(`/copies/${copy.id}`, { signed: true });
  await ada.patch(`/editions/${copy.editionId}`, { author: 'R. F. Kuang' });
  await ada.patch(photo.record, SHARED);
  expect(await shown()).toHaveLength(1);
});

test('an edition is its box and its ISBN, or its box and title without one', async () => {
  const { mo, shown } = await setUp();
  await approveAll(mo);
  expect(await shown({ isbn: EDITION.isbn, boxName: 'moth crate', boxId: 'hers' })).toHaveLength(1);
  expect(await shown({ title: 'BABEL', boxName: 'Moth Crate' })).toHaveLength(1);
  expect(await shown({ ...EDITION, boxName: 'Owl Post' })).toEqual([]);
  expect(await shown({ ...EDITION, isbn: '9780063021426' })).toEqual([]);
  expect(await shown({ isbn: EDITION.isbn, title: 'Babel' })).toEqual([]);
});

test('a title alone names no edition', async () => {
  const { mo, shown } = await setUp({ title: 'Babel' });
  await approveAll(mo);
  expect(await shown({ title: 'Babel' })).toEqual([]);
});

test('the fullest set is shown, never a mix of two readers’', async () => {
  const { server, mo, shown } = await setUp();
  const cy = await server.signIn('cy@example.com');
  const { id } = await addCopy(cy, EDITION);
  await addPhoto(cy, id, 'top_edge', { shared: true, creditName: 'Cy' });
  await addPhoto(cy, id, 'bare_front', { shared: true, creditName: 'Cy' });
  await approveAll(mo);
  expect(await shown()).toMatchObject([{ face: 'bare_front' }, { face: 'top_edge' }]);
});
