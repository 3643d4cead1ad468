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
