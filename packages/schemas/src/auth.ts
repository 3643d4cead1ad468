import { z } from 'zod';
import { accountSchema } from './account';
import { emailSchema } from './primitives';

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'Enter the six-digit code');

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeReplySchema = z.object({
  /** `outbox` on a server without SMTP, which prints the code in its terminal. */
  delivery: z.enum(['smtp', 'outbox']),
});

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  /** For the browser: the refresh token goes into an HttpOnly cookie instead of the reply. */
  cookie: z.boolean().default(false),
});

/** The body of a refresh or a logout. Without a token, the cookie is used. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().max(1000).optional() });

export const tokensSchema = z.object({
  accessToken: z.string(),
  /** Absent when it is kept in the cookie. */
  refreshToken: z.string().optional(),
  account: accountSchema,
});
export type IssuedTokens = z.output<typeof tokensSchema>;
