import { expect, test } from 'vitest';
import { catalogEditions } from '../src/db/schema/isbn';
import { serverForTest } from './support/forTest';

const isbn = '9780306406157';

async function start() {
  const { services, signIn } = serverForTest();
  return {
    ada: await signIn('ada@example.com'),
    grace: await signIn('grace@example.com'),
    list: (title: string) =>
      services.db.insert(catalogEditions).values({ isbn: +isbn, title }).run(),
  };
}

test('what a user typed answers only their own look-ups', async () => {
  const { ada, grace, list } = await start();
  await ada.post('/editions', { isbn, title: 'Mine', author: 'A. Writer', boxName: 'Moth Box' });
  expect((await grace.get(`/isbn/${isbn}`)).status).toBe(404);

  list('Listed');
  expect((await grace.get(`/isbn/${isbn}`)).body.title).toBe('Listed');
  expect((await ada.get('/isbn/0-306-40615-2')).body).toEqual({
    isbn,
    title: 'Mine',
    author: 'A. Writer',
    edition: 'Moth Box',
    boxId: null,
    source: 'own',
  });
});

test('a scan that waits for its title, or a deleted edition, does not hide the catalog', async () => {
  const { ada, list } = await start();
  await ada.post('/editions', { id: 'deleted', isbn, title: 'Mistyped' });
  expect((await ada.delete('/editions/deleted')).status).toBe(204);
  expect((await ada.post('/editions', { isbn, title: '' })).status).toBe(201);
  expect((await ada.get(`/isbn/${isbn}`)).status).toBe(404);
  list('Listed');
  expect((await ada.get(`/isbn/${isbn}`)).body).toMatchObject({
    title: 'Listed',
    source: 'catalog',
  });
});

test('a number that is no ISBN is refused with the reason', async () => {
  const { ada } = await start();
  const { status, body } = await ada.get('/isbn/9780306406158');
  expect([status, body.message]).toEqual([400, expect.stringContaining('does not add up')]);
});
