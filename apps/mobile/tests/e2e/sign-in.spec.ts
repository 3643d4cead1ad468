import { expect, test } from './support';

test('opens signed in', async ({ page, setTime }) => {
  await page.goto('/app/');
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await setTime('2027-06-01T00:00:00Z');
  expect(await page.evaluate(() => new Date().toISOString())).toMatch(/^2027-06-01T00:00/);
});
