import Sqlite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { existsSync } from 'node:fs';
import { OperatorError } from '../operatorError';
import { MIGRATIONS_DIR } from '../paths';

export type Db = BetterSQLite3Database & { $client: Sqlite.Database };

const migrations = { migrationsFolder: MIGRATIONS_DIR };

/** Opens the file, or `:memory:`, and brings it up to date. */
export function openDatabase(file: string): Db {
  if (existsSync(file)) assertKnownVersion(file);
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Deleted text is overwritten, so that a deleted account cannot be read from free pages.
  sqlite.pragma('secure_delete = ON');
  const db = drizzle(sqlite);
  migrate(db, migrations);
  return db;
}

/** Reads through a read-only connection, which cannot checkpoint or otherwise change the file. */
export function assertKnownVersion(file: string): void {
  const sqlite = new Sqlite(file, { readonly: true });
  try {
    if (!sqlite.prepare("select 1 from sqlite_master where name = '__drizzle_migrations'").get()) {
      return;
    }
    const applied = sqlite.prepare('select created_at from __drizzle_migrations').pluck().all();
    const known = readMigrationFiles(migrations).map(({ folderMillis }) => folderMillis);
    if (applied.some((version) => !known.includes(Number(version)))) {
      throw new OperatorError(
        `${file} was written by a newer release of Book Box. It has not been changed. Upgrade the server to open it.`,
      );
    }
  } finally {
    sqlite.close();
  }
}
