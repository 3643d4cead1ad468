import type { Change } from '@bookbox/schemas';
import { expect, test } from 'vitest';
import { seedRecords } from './support';
import { serverForTest } from './support/forTest';

test.each([
  ['many short rows', 9000, 'a'],
  ['long rows', 900, '“ß", 本\\'.repeat(120)],
])('%s arrive once each, in pages of about 1 MB', async (_, count, title) => {
  const server = serverForTest();
  const user = await server.signIn('ann@example.com');
  const ids = Array.from({ length: count }, (_, n) => `edition-${n}`);
  seedRecords(server.services, user.id, [
    ...ids.map((id): Change => ({ op: 'put', kind: 'editions', id, fields: { title } })),
    { op: 'delete', kind: 'editions', id: ids.shift()! },
  ]);

  const pages = [];
  for (let cursor = '', more = true; more;) {
    const text = await (await user.raw(`/sync/changes?cursor=${cursor}`)).text();
    expect(Buffer.byteLength(text)).toBeLessThan(1_010_000);
    pages.push(JSON.parse(text));
    ({ cursor, more } = pages.at(-1));
  }
  const editions = pages.flatMap(({ records }) => records.editions ?? []);
  expect(pages.length).toBeGreaterThan(1);
  expect(editions.map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(new Set(editions.map((edition) => edition.title))).toEqual(new Set([title]));
  expect(pages.flatMap(({ deleted }) => deleted.editions ?? [])).toEqual(['edition-0']);

  const { cursor } = pages.at(-1);
  const { body } = await user.get(`/sync/changes?cursor=${cursor}`);
  expect([body.records, body.deleted, body.more, body.cursor]).toEqual([{}, {}, false, cursor]);
});
