import { cycleId } from '@bookbox/schemas';
import { readFile } from 'node:fs/promises';
import { expect, returnToApp, test } from './support';
import { boxDueOn23rd, installTray } from './support/notifications';

test.beforeEach(({ seed }) => seed([boxDueOn23rd('lantern', 'Lantern; Wick, & Co')]));

test('the Dashboard offers reminders, then says once that a closed tab cannot', async ({
  page,
}) => {
  await installTray(page, 'default');
  await page.goto('/app/');
  const notice = page.getByTestId('reminder-notice');
  await notice.getByRole('button', { name: 'Turn on' }).click();
  await expect(notice).toContainText('A closed tab cannot remind you');
  await expect(notice.getByRole('button', { name: 'Export to calendar' })).toBeVisible();
  await notice.getByRole('button', { name: 'Dismiss' }).click();
  await expect(notice).toBeHidden();

  await page.reload();
  await notice.getByRole('button', { name: 'Turn on' }).click();
  await expect(notice).toBeHidden();
});

test('a denial shows on the Dashboard, and nothing is scheduled until it is lifted', async ({
  page,
}) => {
  await installTray(page, 'denied');
  await page.goto('/app/');
  await expect(page.getByTestId('reminder-notice')).toContainText('Reminders are off');
  await page.goto('/app/reminders');
  await expect(page.getByText('Nothing, until notifications are allowed.')).toBeVisible();

  await page.evaluate(() => Notification.requestPermission());
  await returnToApp(page);
  await expect(page.getByText('33 reminders, until 22 May 2028, 09:00.')).toBeVisible();
});

test('the hour and the default offsets are saved, and the hour moves the reminders', async ({
  page,
  stored,
  setTime,
}) => {
  const tray = await installTray(page);
  await page.goto('/app/reminders');
  await page.getByRole('button', { name: 'Time of day, 09:00' }).click();
  await page.getByRole('radio', { name: '18:00' }).click();
  await expect(page.getByText('Wed 20 Jan, 18:00')).toBeVisible();
  await page.getByRole('checkbox', { name: '7 days before' }).click();
  await expect
    .poll(() => stored('settings'))
    .toMatchObject([{ reminderHour: 18, defaultOffsets: [3, 1] }]);

  await setTime('2027-01-20T18:00:00Z');
  await expect.poll(tray.shown).toEqual([expect.stringContaining('3 days to decide')]);
});

test('a decision on another device cancels the reminders here', async ({ page, seed, setTime }) => {
  const tray = await installTray(page);
  await page.goto('/app/reminders');
  await expect(page.getByText('Fri 22 Jan, 09:00')).toBeVisible();
  const fields = { subscriptionId: 'lantern', month: '2027-01', decision: 'keep' } as const;
  await seed([{ op: 'put', kind: 'cycles', id: cycleId('lantern', '2027-01'), fields }]);
  await returnToApp(page);
  await expect(page.getByText('Fri 22 Jan, 09:00')).toBeHidden();

  await setTime('2027-02-20T09:00:00Z');
  await expect.poll(tray.shown).toEqual([expect.stringContaining('the February box')]);
});

test('a watched sale alerts an hour before and opens Sales', async ({
  page,
  seed,
  seedShared,
  setTime,
}) => {
  const sale = { name: 'Winter sale', kind: 'drop', url: 'https://box.example', endsAt: null };
  seedShared('saleEvents', 'winter', { ...sale, startsAt: '2027-01-20T17:00:00.000Z' });
  await seed([{ op: 'put', kind: 'watches', id: 'watch', fields: { saleEventId: 'winter' } }]);
  const tray = await installTray(page);
  await page.goto('/app/reminders');
  await expect(page.getByText('Wed 20 Jan, 16:00')).toBeVisible();

  await setTime('2027-01-20T16:00:00Z');
  await expect.poll(tray.shown).toEqual(['Winter sale starts in an hour | It opens at 17:00.']);
  await tray.clickLast();
  await expect(page).toHaveURL(/\/sales.*winter/);
});

test('the deadlines download as a calendar file with alarms', async ({ page }) => {
  await page.goto('/app/reminders');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export to calendar' }).click();
  const file = await download;
  expect(file.suggestedFilename()).toBe('book-box-deadlines.ics');
  expect((await readFile(await file.path(), 'utf8')).split('\r\n')).toEqual(
    expect.arrayContaining([
      String.raw`SUMMARY:Lantern\; Wick\, & Co: skip deadline`,
      'DTEND:20270124T000000Z',
      'BEGIN:VALARM',
    ]),
  );
  await expect(page.getByText(/^Saved 17 deadlines/)).toBeVisible();
});
