import {
  codeReplySchema,
  codeRequestSchema,
  refreshRequestSchema,
  type IssuedTokens,
  tokensSchema,
  verifyRequestSchema,
} from '@bookbox/schemas';
import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { findOrCreateUser, readAccount } from '../account/users';
import { type Api, emptyReply, jsonBody, jsonReply } from '../http/api';
import { clientNetwork, isHttps } from '../http/client';
import { createRateLimit } from '../http/rateLimit';
import { MINUTE } from '../limits';
import type { Services } from '../services';
import { signAccessToken } from './accessTokens';
import { redeemSignInCode, sendSignInCode } from './codes';
import {
  type DeviceSession,
  endSession,
  refreshTokenOf,
  renewSession,
  SESSION_IDLE_LIMIT,
  startSession,
} from './sessions';

const COOKIE = 'bookbox_refresh';
const cookieOptions = { path: '/auth', httpOnly: true, sameSite: 'Strict' } as const;

export function forgetRefreshCookie(c: Context): void {
  deleteCookie(c, COOKIE, cookieOptions);
}

export function addSignInRoutes(api: Api, services: Services): void {
  const { limits, now, settings, mailer } = services;
  const countRequest = createRateLimit(limits.authRequestsPerAddressPerMinute, MINUTE, now);
  const countCode = createRateLimit(limits.codesPerAddressPerHour, 60 * MINUTE, now);
  const post = { method: 'post' as const, security: [] };

  async function issue(
    c: Context,
    session: DeviceSession,
    inCookie: boolean,
  ): Promise<IssuedTokens> {
    const account = readAccount(services, session.userId);
    const accessToken = await signAccessToken(services, session);
    const refreshToken = refreshTokenOf(services.secret, session);
    if (!inCookie) return { accessToken, refreshToken, account };
    const maxAge = SESSION_IDLE_LIMIT / 1000;
    setCookie(c, COOKIE, refreshToken, { ...cookieOptions, maxAge, secure: isHttps(c) });
    return { accessToken, account };
  }

  api.use('/auth/*', async (c, next) => {
    countRequest(clientNetwork(c, settings));
    await next();
  });

  api.openapi(
    {
      ...post,
      path: '/auth/code',
      request: jsonBody(codeRequestSchema),
      responses: jsonReply(codeReplySchema, 'A one-time code is on its way'),
    },
    async (c) => {
      countCode(clientNetwork(c, settings));
      await sendSignInCode(services, c.req.valid('json').email);
      return c.json({ delivery: mailer.delivery }, 200);
    },
  );

  api.openapi(
    {
      ...post,
      path: '/auth/verify',
      request: jsonBody(verifyRequestSchema),
      responses: jsonReply(tokensSchema, 'Signed in. The first sign-in creates the account.'),
    },
    async (c) => {
      const { email, code, cookie } = c.req.valid('json');
      redeemSignInCode(services, email, code);
      const session = startSession(services, findOrCreateUser(services, email).id);
      return c.json(await issue(c, session, cookie), 200);
    },
  );

  api.openapi(
    {
      ...post,
      path: '/auth/refresh',
      request: jsonBody(refreshRequestSchema),
      responses: jsonReply(tokensSchema, 'New tokens. Safe to repeat after a lost reply.'),
    },
    async (c) => {
      const { refreshToken } = c.req.valid('json');
      const inCookie = refreshToken === undefined;
      const session = renewSession(services, refreshToken ?? getCookie(c, COOKIE) ?? '', inCookie);
      return c.json(await issue(c, session, inCookie), 200);
    },
  );

  api.openapi(
    {
      ...post,
      path: '/auth/logout',
      request: jsonBody(refreshRequestSchema),
      responses: emptyReply('This device’s tokens no longer work'),
    },
    (c) => {
      endSession(services, c.req.valid('json').refreshToken ?? getCookie(c, COOKIE) ?? '');
      forgetRefreshCookie(c);
      return c.body(null, 204);
    },
  );
}
