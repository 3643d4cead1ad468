import { photoFiles } from '../../platform/photos/files';
import type { PhotoFiles } from '../../platform/photos/types';
import { readRecords, subscribeToRecords } from '../records';
import { onSignOut, useSession } from '../session';
import { syncNow } from '../sync';
import { accountFiles, BORROWED, fileName } from './images';
import { scheduleUploads, sendWaitingPhotos } from './uploads';

/** A file is written just before its record, here or in another tab. */
const UNCLAIMED_KEPT_MS = 60_000;
const BORROWED_KEPT_MS = 7 * 24 * 60 * 60_000;

// Registered for good: the account's background work has stopped by the time it is erased.
onSignOut(({ accountId, erased }) => erased && photoFiles(accountId).removeAll());

async function strayFiles(files: PhotoFiles): Promise<string[]> {
  const stored = await files.list();
  const wanted = new Set(
    readRecords('photos').flatMap((photo) => [fileName(photo, 'full'), fileName(photo, 'thumb')]),
  );
  return stored
    .filter(({ name, writtenAt }) => {
      const kept = name.startsWith(BORROWED) ? BORROWED_KEPT_MS : UNCLAIMED_KEPT_MS;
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
