import type { Caller } from '../support';
import { upload } from '../support/photos';
import { OWN_RECORDS } from './owner';

/** Ids that only the server knows in advance. */
export interface Known {
  storageKey: string;
  queueId: string;
}

export interface AccessCase {
  /** A request aimed at the owner's data, where the route can name any. */
  call(caller: Caller, known: Known): Promise<{ status: number; body: unknown }>;
  /** For a stranger, for another collector who is a member, and for the owner as a non-member. */
  statuses: [stranger: number, other: number, nonMember: number];
}

const cases = new Map<string, AccessCase>();
export const ACCESS_CASES: ReadonlyMap<string, AccessCase> = cases;

function add(
  route: string,
  statuses: AccessCase['statuses'],
  { path = '', json }: { path?: string; json?: object } = {},
) {
  const [method = '', pattern = ''] = route.split(' ');
  cases.set(route, {
    statuses,
    call: (caller, { storageKey, queueId }) =>
      caller.send(
        method,
        (path || pattern).replace(':storageKey', storageKey).replace(':id', queueId),
        json,
      ),
  });
}

const email = 'owner@example.com';
add('GET /', [302, 302, 302]);
add('GET /app', [302, 302, 302]);
add('GET /app/*', [404, 404, 404], { path: '/app/assets/bookbox.db' });
add('GET /health', [200, 200, 200]);
add('GET /openapi.json', [200, 200, 200]);
add('POST /auth/code', [200, 200, 200], { json: { email } });
add('POST /auth/verify', [400, 400, 400], { json: { email, code: '000000' } });
add('POST /auth/refresh', [401, 401, 401], { json: {} });
add('POST /auth/logout', [204, 204, 204], { json: {} });

add('GET /me', [401, 200, 200]);
add('DELETE /me', [401, 204, 204]);
add('GET /membership', [401, 200, 200]);
add('POST /membership', [401, 403, 403], { json: { plan: 'annual' } });
add('DELETE /membership', [401, 403, 403]);

add('GET /moderation/queue', [401, 403, 403]);
add('POST /moderation/:id/approve', [401, 403, 403]);
add('POST /moderation/:id/reject', [401, 403, 403]);

const { isbn } = OWN_RECORDS.editions;
add('GET /isbn/:isbn', [401, 404, 200], { path: `/isbn/${isbn}` });
add('GET /photo-files/:storageKey', [401, 404, 200]);
add('GET /community-photos', [401, 200, 200], { path: `/community-photos?isbn=${isbn}` });
cases.set('POST /photos', { statuses: [401, 201, 201], call: (caller) => upload(caller) });

const changes = [
  { op: 'put', kind: 'editions', id: 'edition', fields: { title: 'Changed' } },
  { op: 'delete', kind: 'copies', id: 'copy' },
];
add('GET /sync/changes', [401, 200, 200]);
add('POST /sync/push', [401, 200, 200], {
  json: { sentAt: 0, batches: [{ id: 'batch', madeAt: 0, after: 0, changes }] },
});

for (const route of ['boxes', 'plans', 'reveals', 'sale-events']) {
  add(`GET /${route}`, [401, 200, 200]);
  // An id of the owner’s, which no catalog route may reach.
  add(`GET /${route}/:id`, [401, 404, 404], { path: `/${route}/box` });
}

for (const [route, record] of Object.entries(OWN_RECORDS)) {
  const path = `/${route}/${record.id}`;
  const membersOnly = route === 'reviews';
  const needsOwnersParent = 'subscriptionId' in record;
  const isPermanent = ['settings', 'cycles', 'reviews'].includes(route);
  add(`GET /${route}`, [401, 200, 200]);
  add(`GET /${route}/:id`, [401, 404, 200], { path });
  add(`PATCH /${route}/:id`, [401, 404, membersOnly ? 403 : 200], { path, json: record });
  add(`DELETE /${route}/:id`, [401, 404, isPermanent ? 409 : 204], { path });
  if (route === 'photos') continue;
  add(`POST /${route}`, [401, needsOwnersParent ? 400 : 201, membersOnly ? 403 : 201], {
    json: record,
  });
}
