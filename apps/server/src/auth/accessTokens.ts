import { jwtVerify, SignJWT } from 'jose';
import { MINUTE } from '../limits';
import type { Services } from '../services';
import type { DeviceSession } from './sessions';

const ACCESS_LIFETIME = 15 * MINUTE;

export interface AccessClaims {
  sessionId: string;
  expiresAt: number;
}

export function signAccessToken(
  { secret, now }: Services,
  session: DeviceSession,
): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setExpirationTime(new Date(now() + ACCESS_LIFETIME))
    .sign(secret);
}

export function verifyAccessToken(
  { secret, now }: Services,
  token: string,
): Promise<AccessClaims | undefined> {
  const options = { algorithms: ['HS256'], currentDate: new Date(now()) };
  return jwtVerify<{ sid: string; exp: number }>(token, secret, options).then(
    ({ payload }) => ({ sessionId: payload.sid, expiresAt: payload.exp * 1000 }),
    () => undefined,
  );
}
