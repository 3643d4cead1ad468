import type { Pixels } from '@bookbox/imaging';
import { type Change, type Fields, type Photo, PHOTO_SIDES, PHOTO_SIZES } from '@bookbox/schemas';
import { accountFiles, fileName, fileNames } from '../../api/photos/images';
import { newId, readRecords, saveChanges } from '../../api/records';
import { encodeJpeg } from '../../platform/photos/pictures';
import { readClock } from '../../state/clock';

type Place = Pick<Photo, 'copyId' | 'face'>;

function photosOf(copyId: string): Photo[] {
  return readRecords('photos').filter((photo) => photo.copyId === copyId);
}

/** Deletes whatever the face has now, together with `changes`. */
async function clearFace({ copyId, face }: Place, changes: Change[]): Promise<boolean> {
  const files = accountFiles();
  const old = photosOf(copyId).filter((photo) => photo.face === face);
  const deletions = old.map(({ id }): Change => ({ op: 'delete', kind: 'photos', id }));
  if (!(await saveChanges([...changes, ...deletions]))) return false;
  void Promise.allSettled(old.flatMap(fileNames).map(files.remove));
  return true;
}

export function removePhoto(place: Place): Promise<boolean> {
  return clearFace(place, []);
}

/** The files are written before the record, so no record is ever without its image. */
export async function savePhoto(
  place: Place,
  image: Pixels,
  crop: Photo['crop'],
): Promise<boolean> {
  const files = accountFiles();
  const id = newId();
  for (const size of PHOTO_SIZES) {
    const bytes = await encodeJpeg(image, PHOTO_SIDES[size]);
    await files.write(fileName({ id, storageKey: null }, size), bytes);
  }
  const { shared, creditName } = photosOf(place.copyId).find((photo) => photo.shared) ?? {};
  const takenAt = new Date(readClock().now).toISOString();
  const { width, height } = image;
  const fields = { ...place, width, height, crop, takenAt, shared, creditName };
  return clearFace(place, [{ op: 'put', kind: 'photos', id, fields }]);
}

export function setSharing(
  copyId: string,
  fields: Partial<Pick<Fields<'photos'>, 'shared' | 'creditName'>>,
): Promise<boolean> {
  return saveChanges(photosOf(copyId).map(({ id }) => ({ op: 'put', kind: 'photos', id, fields })));
}
