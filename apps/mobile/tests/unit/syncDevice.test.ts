import type { Change } from '@bookbox/schemas';
import { expect, test, vi } from 'vitest';
import { NewerFormatError } from '../../src/api/engine/journal';
import { addShelf, createWorld, editBox } from './support/world';

const books = (count: number, title = 'Title'): Change[] =>
  Array.from({ length: count }, (_, at) => ({
    op: 'put',
    kind: 'editions',
    id: `e${at}`,
    fields: { title },
  }));

test('a save that fails, in part or on disk, changes nothing', async () => {
  const world = createWorld();
  const [a] = await world.pair();
  const before = a.state();
  await expect(a.save(addShelf('Fine'), editBox({ billingDay: 29 }))).rejects.toThrow('1 to 28');
  a.disk.isFull = true;
  await expect(a.save(addShelf('Fine'))).rejects.toThrow('full');
  expect(a.state()).toBe(before);
  expect((await world.start(a)).state().queue).toEqual([]);
});

test('an edit leaves every other row the same object, and its echo redraws nothing', async () => {
  const world = createWorld();
  const [a] = await world.pair();
  await a.save(...books(2));
  const before = a.state().tables;
  await a.save({ op: 'put', kind: 'editions', id: 'e0', fields: { author: 'Le Guin' } });
  const edited = a.state().tables;
  expect(edited.subscriptions).toBe(before.subscriptions);
  expect(edited.editions?.get('e1')).toBe(before.editions?.get('e1'));
  await a.sync();
  expect(a.state().tables).toBe(edited);
});

test('a large import is stored in small rows, resumes its download and leaves edits cheap', async () => {
  const world = createWorld();
  const [a, b] = await world.pair();
  await a.mirror.save(books(12_000, '📚'.repeat(40)));
  expect(Math.max(...[...a.disk.rows.values()].map((text) => text.length))).toBeLessThan(250_002);
  const restarted = await world.start(a);
  expect(restarted.rows('editions')).toEqual(a.rows('editions'));
  expect(await restarted.sync()).toBe(true);

  const { cursor } = b.state().position!;
  world.server.faults.play('slow', { match: /changes/, times: 1, delayMs: 0 });
  world.server.faults.play('offline', { match: /changes/, times: 1 });
  expect(await b.sync()).toBe(false);
  expect(b.rows('editions')).toEqual([]);
  const requests = vi.spyOn(world.server, 'fetch');
  await b.sync();
  expect(b.rows('editions')).toHaveLength(12_000);
  const asked = requests.mock.calls.map(([url]) => new URL(url).searchParams.get('cursor'));
  expect(asked).not.toContain(cursor);

  b.disk.written = 0;
  await b.save({ op: 'put', kind: 'editions', id: 'e7', fields: { title: 'One' } });
  await b.sync();
  expect(b.disk.written).toBeLessThan(2000);
});

test('a start parses a kind only when it is read, and then shows every later change', async () => {
  const world = createWorld();
  const [a] = await world.pair();
  const title = 'Tab\tand\nline';
  await a.save(...books(3, title));
  await a.sync();
  await a.save({ op: 'delete', kind: 'editions', id: 'e0' });
  await a.sync();
  await a.save({ op: 'put', kind: 'editions', id: 'e1', fields: { author: 'Le Guin' } });

  const parse = vi.spyOn(JSON, 'parse');
  const parsedLists = () => parse.mock.calls.filter(([text]) => text.startsWith('[{"id":"e0"'));
  const restarted = await world.start(a);
  expect(restarted.rows('subscriptions')).toHaveLength(1);
  await restarted.save(editBox({ price: 1 }));
  expect(parsedLists()).toHaveLength(0);
  expect(restarted.rows('editions')).toMatchObject([
    { id: 'e1', title, author: 'Le Guin' },
    { id: 'e2', title },
  ]);
  expect(restarted.state().tables.editions).toBe(restarted.state().tables.editions);
  expect(parsedLists()).toHaveLength(1);
  parse.mockRestore();
});

test('two tabs that save, sync and compact at once lose nothing', async () => {
  const world = createWorld();
  const one = await world.addDevice();
  const two = await world.start(one);
  for (let round = 0; round < 250; round += 1) {
    await Promise.all(
      [one, two].flatMap((tab, at) => [
        tab.save({ op: 'put', kind: 'editions', id: `${at}-${round}`, fields: { title: 'A' } }),
        round % (at + 2) === 0 && tab.sync(),
      ]),
    );
  }
  await world.syncAll(one, two);
  expect(one.disk.rows.has('account/part/0')).toBe(false);
  for (const app of [one, two, await world.start(one), await world.addDevice()]) {
    expect(app.rows('editions')).toHaveLength(500);
  }
});

test('forgetting the records keeps unsent edits and nothing else', async () => {
  const world = createWorld();
  const [a] = await world.pair();
  await a.save(editBox({ price: 1 }));
  await a.mirror.forgetRecords();
  expect([...a.disk.rows.values()].join()).not.toMatch(/Moth|ann@/);
  const again = await world.start(a);
  expect(again.state().position).toBeUndefined();
  await again.sync();
  expect(again.rows('subscriptions')).toMatchObject([{ name: 'Moth', price: 1 }]);
});

test('a store from a newer release is refused and left untouched', async () => {
  const world = createWorld();
  const [a] = await world.pair();
  a.disk.rows.set('account/head', '{"format":3}');
  const before = new Map(a.disk.rows);
  await expect(a.start()).rejects.toThrow(NewerFormatError);
  await expect(a.save(addShelf('Fantasy'))).rejects.toThrow(NewerFormatError);
  expect(a.disk.rows).toEqual(before);
});

test('a tab does not answer another’s compaction with one of its own', async () => {
  const world = createWorld();
  const one = await world.addDevice();
  const two = await world.start(one);
  await one.mirror.save(books(5000));
  await world.syncAll(one, two);
  one.disk.written = 0;
  await world.syncAll(one, two);
  expect(one.disk.written).toBe(0);
});
