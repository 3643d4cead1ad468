import { memberUntilAfter } from '@bookbox/rules';
import { type Entitlement, entitlementSchema, purchaseRequestSchema } from '@bookbox/schemas';
import { readAccount, setStanding } from '../account/users';
import { type Api, jsonBody, jsonReply } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';

const path = '/membership';
const responses = jsonReply(entitlementSchema, 'The membership as it now stands');

export function addMembershipRoutes(api: Api, services: Services): void {
  const { settings } = services;

  function entitlementOf(userId: string): Entitlement {
    const { isMember, memberUntil } = readAccount(services, userId);
    return { isMember, memberUntil, canPurchase: settings.localPurchases };
  }

  function setLastDay(userId: string, memberUntil: string | null): Entitlement {
    if (!settings.localPurchases) {
      const message = 'On this server, only its operator can change a membership.';
      throw new Refusal(403, 'purchases_off', message);
    }
    setStanding(services, userId, { memberUntil });
    return entitlementOf(userId);
  }

  api.openapi({ method: 'get', path, responses }, (c) =>
    c.json(entitlementOf(c.var.account.id), 200),
  );

  api.openapi(
    { method: 'post', path, request: jsonBody(purchaseRequestSchema), responses },
    (c) => {
      const { id, memberUntil } = c.var.account;
      const lastDay = memberUntilAfter(c.req.valid('json').plan, memberUntil, services.now());
      return c.json(setLastDay(id, lastDay), 200);
    },
  );

  api.openapi({ method: 'delete', path, responses }, (c) =>
    c.json(setLastDay(c.var.account.id, null), 200),
  );
}
