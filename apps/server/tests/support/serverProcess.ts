import type { IssuedTokens } from '@bookbox/schemas';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createCaller } from './caller';

type Env = Record<string, string | undefined>;

/** Runs a Node script on a free loopback port, with none of this machine's server settings. */
export function runScript(args: string[], env: Env, cwd?: string) {
  const child = spawn(process.execPath, args, { cwd, env: { PORT: '0', ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  let isRunning = true;
  const finished = once(child, 'close').then(([status]) => {
    isRunning = false;
    return { status: status as number | null, output };
  });

  /** Resolves to the first group of the pattern's match in what the script prints from now on. */
  async function printed(pattern: RegExp) {
    for (const from = output.length; ; await sleep(10)) {
      const match = pattern.exec(output.slice(from));
      if (match) return match[1]!;
      if (!isRunning) throw new Error(`Ended without printing ${pattern}:\n${output}`);
    }
  }

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return finished;
  }
  return { finished, printed, stop };
}

/** `bookbox serve` as its own process. `command` is the bundle, after any flags for Node. */
export async function startServerProcess(command: string[], env: Env, cwd?: string) {
  const script = runScript([...command, 'serve'], env, cwd);
  const url = await script.printed(/is at (\S+)\/app\//);
  const callerWith = (headers: Record<string, string>) =>
    createCaller((path, init) => fetch(url + path, init), headers);
  const stranger = callerWith({});

  async function signIn(email: string) {
    const code = script.printed(/code is (\d{6})/);
    await stranger.post('/auth/code', { email });
    const { body } = await stranger.post('/auth/verify', { email, code: await code });
    const { account, accessToken, refreshToken } = body as Required<IssuedTokens>;
    const headers = { authorization: `Bearer ${accessToken}` };
    return { id: account.id, refreshToken, headers, ...callerWith(headers) };
  }
  return { ...script, url, stranger, callerWith, signIn };
}
