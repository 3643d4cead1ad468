import { aBox, inPounds } from '../support/boxes';
import { expect, test } from '../support';
import { button } from '../support/skips';

test.use({ now: '2027-06-01T12:00:00Z' });

test('6. Close month keeps all three undecided June cycles', async ({ page, seed, stored }) => {
  await seed([inPounds, ...['Lantern', 'Moth', 'Tide'].map((name) => aBox(name, '2027-06'))]);
  await page.goto('/app/decisions');
  await expect(page.getByRole('tab', { name: 'Decisions, 3 undecided' })).toBeVisible();
  await button(page, 'Close month, June 2027').click();
  await expect(page.getByRole('status')).toContainText('June closed: 3 boxes set to keep.');
  await expect(page.getByRole('radio', { name: 'Keep', checked: true })).toHaveCount(3);
  await expect
    .poll(() => stored('cycles').map(({ decision }) => decision))
    .toEqual(['keep', 'keep', 'keep']);
});
