import { box, inDollars } from '../money/history';
import { expect, test } from '../support';

test('12. Paywall: Compare shows a non-member the upsell, and the Dashboard is unaffected', async ({
  page,
  seed,
}) => {
  const price = { price: 3000, currency: 'USD' };
  await seed([inDollars, ...box('Owl', price), ...box('Fable', price)]);
  await page.goto('/app/');
  const screen = page.getByRole('main');
  await expect(screen.getByText('Owl', { exact: true })).toBeVisible();
  const dashboard = await screen.ariaSnapshot();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Compare/ }).click();
  await expect(page.getByRole('heading', { name: 'Compare is for members' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'See membership' })).toBeVisible();
  await expect(page.getByRole('table')).toHaveCount(0);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect.poll(() => screen.ariaSnapshot()).toBe(dashboard);
  expect(dashboard).not.toMatch(/member/i);
});
