import { readIsbn } from '@bookbox/rules';
import { isbnMatchSchema } from '@bookbox/schemas';
import { z } from 'zod';
import { type Api, jsonReply } from '../http/api';
import { notFound, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { createIsbnLookup } from './lookup';

export function addIsbnRoutes(api: Api, { db }: Services): void {
  const lookUp = createIsbnLookup(db);

  api.openapi(
    {
      method: 'get',
      path: '/isbn/{isbn}',
      request: { params: z.object({ isbn: z.string().max(100) }) },
      responses: jsonReply(isbnMatchSchema, 'The user’s own edition, or else the catalog’s'),
    },
    (c) => {
      const reading = readIsbn(c.req.valid('param').isbn);
      if (reading.isbn === null) throw new Refusal(400, 'invalid', reading.message);
      const match = lookUp(c.var.account.id, reading.isbn);
      if (!match) throw notFound('That ISBN is not in the catalog.');
      return c.json(match, 200);
    },
  );
}
