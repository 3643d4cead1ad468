import { type Face, FACES, type Photo } from '@bookbox/schemas';

export type FaceSet<P> = Partial<Record<Face, P>>;

/** Each copy's photos by face. Of two of one face, every device shows the later. */
export function indexPhotos(photos: readonly Photo[]): Map<string, FaceSet<Photo>> {
  const order = ({ takenAt, id }: Photo): string => `${takenAt ?? ''} ${id}`;
  const sets = new Map<string, FaceSet<Photo>>();
  for (const photo of photos) {
    const set = sets.get(photo.copyId) ?? {};
    const rival = set[photo.face];
    if (!rival || order(photo) > order(rival)) set[photo.face] = photo;
    sets.set(photo.copyId, set);
  }
  return sets;
}

export function coverPhoto<P>(set: FaceSet<P>): P | undefined {
  return set.jacket_front ?? set.bare_front;
}

export function nextMissingFace(set: FaceSet<unknown>, after: Face): Face | undefined {
  return FACES.slice(FACES.indexOf(after) + 1).find((face) => !set[face]);
}

/** Carries on after the last face taken, since a gap before it was skipped on purpose. */
export function faceToResume(set: FaceSet<unknown>): Face {
  const last = FACES.filter((face) => set[face]).pop();
  return (last && nextMissingFace(set, last)) ?? FACES.find((face) => !set[face]) ?? FACES[0];
}

/** The server's verdict, allowing for a change of mind that it has not heard of yet. */
export function sharingStatus({ shared, reviewStatus }: Photo): Photo['reviewStatus'] {
  if (!shared) return 'private';
  return reviewStatus === 'private' ? 'pending' : reviewStatus;
}
