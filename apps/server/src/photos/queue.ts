import { photoItemSchema } from '@bookbox/schemas';
import { hash } from 'node:crypto';
import type { Waiting } from '../moderation/source';
import { findAcrossUsers } from '../records/acrossUsers';
import { recordStore } from '../records/store';
import type { Services } from '../services';
import { editionOf } from './editions';
import { publishPhoto } from './sharing';

export function waitingPhotos(services: Services): Waiting[] {
  const store = recordStore(services);
  const pending = findAcrossUsers(services, 'photos', 'reviewStatus', 'pending');
  return pending.flatMap(({ seq, userId, row: photo }): Waiting[] => {
    const edition = editionOf(store, userId, photo);
    if (!edition) return [];
    const id = `photo-${seq}-${hash('sha256', JSON.stringify(edition)).slice(0, 16)}`;
    return [
      {
        id,
        describe: () => photoItemSchema.parse({ kind: 'photo', id, photo, edition }),
        decide({ status, reason }) {
          store.setFields(userId, 'photos', photo.id, { reviewStatus: status, reviewNote: reason });
          if (status === 'approved') publishPhoto(services, photo.storageKey!, edition);
        },
      },
    ];
  });
}
