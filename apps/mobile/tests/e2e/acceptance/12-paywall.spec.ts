import { box, inDollars } from '../money/history';
import { expect, test } from '../support';

test('12. Paywall: Compare shows a non-member the upsell, and the Dashboard is unaffected', async ({
  page,
  seed,
}) => {
  const price = { price: 3000, currency: 'USD' };
  await seed([inDollars, ...box('Owl', price), ...box('Fable', price)]);
  await page.goto('/app/');
  const cards = page.getByRole('button', { name: /Next charge \$30.00/ });
  await expect(cards).toHaveCount(2);
  const before = await cards.allTextContents();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Compare/ }).click();
  await expect(page.getByRole('heading', { name: 'Compare is for members' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'See membership' })).toBeVisible();
  await expect(page.getByRole('table')).toHaveCount(0);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(cards).toHaveText(before);
  await expect(page.getByRole('main')).not.toContainText(/member/i);
});
