import { expect } from './support';
import { listInCatalog, testWithCamera } from './support/barcodeCamera';
import { SMALL_LIBRARY } from './support/books';

const OWNED = '9780316000017';
const IMPORTED = '9780553000023';
const LISTED = '9780735200449';
const UNKNOWN = '9798833029008';

const test = testWithCamera([LISTED, OWNED, UNKNOWN, IMPORTED]);

test('a shelf is scanned hands-free, survives a restart and is saved once', async ({
  page,
  seed,
  server,
  stored,
}) => {
  const press = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await seed(SMALL_LIBRARY);
  listInCatalog(server, LISTED, 'The Glass Orchard', 'Ines Varga');
  await page.goto('/app/scan');
  await page.getByRole('radio', { name: 'Many books' }).click();
  await expect(page.getByRole('button', { name: 'Review 4 books' })).toBeVisible({
    timeout: 45_000,
  });
  await expect(page.getByText('Already in the batch')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Many books' })).toBeChecked();
  await press('Review 4 books');
  await expect(page.getByText('4 scanned · 3 to save')).toBeVisible();

  await press(/^Set for all/);
  await page.getByRole('checkbox', { name: 'Sprayed edges' }).click();
  await page.getByRole('checkbox', { name: 'Top shelf' }).click();
  await press('Done');

  await press(/The Glass Orchard Ines Varga/);
  await page.getByRole('checkbox', { name: 'Numbered' }).click();
  await page.getByRole('textbox', { name: 'Number' }).fill('7/250');
  await press('Done');
  await press('Save 3 books');
  await expect(page).toHaveURL(/\/library$/);
  await expect(page.getByText('3 books saved')).toBeVisible();

  const copiesOf = (isbn: string) =>
    stored('copies').filter(({ editionId }) =>
      stored('editions').some((edition) => edition.id === editionId && edition.isbn === isbn),
    );
  const forAll = { owned: true, sprayedEdges: true, shelfIds: ['top'] };
  await expect.poll(() => copiesOf(LISTED)).toMatchObject([{ ...forAll, numbered: '7/250' }]);
  expect(copiesOf(UNKNOWN)).toMatchObject([{ ...forAll, numbered: null }]);
  expect(copiesOf(IMPORTED)).toMatchObject([{ ...forAll, id: 'moths' }]);
  expect(copiesOf(OWNED)).toHaveLength(2);

  await page.goto('/app/scan/batch');
  await expect(page.getByText('Nothing scanned yet')).toBeVisible();
});
