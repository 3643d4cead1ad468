import { aBox, decided, inPounds } from '../support/boxes';
import { expect, test } from '../support';
import { button, catchLinks, shown } from '../support/skips';

test.use({ now: '2027-06-01T12:00:00Z' });

test('3. a second skip in a row leaves none, and disables Skip for the next cycle', async ({
  page,
  seed,
}) => {
  await seed([
    inPounds,
    aBox('Lantern', '2027-05', { maxSkipsInRow: 2 }),
    ...decided('Lantern', { '2027-05': 'skip' }),
  ]);
  const opened = await catchLinks(page);
  await page.goto('/app/subscriptions/Lantern');
  await expect(shown(page, 'skips-left')).toContainText('1 in a row');

  // Three taps from where a reminder leads.
  await button(page, 'Skip this cycle').click();
  await button(page, 'Open the portal').click();
  await button(page, 'Yes').click();

  expect(opened).toEqual(['https://boxes.example/skip']);
  await expect(shown(page, 'current-cycle')).toContainText('July 2027');
  await expect(shown(page, 'skips-left')).toContainText('0 in a row');
  await expect(button(page, 'Skip this cycle')).toBeDisabled();
  await expect(shown(page, 'current-cycle')).toContainText('You can skip again in August 2027.');
});
