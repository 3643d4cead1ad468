import { OpenAPIHono } from '@hono/zod-openapi';
import { signedInOnly } from './auth/guards';
import type { Api, ApiEnv } from './http/api';
import { limitBodies, limitSignInBodies } from './http/bodyLimits';
import { answerErrors, invalidInput, notFound } from './http/refusal';
import { publicAreas, signedInAreas } from './routes';
import type { Services } from './services';

export function createApi(services: Services): Api {
  const api = new OpenAPIHono<ApiEnv>({
    defaultHook: (result) => {
      if (!result.success) throw invalidInput(result.error);
    },
  });
  const answerError = answerErrors(services.log);
  api.onError(answerError);
  api.notFound((c) => answerError(notFound(), c));

  api.use('/auth/*', limitSignInBodies(services.limits));
  for (const addArea of publicAreas) addArea(api, services);
  api.use(signedInOnly(services), limitBodies(services.limits));
  for (const addArea of signedInAreas) addArea(api, services);
  return api;
}
