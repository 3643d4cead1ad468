import type { Change } from '@bookbox/schemas';
import { describe, expect, test } from 'vitest';
import { createWorld } from './support/world';

const put = (kind, id, fields): Change => ({ op: 'put', kind, id, fields });
const removeFirst: Change[] = [
  { op: 'delete', kind: 'copies', id: 'first' },
  { op: 'delete', kind: 'editions', id: 'tehanu' },
];

async function withOneCopy() {
  const world = createWorld();
  const [a, b] = await world.pair();
  await a.save(
    put('editions', 'tehanu', { title: 'Tehanu', author: 'Le Guin' }),
    put('copies', 'first', { editionId: 'tehanu' }),
  );
  await world.syncAll(a, b);
  return { world, a, b };
}

describe.each(['copies', 'preorders'] as const)('one of the %s of an edition', (kind) => {
  test.each(['added', 'deleted'])(
    'keeps its book when another device deletes that edition, %s first',
    async (first) => {
      const { world, a, b } = await withOneCopy();
      await a.save(...removeFirst);
      await b.save(put(kind, 'second', { editionId: 'tehanu', status: 'wishlist' }));
      await world.syncAll(...(first === 'added' ? [b, a] : [a, b]));

      for (const app of [a, b, await world.addDevice()]) {
        expect(app.rows('editions')).toMatchObject([{ title: 'Tehanu', author: 'Le Guin' }]);
        expect(app.rows(kind)).toMatchObject([
          { id: 'second', editionId: app.rows('editions')[0].id },
        ]);
        expect(app.state().queue).toEqual([]);
      }
    },
  );
});

test('an edition that nothing uses any more stays deleted', async () => {
  const { world, a, b } = await withOneCopy();
  await a.save(...removeFirst);
  await b.save(
    put('copies', 'first', { signed: true }),
    put('copies', 'gone', { editionId: 'tehanu' }),
  );
  await b.save({ op: 'delete', kind: 'copies', id: 'gone' });
  await world.syncAll(a, b);
  expect([a, b].flatMap((app) => [...app.rows('editions'), ...app.rows('copies')])).toEqual([]);
});
