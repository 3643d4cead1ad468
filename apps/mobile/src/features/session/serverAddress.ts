import { t } from 'i18next';
import { z } from 'zod';
import { FIXED_SERVER } from '../../platform/serverAddress';

/** What was typed, as the base of the API: https unless it says otherwise, and without /app/. */
export const serverAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .transform((text) => (text.includes('://') ? text : `https://${text}`))
  .transform((url) => url.replace(/([^/])(\/app(\/.*)?|\/+)$/, '$1'))
  .refine((url) => /^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?$/.test(url), {
    error: () => t('session:serverInvalid'),
  })
  // A phone's release build blocks plain http, which would only look like a lost connection.
  .refine((url) => __DEV__ || FIXED_SERVER !== null || !url.startsWith('http://'), {
    error: () => t('session:serverInsecure'),
  });
