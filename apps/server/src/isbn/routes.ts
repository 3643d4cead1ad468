import { readIsbn } from '@bookbox/rules';
import { isbnMatchSchema } from '@bookbox/schemas';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { catalogEditions } from '../db/schema/isbn';
import { type Api, jsonReply } from '../http/api';
import { notFound, Refusal } from '../http/refusal';
import type { Services } from '../services';

export function addIsbnRoutes(api: Api, { db }: Services): void {
  const { title, author, edition, boxId } = catalogEditions;
  const inCatalog = db
    .select({ title, author, edition, boxId })
    .from(catalogEditions)
    .where(eq(catalogEditions.isbn, sql.placeholder('isbn')))
    .prepare();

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
      const { isbn } = reading;
      const listed = inCatalog.get({ isbn: Number(isbn) });
      if (!listed) throw notFound('That ISBN is not in the catalog.');
      return c.json({ isbn, ...listed, source: 'catalog' as const }, 200);
    },
  );
}
