import { expect, test } from './support';
import { aBox, inPounds } from './support/boxes';

const LATER_SCREENS = /laterScreens.*\.js$/;

test.beforeEach(({ seed }) => seed([inPounds, aBox('Lantern', '2027-01')]));

test('the Dashboard does not wait for the other screens, and an early tap is kept', async ({
  page,
}) => {
  const { promise: arrival, resolve: arrive } = Promise.withResolvers<void>();
  await page.route(LATER_SCREENS, (route) => arrival.then(() => route.continue()));
  await page.goto('/app/dashboard');
  await page.getByTestId('box-card').click();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  arrive();
  await expect(page.getByRole('button', { name: 'Skip this cycle' })).toBeVisible();
});

test('a screen that could not be fetched says so, and a reload opens it', async ({ page }) => {
  await page.route(LATER_SCREENS, (route) => route.abort());
  await page.goto('/app/dashboard');
  await page.getByRole('tab', { name: /^Decisions/ }).click();
  await expect(page.getByText('This screen did not load')).toBeVisible();
  await page.unroute(LATER_SCREENS);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Close month' })).toBeVisible();
});

test('the reminder notice is there with the first card, so that no card moves', async ({
  page,
}) => {
  await page.addInitScript(() => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid="box-card"]')) return;
      window.hadNotice = document.querySelector('[data-testid="reminder-notice"]') !== null;
      observer.disconnect();
    }).observe(document, { childList: true, subtree: true });
  });
  await page.goto('/app/dashboard');
  await expect(page.getByTestId('reminder-notice')).toBeVisible();
  expect(await page.evaluate(() => window.hadNotice)).toBe(true);
});

test.describe('with the app’s files kept', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a page whose files a new release has removed reloads by itself', async ({ page }) => {
    await page.route(LATER_SCREENS, async (route) => {
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await route.fulfill({ status: 404 });
    });
    const asked = page.waitForRequest(LATER_SCREENS);
    await page.route(/registerSW/, (route) => asked.then(() => route.continue()));
    let visits = 0;
    page.on('request', (request) => (visits += Number(request.isNavigationRequest())));
    await page.goto('/app/decisions', { waitUntil: 'commit' });
    await expect(page.getByRole('button', { name: 'Close month' })).toBeVisible({
      timeout: 30_000,
    });
    expect(visits).toBe(2);
  });
});
