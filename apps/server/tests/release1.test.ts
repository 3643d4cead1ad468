/** The fixture is a data directory as release 0.1 wrote it. Never edit it or write it again. */
import { recordSchemas, type RecordKind } from '@bookbox/schemas';
import { cpSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openServices } from '../src/services';
import { parseSettings } from '../src/settings';
import { recordsOf } from './access/owner';
import { createCaller } from './support';
import { folderForTest, serverForTest } from './support/forTest';

/** The fixture has no key file. This key sealed the token of one of its devices. */
const secret = Buffer.alloc(32, 1);
const refreshToken =
  '87eb5430-45b9-4ff0-a199-75d8d18632de.0.QpD55fJbnavSyquw194s5TOP57wyQgoAX3GRRjfuxpY';
const storageKey = '9ec33011-e9ad-4a7e-951e-3e6d00b15c32';

async function openCopy() {
  const DATA_DIR = folderForTest();
  cpSync(new URL('fixtures/release-1', import.meta.url), DATA_DIR, { recursive: true });
  const { db, settings, photoStorage } = openServices(parseSettings({ DATA_DIR }));
  const services = { db, secret, settings, photoStorage };
  const server = serverForTest({ now: '2027-02-01T12:00:00Z', services });
  const { body } = await server.stranger.post('/auth/refresh', { refreshToken });
  const ann = createCaller(server.fetch, { authorization: `Bearer ${body.accessToken}` });
  return { ...server, ann, account: body.account };
}

test('a device stays signed in, and gets its records of every kind', async () => {
  const { ann, account } = await openCopy();
  expect(account).toMatchObject({ email: 'ann@example.com', memberUntil: '2027-12-31' });
  const { records } = await recordsOf(ann);
  expect(records).toMatchObject({
    settings: [{ currency: 'GBP', defaultOffsets: [3, 1], reminderHour: 8 }],
    subscriptions: [
      {
        price: 3500,
        currency: 'USD',
        overrides: { method: 'email', deadlineDay: 3, maxSkipsPerYear: 4 },
        pastPrices: [{ price: 3200, rate: 0.8, before: '2026-12' }],
      },
    ],
    cycles: [{ id: 'moth:2027-01', decision: 'skip', deadline: '2027-01-03', lateLogged: true }],
    editions: [{ title: 'Tehanu', author: 'Ursula K. Le Guin', boxName: 'Moth' }],
    copies: [{ signed: true, numbered: '12/500', shelfIds: ['fantasy'], shelfOrder: 'a0' }],
    shelves: [{ id: 'fantasy', name: 'Fantasy ✨' }],
    series: [{ id: 'earthsea', total: 6 }],
    photos: [{ copyId: 'copy', storageKey, creditName: 'Ann', reviewStatus: 'approved' }],
    preorders: [{ store: 'The Corner Shop', price: 2499, expectedAt: '2027-04-01' }],
    reviews: [{ measures: ['cost', 'design'] }],
    watches: [{ saleEventId: records.saleEvents[0].id }],
    waitlists: [{ position: 214, joinedAt: '2026-09-01' }],
    proposals: [{ id: 'box', status: 'pending' }],
    boxes: expect.arrayContaining([expect.objectContaining({ name: 'Illumicrate' })]),
    plans: expect.arrayContaining([expect.objectContaining({ boxId: 'illumicrate' })]),
    reveals: [{ title: 'Midnight Libraries', label: 'leak' }],
    saleEvents: [{ name: 'Spring drop' }],
  });
  for (const [kind, rows] of Object.entries(records)) {
    recordSchemas[kind as RecordKind].array().parse(rows);
  }
});

test('its photo, ISBN catalog and moderation queue are still served', async () => {
  const { ann, signIn } = await openCopy();
  const maintainer = await signIn('mod@example.com');
  for (const reader of [ann, maintainer]) {
    const bytes = await (await reader.raw(`/photo-files/${storageKey}`)).arrayBuffer();
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 200, height: 300 });
  }
  expect((await ann.get('/isbn/9781526622426')).body.title).toBe('Piranesi');
  expect((await maintainer.get('/moderation/queue')).body.items).toHaveLength(1);
});

test('an edit made before the stored one still loses, and a deleted id stays deleted', async () => {
  const { ann, clock } = await openCopy();
  const changes = [
    { op: 'put', kind: 'shelves', id: 'fantasy', fields: { name: 'Older' } },
    { op: 'put', kind: 'shelves', id: 'gone', fields: { name: 'Back' } },
    { op: 'put', kind: 'shelves', id: 'new', fields: { name: 'New' } },
  ];
  const batches = [{ id: 'late', madeAt: Date.parse('2027-01-15'), after: 0, changes }];
  await ann.post('/sync/push', { sentAt: clock.now(), batches });
  const { shelves } = (await recordsOf(ann)).records;
  expect(shelves).toMatchObject([{ name: 'Fantasy ✨' }, { name: 'New' }]);
});
