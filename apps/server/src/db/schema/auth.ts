import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users';

/** Spent codes stay for a day, since they count towards the address's rate limit. */
export const signInCodes = sqliteTable(
  'sign_in_codes',
  {
    id: integer('id').primaryKey(),
    email: text('email').notNull(),
    hash: text('hash').notNull(),
    sentAt: integer('sent_at').notNull(),
    triesLeft: integer('tries_left').notNull(),
  },
  (table) => [
    index('sign_in_codes_email').on(table.email),
    index('sign_in_codes_sent_at').on(table.sentAt),
  ],
);

/** One for each signed-in device. */
export const deviceSessions = sqliteTable(
  'device_sessions',
  {
    id: text('id').primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** How many times the refresh token has rotated. */
    generation: integer('generation').notNull().default(0),
    rotatedAt: integer('rotated_at').notNull(),
  },
  (table) => [index('device_sessions_user').on(table.userId)],
);
