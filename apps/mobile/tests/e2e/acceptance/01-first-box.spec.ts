import { expect, test } from '../support';
import { answer, button, select, shown } from '../support/skips';
import { signInByForm } from '../support/steps';

test.use({ now: '2027-06-01T12:00:00Z' });

test.use({ signedIn: false });

test('1. a first monthly box shows its deadline on the 5th and its skips left', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await signInByForm(page, server, 'new@example.com');
  await button(page, 'Add your first box').click();
  await page.getByRole('button', { name: 'My box is not listed' }).click();
  await page.getByLabel('Name').fill('Lantern');
  await page.getByLabel('Price').fill('27,50');
  await select(page, 'Currency', 'GBP');
  await page.getByLabel('Billing day').fill('10');
  await answer(page, 'When is the deadline?', 'A day of the month');
  await page.getByLabel('Last day to skip').fill('5');
  await expect(shown(page, 'deadline-preview')).toContainText(/5 June, 23:59.*5 July.*5 August/);
  await answer(page, 'Is there a limit on skips in a year?', 'Yes');
  await page.getByLabel('Skips allowed in a year').fill('4');
  await button(page, 'Add this box').click();
  await expect(shown(page, 'current-cycle')).toBeVisible();

  await button(page, 'Back').click();
  await expect(shown(page, 'box-card')).toContainText('Skip by 5 June, 23:59');
  await expect(shown(page, 'skips-left')).toContainText('4 of 4');
  await expect(shown(page, 'next-charge')).toContainText('£27.50');
  await expect(shown(page, 'renewal')).toContainText('10 Jun');
});
