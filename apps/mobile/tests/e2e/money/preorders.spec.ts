import { expect, test } from '../support';
import { inDollars, pickCurrency, preorder } from './history';

test('a first price in pounds, for someone who counts in dollars', async ({ page, stored }) => {
  await page.goto('/app/preorders');
  const save = page.getByRole('button', { name: 'Save' });
  await page.getByRole('button', { name: 'Add a preorder' }).click();
  await save.click();
  for (const error of ['This cannot be empty', 'Enter a price', 'Pick a currency']) {
    await expect(page.getByText(error)).toBeVisible();
  }

  await page.getByLabel('Title').fill('The Glass Orchard');
  await page.getByLabel('Price').fill('$27,50');
  await pickCurrency(page, 'Currency', 'GBP');
  await expect(page.getByText('Pick a currency')).toBeHidden();
  await expect(page.getByText('“$” is not GBP')).toBeVisible();
  await page.getByLabel('Price').fill('27,50');
  await pickCurrency(page, 'Your own currency', 'USD');
  await save.click();
  await expect(page.getByText('Enter a rate such as 1.27')).toBeVisible();
  await page.getByLabel('Rate: 1 GBP in USD').fill('1.27');
  await expect(page.getByText('£27.50 counts as $34.93.')).toBeVisible();
  await save.click();

  await expect(page.getByRole('button', { name: /The Glass Orchard.*£27.50/ })).toBeVisible();
  await expect
    .poll(() => stored('preorders'))
    .toMatchObject([
      { price: 2750, currency: 'GBP', rate: 1.27, rateCurrency: 'USD', orderedAt: '2027-01-20' },
    ]);
  expect(stored('settings')).toMatchObject([{ currency: 'USD' }]);
});

test('a wish needs no price until it is ordered, and can be deleted', async ({
  page,
  seed,
  stored,
}) => {
  await seed([inDollars]);
  await page.goto('/app/preorders');
  const save = page.getByRole('button', { name: 'Save' });
  const card = page.getByRole('button', { name: /Salt and Ember/ });
  await page.getByRole('radio', { name: 'Wishlist' }).click();
  await page.getByRole('button', { name: 'Add a wish' }).click();
  await page.getByLabel('Title').fill('Salt and Ember');
  await save.click();
  await expect
    .poll(() => stored('preorders'))
    .toMatchObject([{ status: 'wishlist', price: null, orderedAt: null }]);

  await card.click();
  await page.getByRole('radio', { name: 'Ordered' }).click();
  await save.click();
  await expect(page.getByText('Enter a price such as 27.50')).toBeVisible();
  await page.getByLabel('Price').fill('40');
  await page.getByLabel('Expected date', { exact: true }).fill('2027-01-02');
  await save.click();
  await expect(page.getByText('This is before the order date')).toBeVisible();
  await page.getByLabel('Expected date', { exact: true }).fill('2027-03-02');
  await save.click();
  await page.getByRole('radio', { name: 'Preorders 1' }).click();
  await expect(card).toContainText('Expected 2 Mar 2027');

  await card.click();
  await page.getByLabel('Store').fill('An edit that is never saved');
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No preorders yet')).toBeVisible();
  await expect.poll(() => [...stored('preorders'), ...stored('editions')]).toEqual([]);
});

test('Received offers Add copy, which warns of a copy already owned', async ({
  page,
  seed,
  stored,
}) => {
  const book = { title: 'The Glass Orchard', isbn: '9780735200449' };
  await seed([
    inDollars,
    ...preorder('glass', book.title, { price: 4500, currency: 'USD', orderedAt: '2027-01-03' }),
    { op: 'put', kind: 'editions', id: 'glass', fields: book },
    { op: 'put', kind: 'editions', id: 'owned', fields: book },
    { op: 'put', kind: 'copies', id: 'owned', fields: { editionId: 'owned' } },
  ]);
  await page.goto('/app/preorders');
  await page.getByRole('button', { name: /The Glass Orchard/ }).click();
  await page.getByRole('radio', { name: 'Received' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Add copy' }).click();

  await expect(page.getByRole('alert').filter({ hasText: /already own/i })).toBeVisible();
  await page.getByRole('button', { name: /anyway/ }).click();
  await expect(page.getByText('In your library', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Add copy/ })).toBeHidden();
  await expect
    .poll(() => stored('copies').filter(({ editionId }) => editionId === 'glass'))
    .toMatchObject([{ acquiredVia: 'preorder' }]);
});
