import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { users } from './users';

export const uploads = sqliteTable(
  'uploads',
  {
    storageKey: text('storage_key').primaryKey(),
    owner: text('owner')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The sender's Idempotency-Key. */
    requestKey: text('request_key'),
    /** Null until a photo record names this upload. */
    photoId: text('photo_id'),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    bytes: integer('bytes').notNull(),
    receivedAt: integer('received_at').notNull(),
  },
  (table) => [
    uniqueIndex('uploads_by_request').on(table.owner, table.requestKey),
    index('uploads_unclaimed')
      .on(table.receivedAt)
      .where(sql`photo_id is null`),
  ],
);
export type Upload = typeof uploads.$inferSelect;

/** The approved photos, each under the edition that its maintainer was shown. */
export const publicPhotos = sqliteTable(
  'public_photos',
  {
    storageKey: text('storage_key')
      .primaryKey()
      .references(() => uploads.storageKey, { onDelete: 'cascade' }),
    box: text('box').notNull(),
    isbn: text('isbn').notNull(),
    title: text('title').notNull(),
  },
  (table) => [
    index('public_photos_by_isbn').on(table.isbn, table.box),
    index('public_photos_by_title').on(table.title, table.box),
  ],
);
