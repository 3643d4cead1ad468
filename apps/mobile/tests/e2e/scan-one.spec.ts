import { expect, returnToApp } from './support';
import { listInCatalog, testWithCamera } from './support/barcodeCamera';
import { book } from './support/books';

const ISBN = '9780735200449';
const test = testWithCamera([ISBN]);

test('a catalog book fills in the form, and another edition gets a softer note', async ({
  page,
  seed,
  server,
}) => {
  listInCatalog(server, ISBN, 'The Glass Orchard', 'Ines Varga');
  await seed(book('box', { title: 'The glass orchard', author: 'Ines Varga' }, { signed: true }));
  await page.goto('/app/scan');
  await expect(page.getByText('You have another edition')).toBeVisible();
  await page.getByRole('button', { name: 'Add this book' }).click();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('The Glass Orchard');
  await expect(page.getByLabel('Author')).toHaveValue('Ines Varga');
});

test('an unknown ISBN is kept for manual entry, and the camera is released', async ({ page }) => {
  await page.goto('/app/scan');
  await expect(page.getByText('Not in the catalog')).toBeVisible();
  const track = await page
    .locator('video')
    .evaluateHandle((video) => video.srcObject.getTracks()[0]);
  await page.getByRole('button', { name: 'Enter its details' }).click();
  await expect(page.getByRole('textbox', { name: 'ISBN' })).toHaveValue(ISBN);
  await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
});

test('offline, a scan warns of a copy owned', async ({ page, context, seed }) => {
  await seed(
    book(
      'mine',
      { isbn: ISBN, title: 'The Glass Orchard' },
      { signed: true, numbered: '42/500', sprayedEdges: true },
    ),
  );
  await page.goto('/app/library');
  await expect(page.getByText('The Glass Orchard').first()).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByText('You already own this book')).toBeVisible();
});

test('offline, a scan is saved and its title follows', async ({
  page,
  context,
  server,
  stored,
}) => {
  listInCatalog(server, ISBN, 'The Glass Orchard', 'Ines Varga');
  await page.goto('/app/library');
  const scan = page.getByRole('button', { name: /^Scan/ }).first();
  await expect(scan).toBeVisible();
  await context.setOffline(true);
  await scan.click();
  await expect(page.getByText('Title to follow')).toBeVisible();
  await page.getByRole('button', { name: 'Save now' }).click();
  await expect(page.getByText('Saved to your library')).toBeVisible();

  await context.setOffline(false);
  await returnToApp(page);
  await expect
    .poll(() => stored('editions'))
    .toMatchObject([{ isbn: ISBN, title: 'The Glass Orchard', author: 'Ines Varga' }]);
  expect(stored('copies')).toHaveLength(1);
});

test('scanning goes on past a frame that the camera cannot give', async ({ page }) => {
  await page.addInitScript(() => {
    let refusals = 2;
    window.VideoFrame = new Proxy(VideoFrame, {
      construct(Real, args) {
        if (refusals-- > 0) throw new DOMException('No frame', 'InvalidStateError');
        return new Real(...args);
      },
    });
  });
  await page.goto('/app/scan');
  await expect(page.getByText('Not in the catalog')).toBeVisible();
});

test('a browser without VideoFrame scans too', async ({ page }) => {
  await page.addInitScript(() => delete window.VideoFrame);
  await page.goto('/app/scan');
  await expect(page.getByText('Not in the catalog')).toBeVisible();
});
