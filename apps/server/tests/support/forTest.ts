import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createTestServer, type TestServerOptions } from './testServer';

/** A server that closes when the running Vitest test ends. */
export function serverForTest(options?: TestServerOptions) {
  const server = createTestServer({ now: '2027-01-10T12:00:00Z', ...options });
  onTestFinished(server.close);
  return server;
}

export function folderForTest() {
  const folder = mkdtempSync(join(tmpdir(), 'bookbox-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
