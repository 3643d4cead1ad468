import type { Face } from '@bookbox/schemas';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Caller } from './caller';

export function plainImage(width = 200, height = 300, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function upload(user: Caller, bytes?: Uint8Array, headers = {}) {
  const reply = await user.raw('/photos', {
    method: 'POST',
    body: new Uint8Array(bytes ?? (await plainImage().jpeg().toBuffer())),
    headers: { 'content-type': 'image/jpeg', ...headers },
  });
  return { status: reply.status, body: (await reply.json()) as Record<string, string> };
}

export async function addCopy(user: Caller, edition: object = {}) {
  const editionId = (await user.post('/editions', { title: 'Babel', ...edition })).body.id;
  return (await user.post('/copies', { editionId })).body as { id: string; editionId: string };
}

/** Resolves to why the server refused the record, if it did. */
export async function putPhoto(user: Caller, id: string, fields: object) {
  const changes = [{ op: 'put', kind: 'photos', id, fields }];
  const batches = [{ id: randomUUID(), madeAt: 0, after: 0, changes }];
  const { body } = await user.post('/sync/push', { sentAt: 0, notBefore: 0, batches });
  return body.rejected[0]?.message as string | undefined;
}

export async function addPhoto(
  user: Caller,
  copyId: string,
  face: Face,
  fields = {},
  bytes?: Uint8Array,
) {
  const id = randomUUID();
  const storageKey = (await upload(user, bytes)).body.storageKey!;
  const refusal = await putPhoto(user, id, {
    copyId,
    face,
    storageKey,
    width: 1,
    height: 1,
    ...fields,
  });
  if (refusal) throw new Error(refusal);
  return { id, storageKey, record: `/photos/${id}`, file: `/photo-files/${storageKey}` };
}

export async function approveAll(maintainer: Caller) {
  for (const { id } of (await maintainer.get('/moderation/queue')).body.items) {
    await maintainer.post(`/moderation/${id}/approve`);
  }
}
