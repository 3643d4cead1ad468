import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Whatever belongs to a user references this table with `onDelete: 'cascade'`, and an index. */
export const users = sqliteTable('users', {
  id: text('id').primaryKey(),
  email: text('email').notNull().unique(),
  role: text('role', { enum: ['collector', 'maintainer'] })
    .notNull()
    .default('collector'),
  /** The last day of membership, in UTC. */
  memberUntil: text('member_until'),
  createdAt: text('created_at').notNull(),
});

export type StoredUser = typeof users.$inferSelect;
