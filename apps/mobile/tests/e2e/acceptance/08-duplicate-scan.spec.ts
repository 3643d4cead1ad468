import { expect } from '../support';
import { testWithCamera } from '../support/barcodeCamera';
import { SMALL_LIBRARY } from '../support/books';

const test = testWithCamera(['9780316000017']);

test('8. Scanning the ISBN of an owned copy shows a duplicate warning', async ({ page, seed }) => {
  await seed(SMALL_LIBRARY);
  await page.goto('/app/library');
  await page.getByRole('button', { name: 'Scan', exact: true }).click();

  const warning = page.getByTestId('duplicate-warning');
  await expect(warning).toContainText('You already own 2 copies of this book');
  await expect(warning).toContainText('The Salt Crown');
  await expect(warning.getByTestId('badge-signed')).toHaveCount(2);
  await expect(warning.getByTestId('badge-numbered')).toContainText('42');

  await page.getByRole('button', { name: 'Add another copy' }).click();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('The Salt Crown');
  await expect(page.getByRole('button', { name: 'Save anyway' })).toBeVisible();
});
