import { communityPhotosSchema, type EditionQuery, type SharedPhoto } from '@bookbox/schemas';
import { useQuery } from '@tanstack/react-query';
import { http } from '../http';

const NONE: SharedPhoto[] = [];

/** Another reader's approved photos of an edition. Without an edition, nothing is asked. */
export function useCommunityPhotos(edition: EditionQuery | undefined): SharedPhoto[] {
  const { isbn, title, boxId, boxName } = edition ?? {};
  const params = { isbn, title, boxId, boxName };
  const { data } = useQuery({
    queryKey: ['communityPhotos', params],
    queryFn: async () =>
      communityPhotosSchema.parse((await http.get('/community-photos', { params })).data).photos,
    enabled: Boolean(isbn || boxId || boxName),
  });
  return data ?? NONE;
}
