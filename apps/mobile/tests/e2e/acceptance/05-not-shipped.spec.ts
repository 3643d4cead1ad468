import { aBox, decided, inPounds } from '../support/boxes';
import { expect, test } from '../support';
import { button, shown } from '../support/skips';

test.use({ now: '2027-06-01T12:00:00Z' });

test('5. a cycle that was not shipped uses no skip', async ({ page, seed }) => {
  await seed([
    inPounds,
    aBox('Lantern', '2027-04', { maxSkipsPerYear: 3 }),
    ...decided('Lantern', { '2027-04': 'skip', '2027-05': 'keep' }),
  ]);
  await page.goto('/app/subscriptions/Lantern');
  await expect(shown(page, 'skips-left')).toContainText('2 of 3');
  await button(page, 'Record not shipped').click();
  await page.getByRole('radio', { name: 'June 2027' }).click();
  await expect(shown(page, 'history-row').first()).toContainText(/June 2027.*Not shipped/);
  await expect(shown(page, 'skips-left')).toContainText('2 of 3');
});
