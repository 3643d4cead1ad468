import { expect, test } from 'vitest';
import { addShelf, createWorld, editBox, editCycle } from './support/world';

const YEAR = 365 * 86_400_000;
const closeMonth = {
  ...editCycle({ decision: 'keep' }),
  onlyIf: { decision: 'undecided' },
} as const;

test('the edit made later wins each field, whichever arrives later', async () => {
  const world = createWorld();
  const [a, b] = await world.pair();
  await a.save(editBox({ name: 'Earlier', billingDay: 9 }));
  world.wait();
  await b.save(editBox({ name: 'Later', price: 1 }));
  world.wait();
  await world.syncAll(b, a);
  for (const app of [a, b]) {
    expect(app.rows('subscriptions')).toMatchObject([{ name: 'Later', billingDay: 9, price: 1 }]);
  }
});

test('a record made on two devices keeps what each set, since defaults are not edits', async () => {
  const world = createWorld();
  const [a, b] = await world.pair();
  await a.save(editCycle({ decision: 'skip' }));
  world.wait();
  await b.save(editCycle({ note: 'Sprayed edges' }));
  await world.syncAll(b, a);
  expect(b.rows('cycles')).toMatchObject([{ decision: 'skip', note: 'Sprayed edges' }]);
});

test('a field that is set to the value it has is still an edit', async () => {
  const world = createWorld();
  const [a, b] = await world.pair();
  await a.save(editCycle({ decision: 'skip', lateLogged: true }));
  world.wait();
  await b.save(editCycle({ decision: 'keep', lateLogged: false }));
  await world.syncAll(b, a);
  expect(a.rows('cycles')).toMatchObject([{ decision: 'keep', lateLogged: false }]);
});

test.each([YEAR, -YEAR])('a clock that is off by %i ms neither gains nor loses', async (skew) => {
  const world = createWorld();
  const [a, b] = await world.pair();
  a.clock.skew = skew;
  await a.save(editBox({ name: 'First' }));
  world.wait();
  await b.save(editBox({ name: 'Second', price: 2 }));
  world.wait();
  await a.save(editBox({ price: 3 }));
  await world.syncAll(a, b);
  expect(a.rows('subscriptions')).toMatchObject([{ name: 'Second', price: 3 }]);
});

test('an edit beats what it saw and its own forerunner, though the clock jumps after it', async () => {
  const world = createWorld();
  const [a, b] = await world.pair();
  await b.save(editBox({ name: 'Seen' }));
  await world.syncAll(b, a);
  world.wait();
  a.clock.skew = -YEAR;
  await a.save(editBox({ name: 'Reply' }));
  a.clock.skew = 0;
  await a.save(editBox({ price: 1 }));
  a.clock.skew = -YEAR;
  await a.save(editBox({ price: 2 }));
  a.clock.skew = 0;
  await a.sync();
  expect(a.rows('subscriptions')).toMatchObject([{ name: 'Reply', price: 2 }]);
});

test('an edit from the future counts as made when it arrived', async () => {
  const world = createWorld();
  const [a, b] = await world.pair();
  a.clock.skew = YEAR;
  await a.save(editBox({ name: 'Future' }));
  a.clock.skew = 0;
  await a.sync();
  world.wait();
  await b.save(editBox({ name: 'Next' }));
  await world.syncAll(b, a);
  expect(a.rows('subscriptions')).toMatchObject([{ name: 'Next' }]);
});

test('edits still apply after the server’s clock is set back', async () => {
  const world = createWorld();
  const [a, b] = await world.pair();
  world.wait(-86_400);
  await b.save(editBox({ name: 'After' }));
  await world.syncAll(b, a);
  expect(a.rows('subscriptions')).toMatchObject([{ name: 'After' }]);
});

test.each([
  ['skip', 'skip'],
  ['skip', 'close'],
  ['close', 'skip'],
  ['close', 'close'],
])('a skip survives Close month with %s made first and %s sent first', async (made, sent) => {
  const world = createWorld();
  const [a, b] = await world.pair();
  const steps = [() => a.save(editCycle({ decision: 'skip' })), () => b.save(closeMonth)];
  for (const step of made === 'skip' ? steps : steps.reverse()) {
    await step();
    world.wait();
  }
  expect(b.rows('cycles')).toMatchObject([{ decision: 'keep' }]);
  await world.syncAll(...(sent === 'skip' ? [a, b] : [b, a]));
  for (const app of [a, b]) expect(app.rows('cycles')).toMatchObject([{ decision: 'skip' }]);
});

test.each([0, 200])(
  'a replay does not close the month again, after %i days offline',
  async (days) => {
    const world = createWorld();
    const [a, b] = await world.pair();
    await a.save(closeMonth);
    world.wait(days * 86_400);
    await a.http.get('/me');
    world.server.faults.play('drop', { match: /push/, times: 1 });
    expect(await a.sync()).toBe(false);
    await b.save(editCycle({ decision: 'undecided' }));
    await world.syncAll(b, a);
    expect(a.rows('cycles')).toMatchObject([{ decision: 'undecided' }]);
  },
);

test('later edits bring back neither a deleted box nor its cycles', async () => {
  const world = createWorld();
  const [a, b] = await world.pair();
  await a.save(editCycle({ decision: 'keep' }));
  await a.save({ op: 'delete', kind: 'subscriptions', id: 'moth' });
  expect(a.rows('cycles')).toEqual([]);
  world.wait();
  await b.save(editBox({ name: 'Back' }), editCycle({ decision: 'skip' }));
  await world.syncAll(a, b);
  for (const app of [a, b])
    expect([app.rows('subscriptions'), app.rows('cycles')]).toEqual([[], []]);
  expect(a.rejections).toEqual([]);
  expect(b.rejections).toContain('That record has been deleted.');
});

test('a refused change is undone alone, and its reason survives a lost reply', async () => {
  const world = createWorld();
  const [a, b] = await world.pair();
  await a.save(addShelf('Fantasy'));
  await a.sync();
  await b.save(addShelf('fantasy'), editBox({ price: 1 }));
  world.server.faults.play('drop', { match: /push/, times: 1 });
  await world.syncAll(b);
  expect(b.rejections).toEqual(['You already have a shelf named “Fantasy”.']);
  expect(b.rows('shelves')).toMatchObject([{ name: 'Fantasy' }]);
  expect(b.rows('subscriptions')).toMatchObject([{ price: 1 }]);
});
