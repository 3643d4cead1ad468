import { mkdirSync } from 'node:fs';
import { destination, type Logger, pino } from 'pino';
import { loadSecret } from './auth/secret';
import { type Db, openDatabase } from './db/open';
import { DEFAULT_LIMITS, type Limits } from './limits';
import { createMailer, type Mailer } from './mail/mailer';
import { isSystemError, OperatorError } from './operatorError';
import { folderStorage, type PhotoStorage } from './photos/storage';
import type { ServerSettings } from './settings';

/** Everything that the routes need from outside, so that tests can replace any of it. */
export interface Services {
  db: Db;
  /** Milliseconds since the epoch. */
  now(): number;
  mailer: Mailer;
  photoStorage: PhotoStorage;
  settings: ServerSettings;
  limits: Limits;
  log: Logger;
  secret: Uint8Array;
  /** An area adds here what a foreign key cannot clean up, such as files. */
  afterAccountDeleted: ((userId: string) => void | Promise<void>)[];
}

function createLog({ logLevel }: ServerSettings): Logger {
  // When the disk is full, losing log lines is better than stopping.
  const output = destination({ sync: true, maxLength: 2 ** 20 }).on('error', () => {});
  return pino({ level: logLevel, base: null }, output);
}

export function openServices(settings: ServerSettings): Services {
  try {
    mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
    return {
      db: openDatabase(settings.databaseFile),
      now: Date.now,
      mailer: createMailer(settings),
      photoStorage: folderStorage(settings.photosDir),
      settings,
      limits: { ...DEFAULT_LIMITS, requestsPerUserPerMinute: settings.userRateLimit },
      log: createLog(settings),
      secret: loadSecret(settings.secretFile),
      afterAccountDeleted: [],
    };
  } catch (error) {
    if (!isSystemError(error)) throw error;
    throw new OperatorError(`DATA_DIR ${settings.dataDir} cannot be used: ${error.message}`);
  }
}
