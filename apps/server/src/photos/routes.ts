import {
  type Account,
  communityPhotosSchema,
  editionQuerySchema,
  idSchema,
  PHOTO_SIZES,
  uploadReplySchema,
} from '@bookbox/schemas';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Upload } from '../db/schema/photos';
import { type Api, jsonReply } from '../http/api';
import { notFound, Refusal } from '../http/refusal';
import { recordStore } from '../records/store';
import type { Services } from '../services';
import { findCommunityPhotos } from './sharing';
import { findUpload, receiveUpload } from './uploads';

const BINARY = { schema: { type: 'string', format: 'binary' } } as const;

function maySee(services: Services, account: Account, { owner, photoId }: Upload): boolean {
  if (owner === account.id) return true;
  const status = recordStore(services).get(owner, 'photos', photoId ?? '')?.reviewStatus;
  return status === 'approved' || (status === 'pending' && account.role === 'maintainer');
}

export function addPhotoRoutes(api: Api, services: Services): void {
  const { photoStorage, limits } = services;
  // One image is decoded at a time, which bounds the memory that uploads can take.
  const inTurn = pLimit(1);
  const { 200: stored, ...refused } = jsonReply(uploadReplySchema, 'For a photo record');
  services.afterAccountDeleted.push((userId) => photoStorage.removeAll(userId));

  api.openapi(
    {
      method: 'post',
      path: '/photos',
      request: {
        headers: z.object({ 'idempotency-key': idSchema.optional() }),
        body: { content: { 'image/jpeg': BINARY, 'image/png': BINARY, 'image/webp': BINARY } },
      },
      responses: { 201: stored, ...refused },
    },
    async (c) => {
      const body = Buffer.from(await c.req.arrayBuffer());
      if (inTurn.pendingCount >= limits.uploadsWaiting) {
        throw new Refusal(503, 'busy', 'The server is busy. Try again.', { 'Retry-After': '5' });
      }
      const requestKey = c.req.valid('header')['idempotency-key'];
      const storageKey = await inTurn(receiveUpload, services, c.var.account.id, body, requestKey);
      return c.json({ storageKey }, 201);
    },
  );

  api.openapi(
    {
      method: 'get',
      path: '/photo-files/{storageKey}',
      request: {
        params: z.object({ storageKey: idSchema }),
        query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
      },
      responses: {
        200: {
          description: 'For its owner, for maintainers while it waits, and for all once approved',
          content: { 'image/jpeg': BINARY },
        },
        ...refused,
      },
    },
    async (c) => {
      const upload = findUpload(services, c.req.valid('param').storageKey);
      if (!upload || !maySee(services, c.var.account, upload)) throw notFound();
      const { size } = c.req.valid('query');
      const file = await photoStorage.read(upload.owner, upload.storageKey, size);
      if (!file) throw notFound();
      return c.body(file, 200, { 'Content-Type': 'image/jpeg' });
    },
  );

  api.openapi(
    {
      method: 'get',
      path: '/community-photos',
      request: { query: editionQuerySchema },
      responses: jsonReply(
        communityPhotosSchema,
        'Another reader’s approved photos of the edition',
      ),
    },
    (c) => {
      const photos = findCommunityPhotos(services, c.var.account.id, c.req.valid('query'));
      return c.json({ photos }, 200);
    },
  );
}
