import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DAY } from '../src/limits';
import type { TestServerOptions, TestUser } from './support';
import { serverForTest } from './support/forTest';
import { addCopy, addPhoto, plainImage, putPhoto, upload } from './support/photos';

async function setUp(options?: TestServerOptions) {
  const server = serverForTest(options);
  const fileCount = async () => {
    const names = await readdir(server.services.settings.dataDir, { recursive: true });
    return names.filter((name) => name.endsWith('.jpg')).length;
  };
  return { server, fileCount, ada: await server.signIn('ada@example.com') };
}

async function download(user: TestUser, storageKey = '', size = 'full') {
  const reply = await user.raw(`/photo-files/${storageKey}?size=${size}`);
  expect(reply.headers.get('content-type')).toBe('image/jpeg');
  return sharp(await reply.arrayBuffer());
}

test('an upload is stored upright in two sizes, without its metadata', async () => {
  const { ada } = await setUp();
  const redLeftHalf = await plainImage(1500, 2000, 'red').png().toBuffer();
  const sideways = await plainImage(3000, 2000, 'blue')
    .composite([{ input: redLeftHalf, left: 0, top: 0 }])
    .withExif({ IFD0: { Artist: 'Ada' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(sideways).metadata()).exif).toBeDefined();

  const { status, body } = await upload(ada, sideways);
  expect(status).toBe(201);
  const full = await download(ada, body.storageKey);
  const { width, height, exif, xmp, icc } = await full.metadata();
  expect({ width, height, exif, xmp, icc }).toEqual({ width: 933, height: 1400 });
  const pixels = await full.raw().toBuffer();
  expect(pixels[933 * 3 - 3]).toBeGreaterThan(240);
  const thumb = await download(ada, body.storageKey, 'thumb');
  expect(await thumb.metadata()).toMatchObject({ width: 320, height: 480 });
});

test.each(['png', 'webp'] as const)('%s is accepted too', async (format) => {
  const { ada } = await setUp();
  const { body } = await upload(ada, await plainImage().toFormat(format).toBuffer());
  expect(await (await download(ada, body.storageKey)).metadata()).toMatchObject({ width: 200 });
});

test('a repeated upload gives the same key and stores nothing more', async () => {
  const { server, ada, fileCount } = await setUp();
  const send = (user: TestUser) => upload(user, undefined, { 'idempotency-key': 'photo-1' });
  const [first, second] = await Promise.all([send(ada), send(ada)]);
  expect(second).toEqual(first);
  expect(await fileCount()).toBe(2);
  const other = await send(await server.signIn('bea@example.com'));
  expect(other.body.storageKey).not.toBe(first.body.storageKey);
});

test('what is not a whole image is refused', async () => {
  const { ada, fileCount } = await setUp();
  const jpeg = await plainImage(800, 800).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cutShort = [jpeg.subarray(0, 20), jpeg.subarray(0, jpeg.length / 2)];
  for (const bytes of [Buffer.alloc(0), Buffer.from('words'), Buffer.from(svg), ...cutShort]) {
    expect(await upload(ada, bytes)).toMatchObject({ status: 415, body: { code: 'not_an_image' } });
  }
  expect(await fileCount()).toBe(0);
});

test('bytes and pixels are limited', async () => {
  const { ada } = await setUp({ limits: { uploadBodyBytes: 2 ** 20, photoPixels: 1e6 } });
  expect((await upload(ada, Buffer.alloc(2 ** 20 + 1))).body.code).toBe('too_large');
  const large = await plainImage(1001, 1000).png().toBuffer();
  expect((await upload(ada, large)).body.message).toContain('The limit is 1 megapixels');
});

test('a full account takes more photos once one is removed', async () => {
  const { server, ada } = await setUp({ limits: { photoBytesPerUser: 2000 } });
  const photo = await addPhoto(ada, (await addCopy(ada)).id, 'fore_edge');
  expect(await upload(ada)).toMatchObject({ status: 409, body: { code: 'photos_full' } });
  expect((await upload(await server.signIn('bea@example.com'))).status).toBe(201);
  await ada.delete(photo.record);
  expect((await upload(ada)).status).toBe(201);
});

test('only the owner can fetch a private photo or use its key, and only once', async () => {
  const { server, ada } = await setUp();
  const copy = await addCopy(ada);
  const { file, storageKey } = await addPhoto(ada, copy.id, 'fore_edge');
  const unclaimed = (await upload(ada)).body.storageKey;
  const mo = await server.signIn('mo@example.com', { role: 'maintainer' });
  expect((await ada.get(file)).status).toBe(200);
  expect((await mo.get(file)).status).toBe(404);
  expect((await server.stranger.get(file)).status).toBe(401);

  const fields = { face: 'top_edge', width: 1, height: 1 };
  const hers = { ...fields, copyId: (await addCopy(mo)).id, storageKey: unclaimed };
  expect(await putPhoto(mo, 'a', hers)).toContain('no such unused upload');
  expect(await putPhoto(ada, 'b', { ...fields, copyId: copy.id, storageKey })).toContain('no such');
});

test('files go with their photo, their copy and their account', async () => {
  const { ada, fileCount } = await setUp();
  const [sold, kept] = [await addCopy(ada), await addCopy(ada)];
  const photo = await addPhoto(ada, sold.id, 'fore_edge');
  await addPhoto(ada, sold.id, 'top_edge');
  await addPhoto(ada, kept.id, 'top_edge');
  await ada.delete(photo.record);
  await expect.poll(fileCount).toBe(4);
  await ada.delete(`/copies/${sold.id}`);
  await expect.poll(fileCount).toBe(2);
  await ada.delete('/me');
  expect(await fileCount()).toBe(0);
});

test('an upload that no record claims is dropped after a day', async () => {
  const { server, ada, fileCount } = await setUp();
  const claimed = await addPhoto(ada, (await addCopy(ada)).id, 'fore_edge');
  const { storageKey } = (await upload(ada)).body;
  server.clock.advance(DAY + 1);
  const later = await server.signIn('ada@example.com');
  await upload(later);
  expect((await later.get(`/photo-files/${storageKey}`)).status).toBe(404);
  expect((await later.get(claimed.file)).status).toBe(200);
  await expect.poll(fileCount).toBe(4);
});
