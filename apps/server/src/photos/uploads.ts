import { and, eq, isNull, lt, type SQL, sum } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { type Upload, uploads } from '../db/schema/photos';
import { loggable, Refusal } from '../http/refusal';
import { DAY, MEGABYTE } from '../limits';
import { recordStore } from '../records/store';
import type { Services } from '../services';
import { makeRenditions } from './renditions';

export function findUpload({ db }: Services, storageKey: string): Upload | undefined {
  return db.select().from(uploads).where(eq(uploads.storageKey, storageKey)).get();
}

/** Forgets the uploads that match, and removes their files once that is committed. */
export function discardUploads(services: Services, which: SQL): void {
  const { db, photoStorage, log } = services;
  for (const { owner, storageKey } of db.delete(uploads).where(which).returning().all()) {
    recordStore(services).afterCommit(() => {
      photoStorage
        .remove(owner, storageKey)
        .catch((error: unknown) => log.error({ error: loggable(error) }, 'photo not removed'));
    });
  }
}

function checkRoom({ db, limits }: Services, owner: string, bytes: number): void {
  const used = db
    .select({ bytes: sum(uploads.bytes) })
    .from(uploads)
    .where(eq(uploads.owner, owner))
    .get();
  if (Number(used?.bytes) + bytes <= limits.photoBytesPerUser) return;
  const limit = Math.ceil(limits.photoBytesPerUser / MEGABYTE);
  const message = `Your photos have reached the limit of ${limit} MB. Remove some to add more.`;
  throw new Refusal(409, 'photos_full', message);
}

/** Stores an image and resolves to its key. Calls must take turns, or two could pass the limit. */
export async function receiveUpload(
  services: Services,
  owner: string,
  body: Buffer,
  requestKey: string | undefined,
): Promise<string> {
  const { db, photoStorage, limits, now } = services;
  // A device that claims one too late is refused, and uploads it again.
  discardUploads(services, and(isNull(uploads.photoId), lt(uploads.receivedAt, now() - DAY))!);
  const sameRequest = and(eq(uploads.owner, owner), eq(uploads.requestKey, requestKey ?? ''));
  const earlier = db.select().from(uploads).where(sameRequest).get();
  if (earlier) return earlier.storageKey;

  const { files, width, height } = await makeRenditions(body, limits.photoPixels);
  const bytes = files.full.length + files.thumb.length;
  checkRoom(services, owner, bytes);
  const storageKey = randomUUID();
  try {
    await photoStorage.save(owner, storageKey, files);
    db.insert(uploads)
      .values({ storageKey, owner, requestKey, width, height, bytes, receivedAt: now() })
      .run();
  } catch (error) {
    await photoStorage.remove(owner, storageKey);
    throw error;
  }
  return storageKey;
}
