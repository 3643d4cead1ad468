import { coverPhoto, type FaceSet, indexPhotos, perRecord } from '@bookbox/rules';
import type { Photo, SharedPhoto } from '@bookbox/schemas';
import { useMemo } from 'react';
import { useCommunityPhotos } from '../../api/photos/community';
import { usePhotoImage } from '../../api/photos/images';
import { useEditionOfCopy, useRecords } from '../../api/records';

const NO_PHOTOS: FaceSet<Photo> = {};
const indexOnce = perRecord(indexPhotos);

/** The user's own photos, by copy. */
export function usePhotoSets(): ReadonlyMap<string, FaceSet<Photo>> {
  return indexOnce(useRecords('photos'));
}

/** The user's own photos of a copy. `usePhotoImage` gives the image of each. */
export function useCopyPhotos(copyId: string): FaceSet<Photo> {
  return usePhotoSets().get(copyId) ?? NO_PHOTOS;
}

export interface ShownPhotos {
  faces: FaceSet<Photo | SharedPhoto>;
  /** Whom to credit, when the photos are another reader's. */
  credit: string | null;
}

/** The copy's own photos or, when it has none, another reader's of the same edition. */
export function useShownPhotos(copyId: string): ShownPhotos {
  const own = useCopyPhotos(copyId);
  const edition = useEditionOfCopy(copyId);
  const borrowed = useCommunityPhotos(own === NO_PHOTOS ? edition : undefined);
  return useMemo(() => {
    if (borrowed.length === 0) return { faces: own, credit: null };
    return {
      faces: Object.fromEntries(borrowed.map((photo) => [photo.face, photo])),
      credit: [...new Set(borrowed.map(({ creditName }) => creditName))].join(', '),
    };
  }, [own, borrowed]);
}

export function useCoverUri(copyId: string): string | undefined {
  return usePhotoImage(coverPhoto(useCopyPhotos(copyId)), 'thumb').uri;
}
