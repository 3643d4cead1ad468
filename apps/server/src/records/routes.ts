import {
  changePageSchema,
  pushReplySchema,
  pushSchema,
  type RecordKind,
  recordSchemas,
} from '@bookbox/schemas';
import { z } from 'zod';
import { type Api, jsonBody, jsonReply } from '../http/api';
import type { Services } from '../services';
import { createPullHandler } from './pull';
import { createPushHandler } from './push';
import { addResource, JSON_TYPE } from './resources';

export function addRecordRoutes(api: Api, services: Services): void {
  const { push, timeFor } = createPushHandler(services);
  const pull = createPullHandler(services);

  api.openapi(
    {
      method: 'post',
      path: '/sync/push',
      request: jsonBody(pushSchema),
      responses: jsonReply(pushReplySchema, 'Applied in order. Safe to repeat.'),
    },
    (c) => c.json(push(c.var.account, c.req.valid('json')), 200),
  );

  api.openAPIRegistry.registerPath({
    method: 'get',
    path: '/sync/changes',
    request: { query: z.object({ cursor: z.string().optional() }) },
    responses: jsonReply(changePageSchema, 'The user’s and the catalog’s changes since the cursor'),
  });
  api.get('/sync/changes', (c) => {
    const { account } = c.var;
    return c.body(pull(account, timeFor(account.id), c.req.query('cursor')), 200, JSON_TYPE);
  });

  for (const kind of Object.keys(recordSchemas)) addResource(api, services, kind as RecordKind);
}
