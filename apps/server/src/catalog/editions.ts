import type { CatalogEdition } from '@bookbox/schemas';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/open';
import { catalogEditions } from '../db/schema/isbn';

export function findListedEdition(db: Db, isbn: string): CatalogEdition | null {
  const found = db
    .select()
    .from(catalogEditions)
    .where(eq(catalogEditions.isbn, Number(isbn)))
    .get();
  if (!found) return null;
  const { origin, ...edition } = found;
  return { ...edition, isbn };
}

export function listEdition(db: Db, edition: CatalogEdition): void {
  const row = { ...edition, isbn: Number(edition.isbn), origin: 'community' as const };
  db.insert(catalogEditions)
    .values(row)
    .onConflictDoUpdate({ target: catalogEditions.isbn, set: row })
    .run();
}
