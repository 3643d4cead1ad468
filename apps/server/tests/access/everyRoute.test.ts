import { expect, test } from 'vitest';
import { setStanding } from '../../src/account/users';
import type { TestServer } from '../support';
import { serverForTest } from '../support/forTest';
import { ACCESS_CASES } from './cases';
import { fillAccount, PRIVATE, recordsOf } from './owner';

const member = { memberUntil: '2027-12-31' };

function routesOf({ api }: TestServer) {
  // Middleware is listed under ALL, with a pattern that ends in a star.
  const routes = api.routes.filter(({ method, path }) => method !== 'ALL' || !path.endsWith('*'));
  return [...new Set(routes.map(({ method, path }) => `${method} ${path}`))].sort();
}

test('every route has a case in cases.ts', () => {
  expect([...ACCESS_CASES.keys()].sort()).toEqual(routesOf(serverForTest()));
});

test('the OpenAPI document has every API route, and says which need no token', async () => {
  const server = serverForTest();
  const { paths } = (await server.stranger.get('/openapi.json')).body;
  for (const route of routesOf(server).filter((name) => !/ \/($|app\b|openapi)/.test(name))) {
    const [method, path] = route.replace(/:(\w+)/, '{$1}').split(' ');
    const operation = paths[path!]?.[method!.toLowerCase()];
    expect(operation, route).toBeDefined();
    expect(operation.security, route).toEqual(/ \/(auth|health)/.test(route) ? [] : undefined);
  }
});

test.each([...ACCESS_CASES])('%s', async (route, { call, statuses }) => {
  const server = serverForTest();
  const owner = await server.signIn('owner@example.com', member);
  const other = await server.signIn('other@example.com', member);
  const maintainer = await server.signIn('maintainer@example.com', { role: 'maintainer' });
  const known = {
    storageKey: await fillAccount(owner),
    queueId: (await maintainer.get('/moderation/queue')).body.items[0].id,
  };
  const before = await recordsOf(owner);

  const replies = [await call(server.stranger, known), await call(other, known)];
  // A record that the other collector just created comes back with the text that they sent.
  for (const { body } of replies.filter(({ status }) => status !== 201)) {
    expect(JSON.stringify(body)).not.toMatch(
      new RegExp(`${PRIVATE}|${known.storageKey}|${owner.id}|owner@`),
    );
  }
  expect(await recordsOf(owner), `${route} changed the owner’s data`).toEqual(before);

  setStanding(server.services, owner.id, { memberUntil: '2026-12-31' });
  replies.push(await call(owner, known));
  expect(replies.map(({ status }) => status)).toEqual(statuses);
});
