import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { OperatorError } from '../operatorError';

const SECRET_BYTES = 32;

export function loadSecret(file: string): Uint8Array {
  if (!existsSync(file)) {
    writeFileSync(file, randomBytes(SECRET_BYTES), { mode: 0o600, flag: 'wx', flush: true });
  }
  const secret = readFileSync(file);
  if (secret.length < SECRET_BYTES) {
    throw new OperatorError(`${file} is damaged. Restore it, or delete it to sign everyone out.`);
  }
  return secret;
}

/** A keyed hash. The first part names its purpose, so that one kind cannot pass for another. */
export function seal(secret: Uint8Array, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

export function isSameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
