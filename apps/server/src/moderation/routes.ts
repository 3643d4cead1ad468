import { moderationQueueSchema, rejectionSchema } from '@bookbox/schemas';
import { z } from 'zod';
import { maintainersOnly } from '../auth/guards';
import { type Api, emptyReply, jsonBody, jsonReply } from '../http/api';
import { notFound } from '../http/refusal';
import { recordStore } from '../records/store';
import type { Services } from '../services';
import type { Verdict } from './source';
import { queueSources } from './sources';

const SHOWN_PER_SOURCE = 20;

const params = z.object({ id: z.string().max(300) });

export function addModerationRoutes(api: Api, services: Services): void {
  const waiting = () => queueSources.map((source) => source(services));

  function decide(id: string, verdict: Verdict): void {
    recordStore(services).transaction(() => {
      const item = waiting()
        .flat()
        .find((candidate) => candidate.id === id);
      if (!item) throw notFound('That has already been decided, changed or withdrawn.');
      item.decide(verdict);
    });
  }

  api.use('/moderation/*', maintainersOnly);

  api.openapi(
    {
      method: 'get',
      path: '/moderation/queue',
      responses: jsonReply(moderationQueueSchema, 'The oldest of each kind. For maintainers.'),
    },
    (c) => {
      const lists = waiting();
      const shown = lists.flatMap((list) => list.slice(0, SHOWN_PER_SOURCE));
      return c.json(
        { items: shown.map((item) => item.describe()), total: lists.flat().length },
        200,
      );
    },
  );

  api.openapi(
    {
      method: 'post',
      path: '/moderation/{id}/approve',
      request: { params },
      responses: emptyReply('It is now public. For maintainers.'),
    },
    (c) => {
      decide(c.req.valid('param').id, { status: 'approved', reason: '' });
      return c.body(null, 204);
    },
  );

  api.openapi(
    {
      method: 'post',
      path: '/moderation/{id}/reject',
      request: { params, body: { ...jsonBody(rejectionSchema).body, required: false } },
      responses: emptyReply('It stays private. For maintainers.'),
    },
    (c) => {
      const { reason = '' } = c.req.valid('json');
      decide(c.req.valid('param').id, { status: 'rejected', reason });
      return c.body(null, 204);
    },
  );
}
