import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Public editions, loaded from a file or approved by a maintainer. */
export const catalogEditions = sqliteTable('catalog_editions', {
  /** The ISBN-13 as a number, which makes it the row id: millions of rows need no second index. */
  isbn: integer('isbn').primaryKey(),
  title: text('title').notNull(),
  author: text('author').notNull().default(''),
  edition: text('edition').notNull().default(''),
  boxId: text('box_id'),
  /** Loading a file never overwrites what a maintainer approved. */
  origin: text('origin', { enum: ['community', 'file'] })
    .notNull()
    .default('community'),
});
