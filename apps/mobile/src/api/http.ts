import { refusalSchema } from '@bookbox/schemas';
import axios, { isAxiosError } from 'axios';
import { t } from 'i18next';
import { ZodError } from 'zod';
import { isUnreachable } from './engine/failures';

/** The session gives it the server's address and the bearer token. */
export const http = axios.create({ timeout: 30_000 });

/** A sentence for the user. */
export function errorMessage(error: unknown): string {
  if (typeof error === 'string') return error;
  if (isUnreachable(error)) return t('session:errors.unreachable');
  if (isAxiosError(error)) {
    const refusal = refusalSchema.safeParse(error.response?.data).data;
    return refusal?.message ?? t('session:errors.status', { status: error.status ?? 0 });
  }
  if (error instanceof ZodError) return t('session:errors.strangeReply');
  return (error instanceof Error && error.message) || t('session:errors.unknown');
}
