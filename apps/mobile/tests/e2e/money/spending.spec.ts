import type { Page } from '@playwright/test';
import { expect, test } from '../support';
import { box, inDollars, mixedHistory, pickCurrency } from './history';

async function expectTotals(page: Page, totals: Record<string, string>) {
  for (const [name, amount] of Object.entries(totals)) {
    await expect(
      page.getByTestId(`spending-${name}`).getByText(amount, { exact: true }),
    ).toBeVisible();
  }
}

test('month and year totals, by box, with preorders and savings', async ({ page, seed }) => {
  await seed(mixedHistory);
  await page.goto('/app/spending');
  await expectTotals(page, {
    spent: '$83.88',
    boxes: '$34.38',
    preorders: '$49.50',
    saved: '$22.40',
    undecided: '$30.00',
    'saved-in-all': '$86.78',
  });

  await page.getByRole('button', { name: 'Previous month' }).click();
  await expectTotals(page, { spent: '$0.00', saved: '$34.38', undecided: '$0.00' });

  await page.getByRole('radio', { name: 'Year' }).click();
  await expectTotals(page, { spent: '$119.78', saved: '$64.38', 'saved-in-all': '$86.78' });
  await expect(page.getByRole('img', { name: 'October 2026: $85.40' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Previous year' })).toBeDisabled();

  await page.getByRole('button', { name: 'Fable $34.38 saved $67.38' }).click();
  await expect(page.getByRole('heading', { name: 'Fable', exact: true })).toBeVisible();
});

test('an amount with no rate stays apart until one is given', async ({ page, seed }) => {
  await seed([
    inDollars,
    ...box('Owl', { price: 10000, currency: 'USD' }, { '2027-01': 'keep' }),
    ...box('Carte', { price: 500, currency: 'RON' }, { '2027-01': 'keep' }),
  ]);
  await page.goto('/app/spending');
  await expectTotals(page, { spent: '$100.00 + RON 5.00' });

  await page.getByRole('button', { name: 'Add a rate for RON' }).click();
  await page.getByLabel('Rate: 1 RON in USD').fill('0');
  await page.getByRole('button', { name: 'Save rate' }).click();
  await expect(page.getByText('A rate is above zero')).toBeVisible();
  await page.getByLabel('Rate: 1 RON in USD').fill('0,22');
  await page.getByRole('button', { name: 'Save rate' }).click();

  await expectTotals(page, { spent: '$101.10' });
  await expect(page.getByText('A rate is missing')).toBeHidden();
});

test('changing the home currency asks for a rate and relabels nothing', async ({
  page,
  seed,
  stored,
}) => {
  await seed(mixedHistory);
  const prices = () => [stored('subscriptions'), stored('cycles'), stored('preorders')];
  const before = prices();
  await page.goto('/app/settings');

  await pickCurrency(page, 'Your own currency', 'GBP');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: /^Your own currency, USD/ })).toBeVisible();

  await pickCurrency(page, 'Your own currency', 'GBP');
  await page.getByLabel('Rate: 1 USD in GBP').fill('0.7');
  await page.getByRole('button', { name: 'Change to GBP' }).click();
  await expect.poll(() => stored('settings')[0]?.currency).toBe('GBP');
  expect(prices()).toEqual(before);

  await page.goto('/app/spending');
  await expectTotals(page, { boxes: '£27.50', preorders: '£34.65', undecided: '£21.00' });
});
