import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { packServer } from '../../../scripts/package/packServer';
import { folderForTest } from './support/forTest';
import { runScript, startServerProcess } from './support/serverProcess';

const email = 'ada@example.com';
const home = fs.mkdtempSync(join(tmpdir(), 'bookbox-package-'));
const page = '<!doctype html><title>Book Box</title>';
let command: string;

// Unpacked outside the checkout, with only the dependencies that its manifest declares.
beforeAll(async () => {
  fs.mkdirSync(join(home, 'web/assets'), { recursive: true });
  fs.writeFileSync(join(home, 'web/index.html'), page);
  fs.writeFileSync(join(home, 'web/assets/index-abc123.js'), 'void 0;'.repeat(1000));
  execFileSync('tar', ['-xzf', await packServer(join(home, 'web'), home)], { cwd: home });

  const manifest = JSON.parse(fs.readFileSync(join(home, 'package/package.json'), 'utf8'));
  fs.mkdirSync(join(home, 'node_modules'));
  for (const name of Object.keys(manifest.dependencies)) {
    const installed = fileURLToPath(new URL(`../node_modules/${name}`, import.meta.url));
    fs.symlinkSync(installed, join(home, 'node_modules', name), 'junction');
  }
  command = join(home, 'package', manifest.bin.bookbox);
});
afterAll(() => fs.rmSync(home, { recursive: true }));

const bookbox = (DATA_DIR: string, ...args: string[]) =>
  runScript([command, ...args], { DATA_DIR }, home).finished;

async function serve(DATA_DIR: string) {
  const server = await startServerProcess([command], { DATA_DIR }, home);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

test('it serves the API and the browser app', async () => {
  const { stranger } = await serve(folderForTest());
  expect((await stranger.get('/health')).body.status).toBe('ok');
  expect((await stranger.raw('/', { redirect: 'manual' })).headers.get('location')).toBe('/app/');

  for (const path of ['/app/', '/app/subscriptions/a.b:2027-01']) {
    const { body, headers } = await stranger.get(path);
    expect([body, headers.get('cache-control')]).toEqual([page, 'no-cache']);
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  }
  const { headers } = await stranger.get('/app/assets/index-abc123.js');
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toContain('immutable');

  const missing = await stranger.get('/app/assets/index-old.js');
  expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-cache']);
  expect((await stranger.get('/app/..%2f..%2f..%2fpackage.json')).status).toBe(404);
});

test('a bad setting stops it with one clear line', async () => {
  const DATA_DIR = folderForTest();
  const { port } = new URL((await serve(DATA_DIR)).url);
  for (const [env, line] of [
    [{ PORT: 'eighty' }, /^PORT must be a port number.*\n$/],
    [{ PORT: port }, /^Cannot listen on .*already in use.*\n$/],
    [{ DATA_DIR: command }, /^DATA_DIR .* cannot be used.*\n$/],
  ] as const) {
    const result = await runScript([command, 'serve'], { DATA_DIR, ...env }).finished;
    expect(result).toEqual({ status: 1, output: expect.stringMatching(line) });
  }
});

test('on SIGTERM it answers the request under way, then leaves one database file', async () => {
  const dataDir = folderForTest();
  const { url, stop, stranger } = await serve(dataDir);
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const underWay = request(`${url}/auth/code`, { method: 'POST', headers });
  await once(underWay, 'continue');

  const stopped = stop();
  await vi.waitFor(() => expect(stranger.get('/health')).rejects.toThrow(), 5000);
  const [reply] = await once(underWay.end(JSON.stringify({ email })), 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect((await stopped).status).toBe(0);
  expect(fs.readdirSync(dataDir).filter((name) => name.includes('.db'))).toEqual(['bookbox.db']);
});

test('operator commands take effect on a running server', async () => {
  const dataDir = folderForTest();
  const ada = await (await serve(dataDir)).signIn(email);
  await bookbox(dataDir, 'grant-maintainer', 'Ada@example.com');
  await bookbox(dataDir, 'grant-membership', email, '2099-01-31');
  expect((await ada.get('/me')).body).toMatchObject({ role: 'maintainer', isMember: true });
  await bookbox(dataDir, 'revoke-maintainer', email);
  await bookbox(dataDir, 'revoke-membership', email);
  expect((await bookbox(dataDir, 'grant-membership', email, 'soon')).status).toBe(1);
  expect((await bookbox(dataDir, 'grant-maintainer', 'nobody@example.com')).status).toBe(1);
  expect((await ada.get('/me')).body).toMatchObject({ role: 'collector', isMember: false });

  fs.writeFileSync(join(home, 'books.csv'), 'isbn,title\n0141439513,Pride and Prejudice\n');
  expect((await bookbox(dataDir, 'load-editions', 'books.csv')).output).toContain('Loaded 1 ');
  expect((await ada.get('/isbn/9780141439518')).body.title).toBe('Pride and Prejudice');
});
