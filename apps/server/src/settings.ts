import { join, resolve } from 'node:path';
import { z } from 'zod';
import { DEFAULT_LIMITS } from './limits';
import { OperatorError } from './operatorError';

function wholeNumber(max: number, message: string) {
  return z.string().regex(/^\d+$/, message).transform(Number).pipe(z.number().max(max, message));
}

const environmentSchema = z.object({
  PORT: wholeNumber(65_535, 'must be a port number from 0 to 65535').default(3000),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname('must be an IP address or a host name')], {
      error: 'must be an IP address or a host name',
    })
    .default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must look like smtps://user:password@mail.example.com:465',
    })
    .optional(),
  MAIL_FROM: z.email('must be an e-mail address').default('bookbox@localhost'),
  PROXY_HOPS: wholeNumber(9, 'must be the number of proxies in front, from 0 to 9').default(0),
  USER_RATE_LIMIT: wholeNumber(1e9, 'must be a number of requests a minute')
    .refine((limit) => limit > 0, 'must be above zero')
    .default(DEFAULT_LIMITS.requestsPerUserPerMinute),
  LOCAL_PURCHASES: z.enum(['on', 'off'], 'must be on or off').default('off'),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

export interface DataPaths {
  dataDir: string;
  databaseFile: string;
  secretFile: string;
  photosDir: string;
}

export function dataPaths(folder: string): DataPaths {
  const dataDir = resolve(folder);
  return {
    dataDir,
    databaseFile: join(dataDir, 'bookbox.db'),
    secretFile: join(dataDir, 'secret.key'),
    photosDir: join(dataDir, 'photos'),
  };
}

export interface ServerSettings extends DataPaths {
  port: number;
  host: string;
  smtpUrl: string | undefined;
  mailFrom: string;
  proxyHops: number;
  userRateLimit: number;
  /** Whether users may grant themselves membership, with no payment. For demos and tests. */
  localPurchases: boolean;
  logLevel: string;
}

/** An empty variable counts as unset. A bad one is named, but its value is never repeated. */
export function parseSettings(environment: Record<string, string | undefined>): ServerSettings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new OperatorError(lines.join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    ...dataPaths(data.DATA_DIR),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    proxyHops: data.PROXY_HOPS,
    userRateLimit: data.USER_RATE_LIMIT,
    localPurchases: data.LOCAL_PURCHASES === 'on',
    logLevel: data.LOG_LEVEL,
  };
}
