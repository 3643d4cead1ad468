import type { Change } from '@bookbox/schemas';
import { waitFor } from '@testing-library/react-native';
import { blank } from '../../../../packages/imaging/tests/support/scenes';
import { removeStrayFiles, runPhotoUpkeep } from '../../src/api/photos/upkeep';
import { readRecords, saveChanges } from '../../src/api/records';
import { eraseDeviceData, leaveAccount } from '../../src/api/session';
import { syncNow } from '../../src/api/sync';
import { savePhoto } from '../../src/features/photos/photoEdits';
import { answerRequests, READER, signInWith } from './support/account';
import { disk, fs } from './support/blobUtil';

const COPY: Change[] = [
  { op: 'put', kind: 'editions', id: 'edition', fields: { title: 'Babel' } },
  { op: 'put', kind: 'copies', id: 'copy', fields: { editionId: 'edition' } },
];
const photograph = () => savePhoto({ copyId: 'copy', face: 'fore_edge' }, blank(4, 6), null);

/** From now on the server takes every edit, and reports the photos as they stand. */
function acceptEdits() {
  const records = { photos: readRecords('photos') };
  const page = {
    cursor: '2',
    more: false,
    reset: false,
    time: 0,
    account: READER,
    records,
    deleted: {},
  };
  answerRequests({
    replies: {
      'POST /sync/push': () => ({ stamp: 0, rejected: [] }),
      'GET /sync/changes': () => page,
    },
  });
  return syncNow();
}

test('a waiting photo is sent as JPEG under its own id, and takes the key', async () => {
  const upload = jest.fn((_request) => ({ storageKey: 'key' }));
  await signInWith(COPY, { replies: { 'POST /photos': upload } });
  await photograph();
  const stop = runPhotoUpkeep();
  await waitFor(() => expect(readRecords('photos')).toMatchObject([{ storageKey: 'key' }]));
  stop();
  const [[{ data, headers }]] = upload.mock.calls;
  expect(Buffer.from(data).toString()).toBe('jpg 4x6');
  expect(headers['Idempotency-Key']).toBe(readRecords('photos')[0].id);
  expect(upload).toHaveBeenCalledTimes(1);
});

test('a retake on a full disk leaves the earlier photo', async () => {
  await signInWith(COPY);
  await photograph();
  const before = readRecords('photos');
  fs.writeFile.mockRejectedValueOnce(new Error('No room'));
  await expect(photograph()).rejects.toThrow('No room');
  expect(readRecords('photos')).toEqual(before);
  expect(disk.size).toBe(2);
});

test('a retake of a shared photo is shared too, and takes the old one’s place', async () => {
  await signInWith(COPY);
  await photograph();
  const [{ id }] = readRecords('photos');
  await saveChanges([
    { op: 'put', kind: 'photos', id, fields: { shared: true, creditName: 'Ada' } },
  ]);
  await photograph();
  expect(readRecords('photos')).toMatchObject([
    { shared: true, creditName: 'Ada', reviewStatus: 'private' },
  ]);
  await waitFor(() => expect([...disk.keys()].filter((path) => path.includes(id))).toEqual([]));
});

test('signing out leaves only unsent photos, and deleting the account none', async () => {
  await signInWith(COPY);
  await photograph();
  const [{ id }] = readRecords('photos');
  await saveChanges([{ op: 'put', kind: 'photos', id, fields: { storageKey: 'key' } }]);
  await savePhoto({ copyId: 'copy', face: 'top_edge' }, blank(6, 4), null);
  await syncNow();
  await acceptEdits();
  await leaveAccount();
  await waitFor(() =>
    expect([...disk.keys()].map((path) => path.includes(id))).toEqual([false, false]),
  );
  await eraseDeviceData();
  expect(disk.size).toBe(0);
});

test('a file without a record goes only once the device has synced', async () => {
  await signInWith(COPY);
  await photograph();
  disk.set('/My Documents/photos-reader/own-gone.full.jpg', { data: '', writtenAt: 0 });
  for (const file of disk.values()) file.writtenAt = 0;
  await removeStrayFiles();
  expect(disk.size).toBe(3);

  await acceptEdits();
  await removeStrayFiles();
  expect([...disk.keys()].map((path) => path.includes('gone'))).toEqual([false, false]);
});
