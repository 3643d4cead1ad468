import Sqlite from 'better-sqlite3';
import { existsSync, statSync } from 'node:fs';
import { copyFile, cp, mkdir, mkdtemp, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import { assertKnownVersion } from '../db/open';
import { isSystemError, OperatorError } from '../operatorError';
import { type DataPaths, dataPaths } from '../settings';

/** A backup is a data directory of its own. It gets its name only once it is whole and on disk. */
export async function backUp(live: DataPaths, target: string): Promise<void> {
  const { dataDir } = dataPaths(target);
  assertHasData(live);
  if (existsSync(dataDir)) throw new OperatorError(`${dataDir} already exists. Name a new folder.`);
  if (dataDir.startsWith(live.dataDir + sep)) {
    throw new OperatorError('Keep the backup outside DATA_DIR.');
  }
  await mkdir(dirname(dataDir), { recursive: true });
  const partial = dataPaths(await mkdtemp(`${dataDir}.partial-`));
  try {
    // Photos are copied before the snapshot, for those deleted meanwhile, and after, for new ones.
    await copyPhotos(live, partial);
    await snapshot(live.databaseFile, partial.databaseFile);
    await copyPhotos(live, partial);
    await copyFile(live.secretFile, partial.secretFile);
    await flushFiles(partial.dataDir);
    await rename(partial.dataDir, dataDir);
  } finally {
    await rm(partial.dataDir, { recursive: true, force: true });
  }
}

/** Never overwrites a database, so it can harm neither a running server nor newer data. */
export async function restore(source: string, live: DataPaths): Promise<void> {
  const saved = dataPaths(source);
  assertHasData(saved);
  if (existsSync(live.databaseFile) || existsSync(`${live.databaseFile}-wal`)) {
    throw new OperatorError(
      `${live.dataDir} already holds a database. Stop the server and move that folder away, or set DATA_DIR to a new one.`,
    );
  }
  assertIntact(saved.databaseFile);
  assertKnownVersion(saved.databaseFile);

  await mkdir(live.dataDir, { recursive: true, mode: 0o700 });
  const partialDatabase = `${live.databaseFile}.partial`;
  await rm(partialDatabase, { force: true });
  await snapshot(saved.databaseFile, partialDatabase);
  await copyPhotos(saved, live);
  await copyFile(saved.secretFile, live.secretFile);
  await flushFiles(live.dataDir);
  await rename(partialDatabase, live.databaseFile);
}

function assertHasData({ dataDir, databaseFile, secretFile }: DataPaths): void {
  if (!existsSync(databaseFile) || !existsSync(secretFile)) {
    throw new OperatorError(`${dataDir} holds no Book Box data.`);
  }
}

function assertIntact(file: string): void {
  const sqlite = new Sqlite(file, { readonly: true });
  try {
    const result = sqlite.pragma('quick_check(1)', { simple: true });
    if (result !== 'ok') throw new Error(String(result));
  } catch (error) {
    throw new OperatorError(`${file} is damaged: ${(error as Error).message}`);
  } finally {
    sqlite.close();
  }
}

async function snapshot(from: string, to: string): Promise<void> {
  const source = new Sqlite(from, { readonly: true });
  try {
    // All pages in one step: a copy made in several starts again at each write by the server.
    await source.backup(to, { progress: ({ remainingPages }) => remainingPages });
  } finally {
    source.close();
  }
  // Out of WAL mode, the copy is one file that can be read from a read-only disk.
  const copy = new Sqlite(to);
  copy.pragma('journal_mode = DELETE');
  copy.close();
}

/** A photo never changes, but an earlier pass may have caught it half written. */
function needsCopy(from: string, to: string): boolean {
  const [source, copy] = [from, to].map((path) => statSync(path, { throwIfNoEntry: false }));
  return source !== undefined && (source.isDirectory() || source.size !== copy?.size);
}

async function copyPhotos(from: DataPaths, to: DataPaths): Promise<void> {
  for (let triesLeft = 20; existsSync(from.photosDir); triesLeft--) {
    try {
      return await cp(from.photosDir, to.photosDir, {
        recursive: true,
        filter: needsCopy,
        dereference: true,
      });
    } catch (error) {
      // The server deleted a photo between its listing and its copy.
      if (!isSystemError(error) || error.code !== 'ENOENT' || triesLeft === 0) throw error;
    }
  }
}

async function flushFiles(folder: string): Promise<void> {
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const file = await open(join(entry.parentPath, entry.name), 'r+');
    await file.sync().finally(() => file.close());
  }
}
