import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createMailer } from '../src/mail/mailer';
import { parseSettings } from '../src/settings';
import { folderForTest, serverForTest } from './support/forTest';

const email = 'ada@example.com';

async function startSmtp() {
  const received: { to: string[]; message: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map((to) => to.address), message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtp.close(resolve)));
  return { received, host: `127.0.0.1:${(smtp.server.address() as AddressInfo).port}` };
}

const serverWith = (env: Record<string, string>) =>
  serverForTest({ services: { mailer: createMailer(parseSettings(env)) } });

const codeIn = (message: string) => /code is (\d{6})/.exec(message)?.[1];

test('the code arrives over SMTP and signs in', async () => {
  const { received, host } = await startSmtp();
  const { stranger } = serverWith({
    SMTP_URL: `smtp://box:p%40ss@${host}`,
    MAIL_FROM: 'codes@example.com',
  });
  await stranger.post('/auth/code', { email });
  expect(received).toEqual([
    { to: [email], message: expect.stringContaining('From: Book Box <codes@example.com>') },
  ]);
  const code = codeIn(received[0]!.message);
  expect((await stranger.post('/auth/verify', { email, code })).status).toBe(200);
});

test('mail that fails is reported, and does not use up the limit', async () => {
  const { host } = await startSmtp();
  const { stranger, logs } = serverWith({ SMTP_URL: `smtp://box:hunter2@${host}` });
  for (let tries = 0; tries < 6; tries++) {
    const { status, body } = await stranger.post('/auth/code', { email });
    expect([status, body.code]).toEqual([503, 'mail_failed']);
  }
  expect(logs.join()).toContain('EAUTH');
  expect(logs.join()).not.toContain('hunter2');
});

test('without SMTP_URL the code is printed and saved in the outbox', async () => {
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => print.mockRestore());
  const DATA_DIR = folderForTest();
  const { stranger } = serverWith({ DATA_DIR });
  expect((await stranger.post('/auth/code', { email })).body).toEqual({ delivery: 'outbox' });

  const [file] = readdirSync(join(DATA_DIR, 'outbox'));
  expect(file).toMatch(/\.eml$/);
  const code = codeIn(readFileSync(join(DATA_DIR, 'outbox', file!), 'utf8'));
  expect(print).toHaveBeenCalledWith(`Mail to ${email}: Your Book Box code is ${code}`);
  expect((await stranger.post('/auth/verify', { email, code })).status).toBe(200);
});
