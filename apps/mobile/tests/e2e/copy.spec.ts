import { expect, test } from './support';
import { SMALL_LIBRARY } from './support/books';

test.beforeEach(({ seed }) => seed(SMALL_LIBRARY));

test('a copy is added by hand, with errors beside their fields', async ({ page, stored }) => {
  await page.goto('/app/library');
  await page.getByRole('button', { name: 'Add manually' }).click();
  await page.getByRole('textbox', { name: 'ISBN' }).fill('9780735200448');
  await page.getByRole('checkbox', { name: 'Numbered', exact: true }).click();
  await page.getByRole('textbox', { name: 'Number', exact: true }).fill('500/42');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText([
    /cannot be empty/,
    /does not add up/,
    /above the run/,
  ]);

  await page.getByRole('textbox', { name: 'Title' }).fill('Low Tide');
  await page.getByRole('textbox', { name: 'ISBN' }).fill('0-7352-0044-0');
  await page.getByRole('textbox', { name: 'Number', exact: true }).fill('Letter Q');
  await page.getByRole('button', { name: 'Box, Not from a box' }).click();
  await page.getByRole('radio', { name: 'Another box…' }).click();
  await page.getByRole('textbox', { name: 'Box name' }).fill('Moth Post');
  await page.getByRole('textbox', { name: 'Series', exact: true }).fill('tide');
  await page.getByRole('button', { name: 'Tidewater' }).click();
  await page.getByRole('button', { name: 'New shelf' }).click();
  await page.getByRole('textbox', { name: 'Shelf name' }).fill('Lettered');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('checkbox', { name: 'Lettered' })).toBeChecked();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('book').first()).toHaveAccessibleName(
    'Low Tide Moth Post Letter Q',
  );
  await expect
    .poll(() => stored('editions').find(({ title }) => title === 'Low Tide'))
    .toMatchObject({ isbn: '9780735200449', seriesId: 'tide' });
});

test('a duplicate is warned of with its badges, and can still be saved', async ({
  page,
  stored,
}) => {
  await page.goto('/app/copy-form?title=the salt crown!&boxName=Owl Crate');
  const warning = page.getByTestId('duplicate-warning');
  await expect(warning).toContainText('You already own this book');
  await expect(warning).toContainText('Numbered 42/500');
  await page.getByRole('button', { name: 'Save anyway' }).click();
  await expect
    .poll(() => stored('copies').filter(({ acquiredVia }) => acquiredVia === 'box'))
    .toHaveLength(1);
});

test('another edition and an imported row get softer words', async ({ page }) => {
  await page.goto('/app/copy-form?title=Ete a l envers&author=Zoe Bronte');
  const warning = page.getByTestId('duplicate-warning');
  await expect(warning).toContainText('You have another edition');
  await page.getByRole('textbox', { name: 'Title' }).fill('');
  await page.getByRole('textbox', { name: 'ISBN' }).fill('0553000020');
  await expect(warning).toContainText('Imported from your to-read list');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('A Map of Moths');
  await warning.getByRole('button', { name: 'I own this book' }).click();
  await expect(warning).toContainText('You already own this book');
});

test('one tap sets a badge on this copy alone, and a slip can be undone', async ({
  page,
  stored,
}) => {
  const copy = (id: string) => () => stored('copies').find((row) => row.id === id);
  await page.goto('/app/copies/trade');
  const numbered = page.getByRole('checkbox', { name: 'Numbered', exact: true });
  await numbered.click();
  await page.getByRole('textbox', { name: 'Number' }).pressSequentially('7 of 250');
  await page.getByRole('radio', { name: 'By hand' }).click();
  await expect.poll(copy('trade')).toMatchObject({ numbered: '7 of 250', signedKind: 'hand' });
  expect(copy('special')()).toMatchObject({ numbered: '42 of 500', signedKind: 'tipped_in' });

  await numbered.click();
  await expect(page.getByText('Numbered 7/250 removed')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('textbox', { name: 'Number' })).toHaveValue('7 of 250');
});

test('a copy is marked read, edited and deleted', async ({ page, stored }) => {
  await page.goto('/app/copies/summer');
  await page.getByRole('checkbox', { name: 'Read' }).click();
  await expect(page.getByRole('checkbox', { name: 'Read' })).toBeChecked();
  await page.getByRole('button', { name: 'Edit copy' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Hiver');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Hiver' })).toBeVisible();
  await expect.poll(() => stored('copies').find(({ id }) => id === 'summer')?.read).toBe(true);

  await page.getByRole('button', { name: 'Delete copy' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect.poll(() => [stored('copies').length, stored('editions').length]).toEqual([3, 3]);
});
