import { eq, sql } from 'drizzle-orm';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as yieldTurn } from 'node:timers/promises';
import { createGunzip } from 'node:zlib';
import splitLines from 'split2';
import type { Db } from '../../db/open';
import { catalogEditions } from '../../db/schema/isbn';
import { OperatorError } from '../../operatorError';
import type { Services } from '../../services';
import { createCsvParser, stageCsvRow } from './csv';
import { stageDumpLine } from './openLibrary';
import { type StagedEdition, Staging } from './staging';

/** Small enough that a running server waits only milliseconds for the write lock. */
const BATCH_SIZE = 2000;

export interface LoadWatcher {
  onProgress(step: string, fraction: number): void;
  signal?: AbortSignal;
}

/** The catalog is not touched until every file has been read to its end. */
export async function loadEditions(
  { db, settings }: Services,
  files: string[],
  watcher: LoadWatcher,
): Promise<{ loaded: number; skipped: number }> {
  const scratch = await mkdtemp(join(settings.dataDir, 'loading-'));
  const staging = new Staging(join(scratch, 'staging.db'));
  try {
    for (const file of files) {
      await stageFile(staging, file, watcher).catch((error: Error) => {
        throw new OperatorError(`Nothing was loaded, because of ${file}: ${error.message}.`);
      });
    }
    if (staging.staged === 0) {
      throw new OperatorError(
        'No edition with a title and an ISBN was found. Give a .csv file, or an Open Library editions dump together with its authors dump.',
      );
    }
    await saveStaged(db, staging, watcher);
    return { loaded: staging.staged, skipped: staging.skipped };
  } finally {
    staging.close();
    await rm(scratch, { recursive: true });
  }
}

async function stageFile(staging: Staging, file: string, watcher: LoadWatcher): Promise<void> {
  const { size } = await stat(file);
  const isCsv = /\.csv(\.gz)?$/i.test(file);
  const stageItem = isCsv ? stageCsvRow : stageDumpLine;
  const source = createReadStream(file);
  await pipeline(
    source.on('data', () => watcher.onProgress(file, source.bytesRead / size)),
    /\.gz$/i.test(file) ? createGunzip() : new PassThrough(),
    isCsv ? createCsvParser() : splitLines({ maxLength: 2 ** 24 }),
    new Writable({
      objectMode: true,
      write(item, _encoding, done) {
        try {
          stageItem(staging, item);
          done();
        } catch (error) {
          done(error as Error);
        }
      },
    }),
    { signal: watcher.signal },
  );
}

async function saveStaged(db: Db, staging: Staging, watcher: LoadWatcher): Promise<void> {
  const upsert = db
    .insert(catalogEditions)
    .values({
      isbn: sql.placeholder('isbn'),
      title: sql.placeholder('title'),
      author: sql.placeholder('author'),
      edition: sql.placeholder('edition'),
      origin: 'file',
    })
    .onConflictDoUpdate({
      target: catalogEditions.isbn,
      set: {
        title: sql`excluded.title`,
        author: sql`coalesce(nullif(excluded.author, ''), author)`,
        edition: sql`coalesce(nullif(excluded.edition, ''), edition)`,
      },
      setWhere: eq(catalogEditions.origin, 'file'),
    })
    .prepare();

  const batch: StagedEdition[] = [];
  let saved = 0;
  for (const edition of staging.inIsbnOrder()) {
    batch.push(edition);
    if (++saved % BATCH_SIZE !== 0 && saved < staging.staged) continue;
    db.transaction(() => batch.splice(0).forEach((row) => upsert.run({ ...row })));
    watcher.onProgress('saving', saved / staging.staged);
    await yieldTurn(undefined, { signal: watcher.signal });
  }
}
