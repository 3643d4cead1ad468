import { expect, test } from '../support';
import { mixedHistory } from './history';

test.use({ standing: { memberUntil: '2027-12-31' } });

test('Spending, Dashboard, Decisions and Compare agree on a mixed-currency history', async ({
  page,
  seed,
}) => {
  await seed(mixedHistory);
  await page.goto('/app/');
  const open = (name: string) => page.getByRole('tab', { name }).click();
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  async function expectShown(tab: string, amounts: Record<string, string>) {
    await open(tab);
    for (const [id, amount] of Object.entries(amounts)) {
      await expect(page.getByTestId(id).getByText(amount, { exact: true })).toBeVisible();
    }
  }
  async function expectJanuary({
    spent,
    kept,
    undecided,
  }: Record<'spent' | 'kept' | 'undecided', string>) {
    const [skipped, savedInAll] = ['$22.40', '$86.78'];
    await expectShown('Dashboard', { 'spent-this-month': spent, 'saved-in-all': savedInAll });
    await expectShown('Spending', {
      'spending-spent': spent,
      'spending-boxes': kept,
      'spending-saved': skipped,
      'spending-undecided': undecided,
      'spending-saved-in-all': savedInAll,
    });
    await expectShown('Decisions', {
      'month-kept': kept,
      'month-skipped': skipped,
      'month-undecided': undecided,
    });
  }

  await expectJanuary({ spent: '$83.88', kept: '$34.38', undecided: '$30.00' });
  await page.getByRole('radiogroup', { name: /Owl/ }).getByRole('radio', { name: 'Keep' }).click();
  await expectJanuary({ spent: '$113.88', kept: '$64.38', undecided: '$0.00' });

  // Each box's two years on Spending add up to its column on Compare.
  const boxes = [
    { name: 'Fable', in2027: '$34.38', in2026: '$67.38', spent: '$101.76', saved: '$34.38' },
    { name: 'Owl', in2027: '$30.00', in2026: '$30.00', spent: '$60.00', saved: '$30.00' },
    { name: 'Sakura', in2027: '$0.00', in2026: '$22.40', spent: '$22.40', saved: '$22.40' },
  ];
  const spentOn = (name: string) => button(new RegExp(`^${name}`)).getByText(/^\$[\d.]+$/);
  await open('Spending');
  await page.getByRole('radio', { name: 'Year' }).click();
  for (const { name, in2027 } of boxes) await expect(spentOn(name)).toHaveText(in2027);
  await button('Previous year').click();
  for (const { name, in2026 } of boxes) await expect(spentOn(name)).toHaveText(in2026);

  await open('More');
  await button(/^Compare/).click();
  await page.getByRole('checkbox', { name: 'Sakura' }).click();
  for (const { name, spent, saved } of boxes) {
    await expect(page.getByRole('cell', { name: `${name}, Spent in all` })).toHaveText(spent);
    await expect(page.getByRole('cell', { name: `${name}, Cycles skipped` })).toContainText(saved);
  }
});
