import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { users } from './users';

const owner = () => text('owner').references(() => users.id, { onDelete: 'cascade' });

export const records = sqliteTable(
  'records',
  {
    /** Every write gives its row the next number, so a pull is a range of them. */
    seq: integer('seq').primaryKey({ autoIncrement: true }),
    /** Null for the shared catalog. */
    owner: owner(),
    kind: text('kind').notNull(),
    id: text('id').notNull(),
    parent: text('parent'),
    /** The row as JSON, ready to send. Null once it is deleted. */
    body: text('body'),
    /** JSON: when each field's winning edit was made. */
    stamps: text('stamps'),
  },
  (table) => [
    uniqueIndex('records_by_id').on(table.owner, table.kind, table.id),
    index('records_by_seq').on(table.owner),
    index('records_by_parent')
      .on(table.owner, table.kind, table.parent, table.id)
      .where(sql`body is not null`),
    index('records_by_isbn')
      .on(table.owner, sql`body ->> 'isbn'`)
      .where(sql`body ->> 'isbn' is not null`),
  ],
);

/** The answer to each batch of edits, to give again if the batch is replayed. */
export const receipts = sqliteTable(
  'receipts',
  {
    owner: owner().notNull(),
    batchId: text('batch_id').notNull(),
    stamp: integer('stamp').notNull(),
    receivedAt: integer('received_at').notNull(),
    rejected: text('rejected').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.owner, table.batchId] }),
    index('receipts_by_age').on(table.owner, table.receivedAt),
  ],
);

/** Each start of the server. A cursor names one, which shows when a restore has undone it. */
export const runs = sqliteTable('runs', {
  id: text('id').primaryKey(),
  /** The last `seq` that was written in it. Null for the present run. */
  lastSeq: integer('last_seq'),
});
