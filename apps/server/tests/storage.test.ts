import * as fs from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { backUp, restore } from '../src/backup/backup';
import { openServices } from '../src/services';
import { dataPaths, parseSettings } from '../src/settings';
import { fillAccount, PRIVATE, recordsOf } from './access/owner';
import { type Caller, createCaller } from './support';
import { folderForTest, serverForTest } from './support/forTest';
import { upload } from './support/photos';

const member = { memberUntil: '2027-12-31' };

function serverOnDisk(DATA_DIR = folderForTest()) {
  const { db, secret, settings, photoStorage } = openServices(parseSettings({ DATA_DIR }));
  return { ...serverForTest({ services: { db, secret, settings, photoStorage } }), settings };
}

async function photoOf(user: Caller, storageKey: string) {
  const reply = await user.raw(`/photo-files/${storageKey}`);
  expect(reply.status).toBe(200);
  return Buffer.from(await reply.arrayBuffer());
}

function everyByteUnder(folder: string) {
  return fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => parentPath + fs.readFileSync(join(parentPath, name), 'latin1'))
    .join();
}

test('a backup of a busy server restores records, photos and sign-ins', async () => {
  const live = serverOnDisk();
  const ada = await live.signIn('ada@example.com', member);
  const storageKey = await fillAccount(ada);
  const [backup, target] = [join(folderForTest(), 'nightly'), join(folderForTest(), 'data')];

  let isDone = false;
  const backingUp = backUp(live.settings, backup).finally(() => (isDone = true));
  while (!isDone) expect((await upload(ada)).status).toBe(201);
  await backingUp;
  const saved = await recordsOf(ada);
  await ada.post('/shelves', { name: 'After the backup' });

  await restore(backup, dataPaths(target));
  const restored = serverOnDisk(target);
  const adaAgain = createCaller(restored.fetch, ada.headers);
  expect(await recordsOf(adaAgain)).toEqual(saved);
  const keys = restored.services.db.$client
    .prepare('select storage_key from uploads')
    .pluck()
    .all();
  expect(keys).toContain(storageKey);
  for (const key of keys as string[]) {
    expect(await photoOf(adaAgain, key)).toEqual(await photoOf(ada, key));
  }
});

test('a device whose token rotated after the backup stays signed in', async () => {
  const live = serverOnDisk();
  let { refreshToken } = await live.signIn('ada@example.com');
  const [backup, target] = [join(folderForTest(), 'nightly'), folderForTest()];
  await backUp(live.settings, backup);
  for (let day = 0; day < 3; day++) {
    ({ refreshToken } = (await live.stranger.post('/auth/refresh', { refreshToken })).body);
  }
  await restore(backup, dataPaths(target));
  const { stranger } = serverOnDisk(target);
  expect((await stranger.post('/auth/refresh', { refreshToken })).status).toBe(200);
});

test('backup and restore overwrite nothing, and refuse what is missing or damaged', async () => {
  const { settings } = serverOnDisk();
  const backup = dataPaths(join(folderForTest(), 'nightly'));
  const empty = dataPaths(folderForTest());
  await backUp(settings, backup.dataDir);

  await expect(backUp(settings, backup.dataDir)).rejects.toThrow('already exists');
  await expect(backUp(settings, join(settings.photosDir, 'b'))).rejects.toThrow('outside DATA_DIR');
  await expect(backUp(empty, `${backup.dataDir}2`)).rejects.toThrow('holds no Book Box data');
  await expect(restore(backup.dataDir, settings)).rejects.toThrow('already holds a database');
  fs.truncateSync(backup.databaseFile, 3 * 4096);
  await expect(restore(backup.dataDir, empty)).rejects.toThrow('is damaged');
  expect(fs.readdirSync(empty.dataDir)).toEqual([]);
});

test('on a full disk a push fails whole with 507, and succeeds when repeated', async () => {
  const { signIn, services } = serverOnDisk();
  const ada = await signIn('ada@example.com', member);
  await fillAccount(ada);
  const before = await recordsOf(ada);
  const changes = Array.from({ length: 500 }, (_, n) => {
    return { op: 'put', kind: 'editions', id: `e${n}`, fields: { title: `Book ${n}` } };
  });
  const push = { sentAt: 0, batches: [{ id: 'batch', madeAt: 0, after: 0, changes }] };

  // SQLite answers as it does for a full disk once the file may not grow.
  services.db.$client.pragma('max_page_count = 1');
  const refused = await ada.post('/sync/push', push);
  expect([refused.status, refused.body.code]).toEqual([507, 'disk_full']);
  expect(await recordsOf(ada)).toEqual(before);

  services.db.$client.pragma('max_page_count = 1000000');
  expect((await ada.post('/sync/push', push)).body.rejected).toEqual([]);
  expect((await recordsOf(ada)).records.editions).toHaveLength(501);
});

test('on a full disk an upload fails with 507, and succeeds when repeated', async () => {
  const { signIn, services } = serverOnDisk();
  const ada = await signIn('ada@example.com');
  const noSpace = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(services.photoStorage, 'save').mockRejectedValueOnce(noSpace);
  const headers = { 'idempotency-key': 'photo' };
  expect((await upload(ada, undefined, headers)).status).toBe(507);
  expect((await upload(ada, undefined, headers)).status).toBe(201);
});

test('no byte of a deleted account stays in the data directory', async () => {
  const { signIn, settings } = serverOnDisk();
  const ada = await signIn('ada@example.com', member);
  const grace = await signIn('grace@example.com');
  await grace.post('/shelves', { name: 'Hers' });
  const traces = [PRIVATE, ada.id, ada.email, await fillAccount(ada)];
  const found = () => traces.filter((trace) => everyByteUnder(settings.dataDir).includes(trace));
  expect(found()).toEqual(traces);

  expect((await ada.delete('/me')).status).toBe(204);
  expect(found()).toEqual([]);
  expect((await grace.get('/shelves')).body.items).toHaveLength(1);
});
