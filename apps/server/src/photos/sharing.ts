import {
  type EditionQuery,
  FACES,
  type Photo,
  type SharedPhoto,
  sharedPhotoSchema,
} from '@bookbox/schemas';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import { publicPhotos, uploads } from '../db/schema/photos';
import { recordStore } from '../records/store';
import type { Services } from '../services';
import { editionKey } from './editions';

/** Bounds the work for a much-photographed edition: about 70 full sets, the oldest first. */
const MOST_CONSIDERED = 500;

export function publishPhoto(services: Services, storageKey: string, edition: EditionQuery): void {
  const key = editionKey(recordStore(services), edition);
  services.db
    .insert(publicPhotos)
    .values({ storageKey, ...key })
    .run();
}

export function withdrawPhoto({ db }: Services, storageKey: string): void {
  db.delete(publicPhotos).where(eq(publicPhotos.storageKey, storageKey)).run();
}

/**
 * The fullest approved set of another reader's. The box has to match, and then the ISBN, or the
 * title where one of the two has no ISBN, as many box editions do not.
 */
export function findCommunityPhotos(
  services: Services,
  readerId: string,
  edition: EditionQuery,
): SharedPhoto[] {
  const store = recordStore(services);
  const { box, isbn, title } = editionKey(store, edition);
  const byIsbn = isbn ? eq(publicPhotos.isbn, isbn) : undefined;
  const isbnUnknown = isbn ? eq(publicPhotos.isbn, '') : undefined;
  const byTitle = box && title ? and(eq(publicPhotos.title, title), isbnUnknown) : undefined;
  if (!byIsbn && !byTitle) return [];

  const found = services.db
    .select({ owner: uploads.owner, photoId: uploads.photoId })
    .from(publicPhotos)
    .innerJoin(uploads, eq(uploads.storageKey, publicPhotos.storageKey))
    .where(and(eq(publicPhotos.box, box), or(byIsbn, byTitle), ne(uploads.owner, readerId)))
    .orderBy(sql`${publicPhotos}.rowid`)
    .limit(MOST_CONSIDERED)
    .all();

  const sets = new Map<string, Map<string, Photo>>();
  for (const { owner, photoId } of found) {
    const photo = store.get(owner, 'photos', photoId!)!;
    const copy = `${owner}/${photo.copyId}`;
    sets.set(copy, (sets.get(copy) ?? new Map()).set(photo.face, photo));
  }
  const [fullest] = [...sets.values()].sort((a, b) => b.size - a.size);
  return FACES.flatMap((face) => fullest?.get(face) ?? []).map((photo) =>
    sharedPhotoSchema.parse(photo),
  );
}
