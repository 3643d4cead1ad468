import { photoFiles } from '../../platform/photos/files';
import type { PhotoFiles } from '../../platform/photos/types';
import { readRecords, subscribeToRecords } from '../records';
import { useMirrorState } from '../replica';
import { onSignOut, useSession } from '../session';
import { syncNow } from '../sync';
import { accountFiles, fileNames, isBorrowed } from './images';
import { scheduleUploads, sendWaitingPhotos } from './uploads';

/** A file is written just before its record, here or in another tab. */
const UNCLAIMED_KEPT_MS = 60_000;
const BORROWED_KEPT_MS = 7 * 24 * 60 * 60_000;

/** Removes what can be fetched again. With an edit unsent, no upload is known to be claimed. */
async function removeFetchable(files: PhotoFiles): Promise<void> {
  const isSynced = useMirrorState.getState().queue.length === 0;
  const onServer = readRecords('photos').filter(({ storageKey }) => isSynced && storageKey);
  const borrowed = (await files.list()).map(({ name }) => name).filter(isBorrowed);
  await Promise.all([...onServer.flatMap(fileNames), ...borrowed].map(files.remove));
}

// Registered for good: the account's background work has stopped by the time it is erased.
onSignOut(({ accountId, erased }) => {
  const files = photoFiles(accountId);
  return erased ? files.removeAll() : removeFetchable(files);
});

async function strayFiles(files: PhotoFiles): Promise<string[]> {
  const stored = await files.list();
  const wanted = new Set(readRecords('photos').flatMap(fileNames));
  return stored
    .filter(({ name, writtenAt }) => {
      const kept = isBorrowed(name) ? BORROWED_KEPT_MS : UNCLAIMED_KEPT_MS;
      return !wanted.has(name) && writtenAt + kept < Date.now();
    })
    .map(({ name }) => name);
}

/** Only after a full sync: before one, a missing record may simply not have arrived. */
export async function removeStrayFiles(): Promise<void> {
  const session = useSession.getState();
  const files = accountFiles();
  if ((await strayFiles(files)).length === 0 || !(await syncNow())) return;
  const strays = await strayFiles(files);
  if (useSession.getState() === session) await Promise.all(strays.map(files.remove));
}

/** Keeps the photo files on the device in step with their records, until stopped. */
export function runPhotoUpkeep(): () => void {
  // What cannot be removed now is found again at the next start.
  const tidy = (): void => void removeStrayFiles().catch(() => {});
  let photos = readRecords('photos');
  const stops = [
    scheduleUploads(),
    subscribeToRecords(() => {
      const before = photos;
      photos = readRecords('photos');
      if (photos === before) return;
      sendWaitingPhotos();
      if (photos.length < before.length) tidy();
    }),
  ];
  tidy();
  return () => stops.forEach((stop) => stop());
}
