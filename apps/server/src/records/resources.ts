import {
  type AnyFields,
  DERIVED_IDS,
  idSchema,
  type OwnKind,
  ownSchemas,
  type RecordKind,
  recordSchemas,
} from '@bookbox/schemas';
import type { Context } from 'hono';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { type Api, type ApiEnv, emptyReply, jsonBody, jsonReply } from '../http/api';
import { invalidInput, notFound } from '../http/refusal';
import type { Services } from '../services';
import { recordStore } from './store';
import { RecordWriter } from './writer';

export const JSON_TYPE = { 'Content-Type': 'application/json' };

const listQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(5000).default(100),
  cursor: idSchema.optional(),
});
const params = z.object({ id: idSchema });

function parsed<T>(schema: z.ZodType<T>, input: unknown): T {
  const { data, error } = schema.safeParse(input);
  if (error) throw invalidInput(error);
  return data;
}

/** Left without defaults: `RecordWriter` checks the given fields against the whole record. */
async function fieldsOf(c: Context): Promise<AnyFields> {
  const body = await c.req.json().catch(() => undefined);
  return parsed(z.record(z.string(), z.unknown(), 'Send a JSON object'), body);
}

/** The REST routes of one kind. They are described apart, since they answer with stored text. */
export function addResource(api: Api, services: Services, kind: RecordKind): void {
  const store = recordStore(services);
  const isOwn = kind in ownSchemas;
  const path = `/${kind.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
  const schema: z.ZodObject = recordSchemas[kind];
  const rowSchema = z.object({ id: idSchema, ...schema.shape });
  const one = { path: `${path}/{id}`, tags: [kind] };
  const many = { path, tags: [kind] };
  const describe = api.openAPIRegistry.registerPath.bind(api.openAPIRegistry);
  const ownerOf = (c: Context<ApiEnv>) => (isOwn ? c.get('account').id : null);

  function found(c: Context<ApiEnv>, id = c.req.param('id') ?? '') {
    const row = store.get(ownerOf(c), kind, id);
    if (!row) throw notFound();
    return row;
  }

  const listSchema = z.object({ items: z.array(rowSchema), nextCursor: idSchema.nullable() });
  const listed = jsonReply(listSchema, 'In order of id');
  describe({ ...many, method: 'get', request: { query: listQuerySchema }, responses: listed });
  api.get(path, (c) => {
    const { limit, cursor = '' } = parsed(listQuerySchema, {
      limit: c.req.query('limit'),
      cursor: c.req.query('cursor'),
    });
    const rows = store.page(ownerOf(c), kind, cursor, limit + 1);
    const items = rows.slice(0, limit);
    const last = rows.length > limit ? JSON.parse(items.at(-1) ?? '') : undefined;
    const nextCursor = JSON.stringify(last?.id ?? null);
    return c.body(`{"items":[${items.join(',')}],"nextCursor":${nextCursor}}`, 200, JSON_TYPE);
  });

  const responses = jsonReply(rowSchema, 'The record');
  describe({ ...one, method: 'get', request: { params }, responses });
  api.get(`${path}/:id`, (c) => c.json(found(c)));
  if (!isOwn) return;

  const writerOf = (c: Context<ApiEnv>) => new RecordWriter(services, c.var.account);
  const own = kind as OwnKind;

  // POST /photos is the upload of an image.
  if (kind !== 'photos') {
    const created = jsonBody(rowSchema.partial({ id: true }));
    const { 200: reply, ...refused } = jsonReply(rowSchema, 'Safe to repeat with the same id');
    describe({ ...many, method: 'post', request: created, responses: { 201: reply, ...refused } });
    api.post(path, async (c) => {
      const fields = await fieldsOf(c);
      const { id } = parsed(params, {
        id: fields.id ?? DERIVED_IDS[kind]?.(fields) ?? randomUUID(),
      });
      writerOf(c).apply({ op: 'put', kind: own, id, fields });
      return c.json(found(c, id), 201);
    });
  }

  const patch = { params, ...jsonBody(z.object(schema.shape).partial()) };
  describe({ ...one, method: 'patch', request: patch, responses });
  api.patch(`${path}/:id`, async (c) => {
    const fields = await fieldsOf(c);
    writerOf(c).apply({ op: 'put', kind: own, id: found(c).id, fields });
    return c.json(found(c));
  });

  describe({
    ...one,
    method: 'delete',
    request: { params },
    responses: emptyReply('Gone for good'),
  });
  api.delete(`${path}/:id`, (c) => {
    const id = c.req.param('id') ?? '';
    if (!store.find(c.var.account.id, kind, id)) throw notFound();
    writerOf(c).apply({ op: 'delete', kind: own, id });
    return c.body(null, 204);
  });
}
