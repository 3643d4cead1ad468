import { accountSchema } from '@bookbox/schemas';
import { eq } from 'drizzle-orm';
import { forgetRefreshCookie } from '../auth/routes';
import { signInCodes } from '../db/schema/auth';
import { users } from '../db/schema/users';
import { type Api, emptyReply, jsonReply } from '../http/api';
import type { Services } from '../services';

export function addAccountRoutes(api: Api, { db, afterAccountDeleted }: Services): void {
  api.openapi(
    { method: 'get', path: '/me', responses: jsonReply(accountSchema, 'The signed-in user') },
    (c) => c.json(c.var.account, 200),
  );

  api.openapi(
    {
      method: 'delete',
      path: '/me',
      responses: emptyReply('Every record, photo and token of the user is gone'),
    },
    async (c) => {
      const { id, email } = c.var.account;
      db.transaction(() => {
        db.delete(signInCodes).where(eq(signInCodes.email, email)).run();
        db.delete(users).where(eq(users.id, id)).run();
      });
      for (const cleanUp of afterAccountDeleted) await cleanUp(id);
      // Earlier copies of the user's rows would otherwise stay in the write-ahead log.
      db.$client.pragma('wal_checkpoint(TRUNCATE)');
      forgetRefreshCookie(c);
      return c.body(null, 204);
    },
  );
}
