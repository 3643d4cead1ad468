import { aBox, decided, inPounds } from '../support/boxes';
import { expect, test } from '../support';
import { button, catchLinks } from '../support/skips';

test.use({ now: '2027-06-01T12:00:00Z' });

test('4. a skip that could cancel the subscription warns before the link opens', async ({
  page,
  seed,
}) => {
  await seed([
    inPounds,
    aBox('Lantern', '2027-04', { cancelAfterSkips: 3 }),
    ...decided('Lantern', { '2027-04': 'skip', '2027-05': 'skip' }),
  ]);
  const opened = await catchLinks(page);
  await page.goto('/app/subscriptions/Lantern');
  await button(page, 'Skip this cycle').click();
  await expect(page.getByRole('alert')).toContainText('This skip could cancel your subscription');
  expect(opened).toEqual([]);

  await button(page, 'Open the portal').click();
  await expect.poll(() => opened).toEqual(['https://boxes.example/skip']);
});
