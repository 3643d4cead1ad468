import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { ServerSettings } from '../settings';

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  delivery: 'smtp' | 'outbox';
  send(letter: Letter): Promise<void>;
}

const SMTP_TIMEOUT = 10_000;

export function createMailer({ smtpUrl, mailFrom, dataDir }: ServerSettings): Mailer {
  const from = { name: 'Book Box', address: mailFrom };
  if (smtpUrl) {
    const smtp = createTransport({
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT,
      greetingTimeout: SMTP_TIMEOUT,
      socketTimeout: SMTP_TIMEOUT,
    });
    return {
      delivery: 'smtp',
      async send(letter) {
        await smtp.sendMail({ from, ...letter });
      },
    };
  }

  const outbox = join(dataDir, 'outbox');
  const composer = createTransport({ streamTransport: true, buffer: true });
  return {
    delivery: 'outbox',
    async send(letter) {
      const { message } = await composer.sendMail({ from, ...letter });
      await mkdir(outbox, { recursive: true });
      await writeFile(join(outbox, `${Date.now()}-${randomUUID()}.eml`), message, { mode: 0o600 });
      console.log(`Mail to ${letter.to}: ${letter.subject}`);
    },
  };
}
