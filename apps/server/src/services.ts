import { mkdirSync } from 'node:fs';
import { type Logger, pino } from 'pino';
import { loadSecret } from './auth/secret';
import { type Db, openDatabase } from './db/open';
import { DEFAULT_LIMITS, type Limits } from './limits';
import { createMailer, type Mailer } from './mail/mailer';
import { OperatorError } from './operatorError';
import type { ServerSettings } from './settings';

/** Everything that the routes need from outside, so that tests can replace any of it. */
export interface Services {
  db: Db;
  /** Milliseconds since the epoch. */
  now(): number;
  mailer: Mailer;
  settings: ServerSettings;
  limits: Limits;
  log: Logger;
  secret: Uint8Array;
  /** An area adds here what a foreign key cannot clean up, such as files. */
  afterAccountDeleted: ((userId: string) => void | Promise<void>)[];
}

export function openServices(settings: ServerSettings): Services {
  try {
    mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
    return {
      db: openDatabase(settings.databaseFile),
      now: Date.now,
      mailer: createMailer(settings),
      settings,
      limits: DEFAULT_LIMITS,
      log: pino({ level: settings.logLevel, base: null }),
      secret: loadSecret(settings.secretFile),
      afterAccountDeleted: [],
    };
  } catch (error) {
    if (!(error instanceof Error && 'code' in error)) throw error;
    throw new OperatorError(`DATA_DIR ${settings.dataDir} cannot be used: ${error.message}`);
  }
}
