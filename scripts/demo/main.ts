/** A server of its own with a filled account. Its data is made afresh, and removed at the end. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findOrCreateUser } from '../../apps/server/src/account/users';
import { serveUntilStopped } from '../../apps/server/src/commands/serve';
import { OperatorError } from '../../apps/server/src/operatorError';
import { openServices } from '../../apps/server/src/services';
import { parseSettings } from '../../apps/server/src/settings';
import { BOOK_TO_FIND, fillDemo } from './fill';

const EMAIL = 'demo@example.com';

function welcome(url: string): void {
  // Cookies ignore the port, so another host name keeps the real server's sign-in apart.
  console.log(`
The Book Box demo is at ${url.replace('127.0.0.1', 'localhost')}/app/

  Sign in as ${EMAIL}. The six-digit code appears here.
  An ISBN to type into Scan: ${BOOK_TO_FIND.isbn}

Its boxes and books are made up. Ctrl+C stops it and forgets your changes.
`);
}

const dataDir = mkdtempSync(join(tmpdir(), 'bookbox-demo-'));
try {
  const { PORT, HOST } = process.env;
  const own = { DATA_DIR: dataDir, LOCAL_PURCHASES: 'on', LOG_LEVEL: 'warn' };
  const services = openServices(parseSettings({ PORT: PORT || '3001', HOST, ...own }));
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await fillDemo(services, findOrCreateUser(services, EMAIL).id, timeZone);
  await serveUntilStopped(services, welcome);
  services.db.$client.close();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(dataDir, { recursive: true, force: true });
}
