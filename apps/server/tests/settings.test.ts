import { expect, test } from 'vitest';
import { parseSettings } from '../src/settings';

test('by default the server is on loopback and trusts no proxy', () => {
  expect(parseSettings({ PORT: '', SMTP_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    proxyHops: 0,
    smtpUrl: undefined,
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['PORT', '80.5'],
  ['HOST', 'http://localhost'],
  ['HOST', 'local host'],
  ['SMTP_URL', 'mail.example.com'],
  ['SMTP_URL', 'https://user:hunter2@mail.example.com'],
  ['SMTP_URL', 'smtp://'],
  ['MAIL_FROM', 'Book Box'],
  ['PROXY_HOPS', 'true'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name, without repeating a password', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*hunter2)`));
});

test.each(['::1', '0.0.0.0', 'localhost'])('HOST may be %s', (HOST) => {
  expect(parseSettings({ HOST }).host).toBe(HOST);
});
