import type { Page } from '@playwright/test';
import { text } from 'node:stream/consumers';
import { expect, test } from './support';
import { book } from './support/books';

async function download(page: Page, name: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name }).click(),
  ]);
  return text(await file.createReadStream());
}

function deviceKeys(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const open = indexedDB.open('bookbox');
        open.onsuccess = () => {
          const keys = open.result.transaction('entries').objectStore('entries').getAllKeys();
          keys.onsuccess = () => resolve(keys.result.join(' '));
        };
      }),
  );
}

test('every row of More opens its screen', async ({ page }) => {
  await page.goto('/app/more');
  await expect(page.getByText('independent of the box companies')).toBeVisible();
  const rows = page.getByRole('main').getByRole('button');
  await expect(rows).toHaveCount(14);
  for (const row of await rows.all()) {
    await row.click();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page).toHaveURL(/more$/);
  }
});

test('exports everything as JSON, and a formula as text in the CSV', async ({ page, seed }) => {
  await seed(book('mine', { title: '=1+1' }, { signed: true }));
  await page.goto('/app/copies/mine');
  await expect(page.getByText('=1+1').first()).toBeVisible();
  await page.goto('/app/settings');
  expect(JSON.parse(await download(page, 'Export everything'))).toMatchObject({
    account: { email: 'reader@example.com' },
    editions: [{ title: '=1+1' }],
    copies: [{ signed: true }],
  });
  expect(await download(page, 'Export the library')).toContain(`\r\n"'=1+1",`);
});

test('signing out warns of edits that have not been sent', async ({ page, context }) => {
  await page.goto('/app/settings');
  await expect(page.getByText('reader@example.com')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: /currency/ }).click();
  await page.getByRole('radio', { name: 'EUR' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 change has not reached the server')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail')).toBeVisible();
});

test('deleting the account empties the server and the device', async ({
  page,
  context,
  seed,
  server,
  stored,
  user,
}) => {
  await seed(book('mine', { title: 'The Salt Crown' }));
  await page.goto('/app/settings');
  await expect.poll(() => deviceKeys(page)).toContain(user.id);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Your real subscriptions continue')).toBeVisible();
  const confirm = page.getByRole('button', { name: 'Delete for good' });
  await page.getByLabel('Type DELETE').fill('delete');
  await expect(confirm).toBeDisabled();
  await page.getByLabel('Type DELETE').fill('DELETE');

  await context.setOffline(true);
  await confirm.click();
  await expect(
    page
      .getByRole('dialog')
      .getByText(/server/)
      .last(),
  ).toContainText('reach');
  expect(await deviceKeys(page)).toContain(user.id);

  await context.setOffline(false);
  const lettersSent = server.mail.length;
  await confirm.click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await deviceKeys(page)).not.toContain(user.id);
  expect(stored('copies')).toEqual([]);
  expect((await user.get('/me')).status).toBe(401);
  expect(server.mail).toHaveLength(lettersSent);
});
