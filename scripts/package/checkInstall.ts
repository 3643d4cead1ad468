/**
 * Installs the last commit as a newcomer and as an operator would: a clone with `npm start`, then
 * its package with `npm install`. It needs the npm registry, so it is not part of `npm test`.
 */
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { inCheckout } from './bundleServer';

const home = mkdtempSync(join(tmpdir(), 'bookbox-install-'));
const settings = { PORT: '0', HOST: '127.0.0.1', DATA_DIR: join(home, 'data'), SMTP_URL: '' };
const withTools = { ...process.env, ...settings };
// Without this checkout's Node and tools, which npm puts on the PATH.
const machinePath = process.env.PATH?.split(delimiter).filter((dir) => !dir.endsWith('.bin'));
const bare = { ...withTools, PATH: machinePath?.join(delimiter) };

interface Place {
  cwd: string;
  env: NodeJS.ProcessEnv;
}

function run([command = '', ...args]: string[], place: Place): string {
  return execFileSync(command, args, { ...place, encoding: 'utf8', stdio: ['ignore', 'pipe', 2] });
}

async function checkServes([command = '', ...args]: string[], place: Place): Promise<void> {
  // In a group of its own, so that it can be stopped as Ctrl+C would stop it.
  const child = spawn(command, args, { ...place, detached: true, stdio: ['ignore', 'pipe', 2] });
  const closed = once(child, 'close');
  let url;
  for await (const line of createInterface(child.stdout!)) {
    if ((url = /is at (\S+)\/app\//.exec(line)?.[1])) break;
  }
  assert(url, `${command} ${args.join(' ')} did not start the server`);
  try {
    assert.equal((await fetch(`${url}/health`)).status, 200);
    const script = /src="(\/app\/assets\/[^"]+)"/.exec(await (await fetch(url)).text())?.[1];
    assert.match((await fetch(url + script)).headers.get('content-type') ?? '', /javascript/);
  } finally {
    child.stdout!.resume();
    process.kill(-child.pid!, 'SIGINT');
    await closed;
  }
}

try {
  const clone = { cwd: join(home, 'clone'), env: bare };
  run(['git', 'clone', '-q', pathToFileURL(inCheckout('')).href, 'clone'], {
    cwd: home,
    env: bare,
  });
  await checkServes(['npm', 'start'], clone);
  console.log('A fresh clone starts.');

  const tarball = run(['npm', 'run', '-s', 'package'], clone).trim().split('\n').at(-1) ?? '';
  const host = { cwd: join(home, 'host'), env: withTools };
  mkdirSync(host.cwd);
  writeFileSync(join(host.cwd, 'package.json'), '{}');
  run(['npm', 'install', '--no-audit', '--no-fund', tarball], host);
  rmSync(clone.cwd, { recursive: true });
  await checkServes([join(host.cwd, 'node_modules/.bin/bookbox'), 'serve'], host);
  console.log('Its package installs, and serves without the clone.');
} finally {
  rmSync(home, { recursive: true });
}
