import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { expect, test } from './support';

const GOODREADS = readFileSync(
  new URL(
    '../../../../packages/rules/tests/fixtures/imports/goodreads-resaved.csv',
    import.meta.url,
  ),
);

async function choose(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
  await (
    await chooser
  ).setFiles({ name: 'books.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/app/library');
  await page.getByRole('button', { name: 'Import' }).click();
});

test('a status is left out, and a second import adds only what is new', async ({ page }) => {
  await choose(page, GOODREADS);
  await page.getByRole('checkbox', { name: 'to-read 1' }).click();
  await page.getByRole('button', { name: 'Import 4 books' }).click();
  await expect(page.getByText('1 row had no title and was skipped.')).toBeVisible();
  await page.getByRole('button', { name: 'Open your library' }).click();
  await expect(page.getByTestId('book')).toHaveCount(4);
  await expect(page.getByTestId('book').filter({ hasText: '=SUM(1) <b>Poems</b>' })).toBeVisible();

  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await choose(page, GOODREADS);
  await expect(page.getByTestId('import-repeated')).toContainText('4');
  await expect(page.getByRole('button', { name: 'Import 1 book' })).toBeEnabled();
});

test('an import is undone, and then works again', async ({ page, stored }) => {
  const totals = () =>
    (['copies', 'editions', 'shelves', 'series'] as const).map((kind) => stored(kind).length);
  await choose(page, GOODREADS);
  await page.getByRole('button', { name: 'Import 5 books' }).click();
  await expect.poll(totals).toEqual([5, 5, 3, 2]);
  await page.getByRole('button', { name: 'Undo import' }).click();
  await page.getByRole('button', { name: 'Remove its books' }).click();
  await expect.poll(totals).toEqual([0, 0, 0, 0]);
  await choose(page, GOODREADS);
  await page.getByRole('button', { name: 'Import 5 books' }).click();
  await expect.poll(totals).toEqual([5, 5, 3, 2]);
});

test('columns with unknown names are mapped by hand, also offline', async ({ page, context }) => {
  await context.setOffline(true);
  await choose(page, 'Titel;Autorin\nDie Salzkrone;Mara Quill');
  await expect(page.getByText(/No column is headed/)).toBeVisible();
  await page.getByRole('button', { name: 'Title, Not imported' }).click();
  await page.getByRole('radio', { name: 'Titel' }).click();
  await page.getByRole('button', { name: 'Import 1 book' }).click();
  await page.getByRole('button', { name: 'Open your library' }).click();
  await expect(page.getByTestId('book')).toHaveAccessibleName('Die Salzkrone');
});

test('a ZIP is named', async ({ page }) => {
  await choose(page, 'PK\x03\x04library.csv');
  await expect(page.getByRole('alert')).toContainText('This is a ZIP archive');
});
