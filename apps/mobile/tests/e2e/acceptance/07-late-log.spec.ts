import { aBox, decided, inPounds } from '../support/boxes';
import { expect, test } from '../support';
import { button, shown } from '../support/skips';

test.use({ now: '2027-06-01T12:00:00Z' });

test('7. a skip logged after the deadline is flagged late and counts as saved', async ({
  page,
  seed,
  stored,
}) => {
  await seed([inPounds, aBox('Lantern', '2027-04'), ...decided('Lantern', { '2027-04': 'skip' })]);
  await page.goto('/app/');
  await expect(shown(page, 'saved-in-all')).toContainText('£27.00');
  await shown(page, 'box-card').click();
  await button(page, 'Log past skip').click();
  await page.getByRole('radio', { name: 'May 2027' }).click();
  await expect(shown(page, 'history-row').first()).toContainText('Skipped, logged late');
  await button(page, 'Back').click();
  await expect(shown(page, 'saved-in-all')).toContainText('£54.00');
  await expect
    .poll(() => stored('cycles').find(({ month }) => month === '2027-05'))
    .toMatchObject({ decision: 'skip', lateLogged: true, amount: 2700 });
});
