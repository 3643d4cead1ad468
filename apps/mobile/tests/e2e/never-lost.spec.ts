import type { Change } from '@bookbox/schemas';
import type { Page } from '@playwright/test';
import type { TestServer } from '../../../server/tests/support';
import { expect, returnToApp, test } from './support';
import { signInByForm } from './support/steps';

// The queue treats every kind alike; shelves have the shortest form.
const BANNER = 'Offline — changes will sync';
const fantasy: Change = { op: 'put', kind: 'shelves', id: 'fantasy', fields: { name: 'Fantasy' } };
const horror: Change = { ...fantasy, id: 'horror', fields: { name: 'Horror' } };
const names = (shelves: { name: string }[]) => shelves.map(({ name }) => name).sort();
const shelf = (page: Page, name: string) =>
  page.getByRole('button', { name: `Edit ${name}`, exact: true });

const endSessions = ({ services }: TestServer) =>
  services.db.$client.exec('delete from device_sessions');

async function open(page: Page) {
  await page.goto('/app/shelves');
  await expect(page.getByRole('heading', { name: 'Shelves', exact: true })).toBeVisible();
  return page;
}

async function submitName(page: Page, name: string) {
  await page.getByLabel('Shelf name').fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
}

/** Adds a shelf, or renames the one called `from`. */
async function nameShelf(page: Page, name: string, from?: string) {
  await (from ? shelf(page, from) : page.getByRole('button', { name: 'New shelf' })).click();
  await submitName(page, name);
  await expect(page.getByLabel('Shelf name')).toBeHidden();
}

test.beforeEach(({ seed }) => seed([fantasy]));

test.describe('with the app’s files kept', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a cold start with no network has the records and the unsent edits', async ({
    page,
    context,
    server,
    stored,
    setTime,
  }) => {
    await open(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    server.faults.play('offline', { match: /./ });
    await context.setOffline(true);
    await nameShelf(page, 'Horror');
    await page.close();

    await setTime('2027-01-27T12:00:00Z');
    const reopened = await open(await context.newPage());
    await expect(shelf(reopened, 'Fantasy')).toBeVisible();
    await expect(shelf(reopened, 'Horror')).toBeVisible();
    await expect(reopened.getByText(BANNER).last()).toBeVisible();

    server.faults.clear();
    await context.setOffline(false);
    await expect.poll(() => names(stored('shelves'))).toEqual(['Fantasy', 'Horror']);
    await expect(reopened.getByText(BANNER)).toHaveCount(0);
  });
});

test('an edit that the disk refuses is not shown as done', async ({ page }) => {
  await open(page);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await page.getByRole('button', { name: 'New shelf' }).click();
  await submitName(page, 'Horror');
  await expect(page.getByText('Not saved. The disk is full.').last()).toBeVisible();
  await expect(page.getByLabel('Shelf name')).toHaveValue('Horror');
  await expect(page.getByText('Horror')).toHaveCount(0);
});

for (const fault of [401, 408, 429, 503, 'drop'] as const) {
  test(`edits outlast ${fault} and are replayed in order, unasked`, async ({
    page,
    server,
    stored,
  }) => {
    await open(page);
    server.faults.play(fault, { match: /push/ });
    await nameShelf(page, 'Horror');
    await nameShelf(page, 'Gothic', 'Horror');
    await expect(page.getByText(/changes will sync/).last()).toBeVisible();
    server.faults.clear();
    await expect(page.getByText(/changes will sync/)).toHaveCount(0, { timeout: 40_000 });
    expect(names(stored('shelves'))).toEqual(['Fantasy', 'Gothic']);
  });
}

test('a 4xx drops the edit, restores the screen and gives the reason', async ({ page, server }) => {
  await open(page);
  server.faults.play(422, { match: /push/, times: 1 });
  await nameShelf(page, 'Horror', 'Fantasy');
  await expect(page.getByRole('alert')).toContainText('undone. The server answered 422.');
  await expect(shelf(page, 'Fantasy')).toBeVisible();
  await page.reload();
  await expect(shelf(page, 'Fantasy')).toBeVisible();
});

test('the later edit wins against a device whose clock is years ahead', async ({
  page,
  context,
  otherDevice,
  server,
  stored,
}) => {
  const other = await open(await otherDevice());
  await open(page);
  await context.setOffline(true);
  await context.clock.setSystemTime('2031-01-01T12:00:00Z');
  await nameShelf(page, 'Earlier', 'Fantasy');
  server.clock.advance(300_000);
  await context.clock.fastForward(300_000);
  await nameShelf(other, 'Later', 'Fantasy');
  await expect.poll(() => names(stored('shelves'))).toEqual(['Later']);
  await context.setOffline(false);
  await expect(shelf(page, 'Later')).toBeVisible();
});

test('a record deleted elsewhere stays deleted', async ({ page, context, seed, stored }) => {
  await open(page);
  await context.setOffline(true);
  await seed([{ op: 'delete', kind: 'shelves', id: 'fantasy' }]);
  await nameShelf(page, 'Back again', 'Fantasy');
  await context.setOffline(false);
  await expect(page.getByRole('alert')).toContainText('That record has been deleted.');
  await expect(page.getByText('No shelves yet')).toBeVisible();
  expect(stored('shelves')).toEqual([]);
});

test('coming back to the app fetches only what changed', async ({ page, seed }) => {
  await open(page);
  await seed([horror]);
  const pull = page.waitForResponse(/sync\/changes/);
  await returnToApp(page);
  expect((await (await pull).json()).records).toEqual({
    shelves: [expect.objectContaining({ id: 'horror' })],
  });
  await expect(shelf(page, 'Horror')).toBeVisible();
});

test('coming back during a sync fetches what that sync was too early for', async ({
  page,
  seed,
}) => {
  await open(page);
  const answered = Promise.withResolvers<void>();
  const delivered = Promise.withResolvers<void>();
  await page.route(/sync\/changes/, async (route) => {
    const response = await route.fetch();
    answered.resolve();
    await delivered.promise;
    await route.fulfill({ response });
  });
  await returnToApp(page);
  await answered.promise;
  await seed([horror]);
  await returnToApp(page);
  delivered.resolve();
  await expect(shelf(page, 'Horror')).toBeVisible();
});

test('a forced sign-out keeps the queue for that account alone', async ({
  page,
  server,
  user,
  stored,
}) => {
  await open(page);
  endSessions(server);
  await nameShelf(page, 'Unsent');
  await expect(page.getByText('You were signed out')).toBeVisible();

  await signInByForm(page, server, 'other@example.com');
  await open(page);
  await expect(page.getByText('No shelves yet')).toBeVisible();
  const other = await server.signIn('other@example.com');
  expect((await other.get('/shelves')).body.items).toEqual([]);
  expect(names(stored('shelves'))).toEqual(['Fantasy']);

  endSessions(server);
  await returnToApp(page);
  await signInByForm(page, server, user.email);
  await expect.poll(() => names(stored('shelves'))).toEqual(['Fantasy', 'Unsent']);
});

test('two tabs see each other’s edits offline, and lose none', async ({
  page,
  context,
  server,
  stored,
}) => {
  const tabs = [await open(page), await open(await context.newPage())];
  server.faults.play('offline');
  await Promise.all(tabs.map((tab, at) => nameShelf(tab, `Tab ${at}`)));
  for (const tab of tabs)
    await expect(tab.getByRole('button', { name: /^Edit Tab/ })).toHaveCount(2);
  await tabs[1].close();
  server.faults.clear();
  await returnToApp(page);
  await expect.poll(() => names(stored('shelves'))).toEqual(['Fantasy', 'Tab 0', 'Tab 1']);
});

test('a write that another tab gets just ahead of keeps both edits', async ({ page, stored }) => {
  await open(page);
  await page.evaluate((change) => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (name, mode) {
      if (mode === 'readwrite') {
        IDBDatabase.prototype.transaction = transaction;
        const store = this.transaction(name, mode).objectStore('entries');
        store.getAllKeys().onsuccess = ({ target }) => {
          const key = target.result.find((each) => each.endsWith('/head'));
          store.get(key).onsuccess = ({ target }) => {
            const head = JSON.parse(target.result);
            const batch = { id: 'ahead', madeAt: Date.now(), after: 0, changes: [change] };
            store.put(
              `${JSON.stringify({ queued: [batch] })}\n`,
              key.replace(/head$/, `part/${head.next}`),
            );
            store.put(JSON.stringify({ ...head, next: head.next + 1 }), key);
          };
        };
      }
      return transaction.call(this, name, mode);
    };
  }, horror);
  await nameShelf(page, 'Gothic');
  await expect.poll(() => names(stored('shelves'))).toEqual(['Fantasy', 'Gothic', 'Horror']);
});

test('a tab follows another tab’s change of account', async ({ page, context, server }) => {
  const tabs = [await open(page), await open(await context.newPage())];
  endSessions(server);
  await page.reload();
  await expect(tabs[1].getByText('You were signed out')).toBeVisible();
  await signInByForm(page, server, 'other@example.com');
  await expect(tabs[1].getByLabel('E-mail')).toBeHidden();
  await expect(tabs[1].getByRole('heading').last()).toBeVisible();
  await expect(tabs[1].getByText('Fantasy')).toHaveCount(0);
});

test('Close month gives way to an earlier skip that arrives after it', async ({
  page,
  context,
  otherDevice,
  seed,
  stored,
  setTime,
}) => {
  const fields = {
    name: 'Moth',
    price: 2700,
    currency: 'GBP',
    billingDay: 28,
    startedAt: '2027-01-01',
    overrides: { method: 'portal', target: 'https://moth.example', deadlineDay: 25 },
  } as const;
  await seed([{ op: 'put', kind: 'subscriptions', id: 'moth', fields }]);
  await page.goto('/app/decisions');
  await page.getByRole('radio', { name: 'Skip' }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'I already skipped' }).click();
  await expect(page.getByRole('button', { name: 'I already skipped' })).toBeHidden();

  await setTime('2027-01-20T13:00:00Z');
  const other = await otherDevice();
  await other.goto('/app/decisions');
  await other.getByRole('button', { name: 'Close month' }).click();
  await expect.poll(() => stored('cycles')).toMatchObject([{ decision: 'keep' }]);

  await context.setOffline(false);
  await expect.poll(() => stored('cycles')).toMatchObject([{ decision: 'skip', closedBy: null }]);
});

test('signing out removes the records but keeps what could not be sent', async ({
  page,
  server,
  user,
  context,
  stored,
}) => {
  await open(page);
  server.faults.play(503, { match: /push/ });
  await nameShelf(page, 'Unsent');
  await page.goto('/app/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out' }).last().click();
  await expect(page.getByLabel('E-mail')).toHaveValue('');
  const onDevice = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  await expect.poll(onDevice).not.toMatch(/Fantasy|bookbox_refresh/);

  server.faults.clear();
  await signInByForm(page, server, user.email);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect.poll(() => names(stored('shelves'))).toEqual(['Fantasy', 'Unsent']);
});
