import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const EMAIL = 'soak@example.com';

/** Time is simulated, so that the model knows exactly which of two edits was made later. */
export class SoakServer {
  now = Date.UTC(2027, 0, 1);
  private dataDir = mkdtempSync(join(tmpdir(), 'bookbox-soak-'));
  private child: ChildProcess | undefined;
  private url = '';

  advance(ms: number): void {
    this.now += ms;
    writeFileSync(join(this.dataDir, 'clock'), String(this.now));
  }

  async start(): Promise<void> {
    this.advance(0);
    const env = { DATA_DIR: this.dataDir, PORT: '0', LOG_LEVEL: 'error' };
    const child = fork(new URL('serverProcess.ts', import.meta.url), { env });
    this.child = child;
    this.url = await new Promise<string>((resolve, reject) => {
      child.once('message', resolve).once('exit', () => reject(new Error('The server stopped')));
    });
  }

  async kill(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }

  /** Sends the request to wherever the server listens now. */
  async fetch(request: Request): Promise<Response> {
    const { pathname, search } = new URL(request.url);
    const { method, headers } = request;
    const body = method === 'GET' ? undefined : await request.text();
    const reply = await fetch(this.url + pathname + search, { method, headers, body });
    return new Response(await reply.text(), reply);
  }

  async requestCode(): Promise<string> {
    const letter = once(this.child as ChildProcess, 'message');
    const headers = { 'content-type': 'application/json' };
    const body = JSON.stringify({ email: EMAIL });
    await fetch(`${this.url}/auth/code`, { method: 'POST', headers, body });
    return String(/\d{6}/.exec(String(await letter)));
  }

  async remove(): Promise<void> {
    await this.kill();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
