import { expect, test } from '../support';
import { boxDueOn23rd, installTray } from '../support/notifications';

test.use({ now: '2027-01-20T08:00:00Z' });

test('2. a reminder arrives, and tapping it opens that subscription', async ({
  page,
  seed,
  setTime,
}) => {
  await seed([boxDueOn23rd('lantern', 'Lantern'), boxDueOn23rd('quiet', 'Quiet Crate', [])]);
  const tray = await installTray(page);
  await page.goto('/app/reminders');
  await expect(page.getByText('Wed 20 Jan, 09:00')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await setTime('2027-01-20T08:55:00Z');
  expect(await tray.shown()).toEqual([]);
  await setTime('2027-01-20T09:00:00Z');
  const details = 'Skip the January box by Sat 23 Jan, 23:59, or pay £27.00. 2 skips left.';
  await expect.poll(tray.shown).toEqual([`Lantern: 3 days to decide | ${details}`]);

  await tray.clickLast();
  await expect(page).toHaveURL(/\/lantern$/);
  await expect(page.getByRole('heading', { name: 'Lantern', level: 1 })).toBeVisible();

  await setTime('2027-01-22T09:00:00Z');
  await expect.poll(tray.shown).toEqual([`Lantern: 1 day to decide | ${details}`]);
});
