import type { Edition, IsbnMatch } from '@bookbox/schemas';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/open';
import { catalogEditions } from '../db/schema/isbn';
import { records } from '../db/schema/records';

/** The user's own words for an ISBN come before the catalog's. Nobody else's are ever seen. */
export function createIsbnLookup(db: Db): (userId: string, isbn: string) => IsbnMatch | undefined {
  const owned = db
    .select({ body: records.body })
    .from(records)
    .where(
      and(
        eq(records.owner, sql.placeholder('userId')),
        sql`kind = 'editions'`,
        // Spelled as in the index records_by_isbn, or SQLite would not use it.
        sql`body ->> 'isbn' = ${sql.placeholder('isbn')}`,
        // A scan that is waiting for this very look-up has no title yet.
        sql`body ->> 'title' != ''`,
      ),
    )
    .orderBy(desc(records.seq))
    .prepare();

  const { title, author, edition, boxId } = catalogEditions;
  const listed = db
    .select({ title, author, edition, boxId })
    .from(catalogEditions)
    .where(eq(catalogEditions.isbn, sql.placeholder('isbn')))
    .prepare();

  return (userId, isbn) => {
    const body = owned.get({ userId, isbn })?.body;
    if (body) {
      const { title, author, boxId, boxName } = JSON.parse(body) as Edition;
      return { isbn, title, author, edition: boxName, boxId, source: 'own' };
    }
    const match = listed.get({ isbn: Number(isbn) });
    return match && { isbn, ...match, source: 'catalog' };
  };
}
