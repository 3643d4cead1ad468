import { expect, test } from './support';
import { book, SMALL_LIBRARY } from './support/books';

test.beforeEach(async ({ page, seed }) => {
  await seed(SMALL_LIBRARY);
  await page.goto('/app/library');
});

test('search ignores case and accents, and a dead end can be cleared', async ({ page }) => {
  const search = page.getByRole('textbox', { name: 'Search your library' });
  await search.fill('ETE bronte');
  await expect(page.getByTestId('book')).toHaveText([/Été à l’envers/]);
  await search.fill('dragons');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByTestId('book')).toHaveCount(4);
});

test('badges filter together with a shelf, and show their counts', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Signed 2' }).click();
  await expect(page.getByTestId('book')).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Sprayed edges 1' }).click();
  await page.getByRole('button', { name: 'All shelves' }).click();
  await page.getByRole('radio', { name: 'Top shelf (1)' }).click();
  await expect(page.getByText('1 of 4 books')).toBeVisible();
  await expect(page.getByTestId('book')).toHaveAccessibleName(
    'The Salt Crown Mara Quill OwlCrate Signed (Tipped-in page), Numbered 42 of 500, Sprayed edges',
  );
});

test('the list shows the same badges as the grid, and is remembered', async ({ page }) => {
  await expect(page.getByTestId('badge-numbered')).toHaveText('Numbered 42/500');
  await page.getByRole('button', { name: 'Show as a list' }).click();
  await expect(page.getByTestId('badge-numbered')).toHaveText('Numbered 42/500');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Show as a grid' })).toBeVisible();
});

test('a book tapped straight after Select is ticked, not opened', async ({ page }) => {
  await expect(page.getByTestId('book')).toHaveCount(4);
  await page.getByRole('button', { name: 'Select', exact: true }).evaluate(async (select) => {
    select.click();
    await Promise.resolve();
    document.querySelector('[data-testid="book"]').click();
  });
  await expect(page.getByRole('button', { name: 'Badges and shelves' })).toBeEnabled();
});

test('badges and shelves are set in bulk, and undone', async ({ page, stored }) => {
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Badges and shelves' }).click();
  await page.getByRole('checkbox', { name: 'Numbered 1 of 4' }).click();
  await page.getByRole('checkbox', { name: 'Top shelf' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  const numbers = () =>
    stored('copies')
      .map(({ numbered }) => numbered)
      .sort();
  await expect.poll(numbers).toEqual(['', '', '', '42 of 500']);
  expect(stored('copies').every(({ shelfIds }) => shelfIds.join() === 'top')).toBe(true);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(numbers).toEqual(['42 of 500', null, null, null]);
});

test('a long library draws only what is in view, also under another screen', async ({
  page,
  seed,
}) => {
  await seed(
    Array.from({ length: 500 }, (_, at) => book(`b${at}`, { title: `Book ${at}` })).flat(),
  );
  await page.reload();
  await expect(page.getByText('504 books')).toBeVisible();
  await page.getByTestId('book').first().click();
  await page.getByRole('checkbox', { name: 'Signed', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'By hand' })).toBeVisible();
  expect(await page.getByTestId('book').count()).toBeLessThan(40);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('checkbox', { name: 'Signed 3' })).toBeVisible();
});

test('shelves are named once, opened, and deleted without their books', async ({
  page,
  stored,
}) => {
  await page.getByRole('button', { name: 'Shelves', exact: true }).click();
  await page.getByRole('button', { name: 'New shelf' }).click();
  await page.getByRole('textbox', { name: 'Shelf name' }).fill('top SHELF');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('You already use that name')).toBeVisible();
  await page.getByRole('textbox', { name: 'Shelf name' }).fill('To sell');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'To sell 0 books' })).toBeVisible();

  await page.getByRole('button', { name: 'Top shelf 1 book' }).click();
  await expect(page.getByText('1 of 4 books')).toBeVisible();
  await page.getByRole('button', { name: 'Shelves', exact: true }).click();
  await page.getByRole('button', { name: 'Edit Top shelf' }).click();
  await page.getByRole('button', { name: 'Delete shelf' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('book')).toHaveCount(4);
  await expect.poll(() => stored('copies').flatMap(({ shelfIds }) => shelfIds)).toEqual([]);
});

test('a series shows owned and read, takes a total, and opens in order', async ({ page }) => {
  await page.getByRole('button', { name: 'Series', exact: true }).click();
  await expect(page.getByText('2 owned, total unknown · 1/2 read')).toBeVisible();
  await page.getByRole('button', { name: 'Edit Tidewater' }).click();
  await page.getByRole('textbox', { name: 'Books in the series' }).fill('5');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: '2/5 owned · 1/2 read' }).click();
  await expect(page.getByTestId('book')).toHaveText([/Moths/, /Salt Crown/, /Salt Crown/]);
});
