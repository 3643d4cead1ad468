import { type EditionQuery, type Photo, photoCreditSchema } from '@bookbox/schemas';
import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { publicPhotos, uploads } from '../db/schema/photos';
import { invalidInput, Refusal } from '../http/refusal';
import type { KindRules, RuleContext } from '../records/rules/types';
import { editionKey } from './editions';
import { withdrawPhoto } from './sharing';
import { discardUploads, findUpload } from './uploads';

type Scope = Pick<RuleContext<'photos'>, 'services' | 'store' | 'account'>;

/** A maintainer's verdict stands only while none of these changes. */
const REVIEWED = ['storageKey', 'shared', 'creditName', 'face', 'copyId'] as const;

function review(row: Photo, before: Photo | undefined): Partial<Photo> {
  if (before && REVIEWED.every((field) => row[field] === before[field])) return {};
  return { reviewStatus: row.shared && row.storageKey ? 'pending' : 'private', reviewNote: '' };
}

function claimUpload({ services, account }: Scope, photoId: string, key: string): Partial<Photo> {
  const upload = findUpload(services, key);
  if (upload?.owner !== account.id || (upload.photoId ?? photoId) !== photoId) {
    throw new Refusal(400, 'invalid', 'storageKey: There is no such unused upload of yours');
  }
  services.db.update(uploads).set({ photoId }).where(eq(uploads.storageKey, key)).run();
  return { width: upload.width, height: upload.height };
}

export const photoRules: KindRules<'photos'> = {
  serverFields: ['reviewStatus', 'reviewNote'],
  beforeWrite(context) {
    const { row, before } = context;
    const { error } = photoCreditSchema.safeParse(row);
    if (row.shared && error) throw invalidInput(error);
    const size = row.storageKey ? claimUpload(context, row.id, row.storageKey) : {};
    return { ...size, ...review(row, before) };
  },
  afterWrite({ services, row, before }) {
    if (!before?.storageKey) return;
    if (row.reviewStatus !== 'approved') withdrawPhoto(services, before.storageKey);
    if (row.storageKey !== before.storageKey) {
      discardUploads(services, eq(uploads.storageKey, before.storageKey));
    }
  },
  afterDelete({ services, row }) {
    if (row.storageKey) discardUploads(services, eq(uploads.storageKey, row.storageKey));
  },
};

function reviewAgain({ services, store, account }: Scope, photos: Photo[]): void {
  for (const { id, storageKey, reviewStatus } of photos) {
    if (reviewStatus !== 'approved') continue;
    withdrawPhoto(services, storageKey!);
    store.setFields(account.id, 'photos', id, { reviewStatus: 'pending' });
  }
}

/** Photos were approved as one edition's, so they return to the queue when it becomes another. */
export const photographedCopyRules: KindRules<'copies'> = {
  afterWrite(context) {
    const { store, account, row, before } = context;
    if (!before || before.editionId === row.editionId) return;
    reviewAgain(context, store.childrenOf(account.id, 'photos', row.id));
  },
};

export const photographedEditionRules: KindRules<'editions'> = {
  afterWrite(context) {
    const { services, store, account, row, before } = context;
    const keyOf = (edition: EditionQuery) => editionKey(store, edition);
    if (!before || isDeepStrictEqual(keyOf(before), keyOf(row))) return;
    const photos = services.db
      .select({ id: uploads.photoId })
      .from(publicPhotos)
      .innerJoin(uploads, eq(uploads.storageKey, publicPhotos.storageKey))
      .where(eq(uploads.owner, account.id))
      .all()
      .map(({ id }) => store.get(account.id, 'photos', id!)!)
      .filter(({ copyId }) => store.get(account.id, 'copies', copyId)?.editionId === row.id);
    reviewAgain(context, photos);
  },
};
