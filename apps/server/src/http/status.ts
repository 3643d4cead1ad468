import { sql } from 'drizzle-orm';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import type { Services } from '../services';
import { type Api, jsonReply } from './api';

const { version } = manifest;

export function addStatusRoutes(api: Api, { db }: Services): void {
  api.openapi(
    {
      method: 'get',
      path: '/health',
      security: [],
      responses: jsonReply(
        z.object({ status: z.literal('ok'), version: z.string() }),
        'The server and its database answer',
      ),
    },
    (c) => {
      db.get(sql`select 1`);
      return c.json({ status: 'ok' as const, version }, 200);
    },
  );

  api.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  let document: string | undefined;
  api.get('/openapi.json', (c) => {
    const info = { title: 'Book Box API', version };
    document ??= JSON.stringify(
      api.getOpenAPI31Document({ openapi: '3.1.0', info, security: [{ bearer: [] }] }),
    );
    return c.body(document, 200, { 'Content-Type': 'application/json' });
  });
}
