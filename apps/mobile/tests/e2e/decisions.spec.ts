import { aBox, inPounds } from './support/boxes';
import { expect, test } from './support';
import { button, card, shown } from './support/skips';

test.use({ now: '2027-06-01T12:00:00Z' });

test('shows the month’s money, filters, and undoes Close month', async ({ page, seed }) => {
  await seed([
    inPounds,
    aBox('Lantern', '2027-06'),
    aBox('Moth', '2027-06', { deadlineDay: 1 }, { price: 1000 }),
    aBox('Tide', '2027-06', { deadlineDay: 25, windowOpenDay: 20 }, { billingDay: 26, price: 500 }),
  ]);
  await page.goto('/app/decisions');
  await expect(page.getByText('2 open · 1 closes today')).toBeVisible();
  await card(page, 'Moth').getByRole('radio', { name: 'Sell on' }).click();
  await expect(shown(page, 'month-kept')).toContainText('£10.00');
  await expect(shown(page, 'month-undecided')).toContainText('£32.00');

  await page.getByRole('checkbox', { name: 'Undecided only' }).click();
  await expect(shown(page, 'decision')).toHaveText([/Lantern/]);
  await button(page, 'Close month, June 2027').click();
  await expect(page.getByRole('status')).toContainText(
    '2 boxes set to keep. That includes 1 not open now.',
  );
  await expect(page.getByText('Next: Moth opens on 2 June.')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, 'month-kept')).toContainText('£10.00');
  await expect(shown(page, 'month-undecided')).toContainText('£32.00');
});

test('rolls over at the deadline without a reload, and asks what happened', async ({
  page,
  seed,
  setTime,
  stored,
}) => {
  await seed([inPounds, aBox('Lantern', '2027-06', { deadlineDay: 2 })]);
  await page.goto('/app/decisions');
  await expect(card(page, 'Lantern')).toContainText('34 hours left');
  await setTime('2027-06-01T23:00:01Z');
  await expect(page.getByText('1 open · 1 closes today')).toBeVisible();
  await setTime('2027-06-02T23:00:01Z');
  await expect(shown(page, 'missed')).toContainText('Were you charged, or did you skip?');
  await expect(card(page, 'Lantern')).toContainText('Skip by 2 July');
  await button(page, 'Charged').click();
  await expect.poll(() => stored('cycles')).toMatchObject([{ month: '2027-06', decision: 'keep' }]);
});

test('a cycle carries a note, and says when it pays for next month’s box', async ({
  page,
  seed,
}) => {
  await seed([inPounds, aBox('Lantern', '2027-06', { boxMonthOffset: 1 })]);
  await page.goto('/app/decisions');
  await expect(card(page, 'Lantern')).toContainText('Pays for July’s box');
  await button(page, 'Note or correction for Lantern').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Wait for the <b>reveal</b>');
  await button(page, 'Done').click();
  await expect(card(page, 'Lantern')).toContainText('Wait for the <b>reveal</b>');
});
