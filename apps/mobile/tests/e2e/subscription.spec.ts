import { aBox, decided, inPounds } from './support/boxes';
import { expect, returnToApp, test } from './support';
import { answer, button, select, shown } from './support/skips';

test.use({ now: '2027-06-01T12:00:00Z' });

async function startAdding(page, name) {
  await page.goto('/app/add-box');
  await page.getByLabel('Search the catalog').fill(name);
  await page
    .getByRole('button', { name: new RegExp(`^${name} `) })
    .first()
    .click();
}

test.describe('in Los Angeles, in January', () => {
  test.use({ timezoneId: 'America/Los_Angeles', now: '2027-01-20T20:00:00Z' });

  test('a long-time Illumicrate subscriber fills in their skips and sees the local deadline', async ({
    page,
    stored,
  }) => {
    await startAdding(page, 'Illumicrate');
    await page.getByLabel('Price').fill('£27.50');
    await select(page, 'Currency', 'GBP');
    await select(page, 'Your own currency', 'USD');
    await page.getByLabel('Start date').fill('2024-10-15');
    await button(page, 'Add this box').click();
    await expect(page.getByRole('alert')).toContainText(/rate/i);
    await page.getByRole('textbox', { name: /GBP/ }).fill('1.27');
    await button(page, 'Add this box').click();

    await expect(page.getByRole('checkbox')).toHaveCount(12);
    await button(page, 'Show an earlier year').click();
    for (const name of ['March 2025', 'December 2026', 'January 2027'])
      await page.getByRole('checkbox', { name }).click();
    await button(page, 'It used to cost less, or more').click();
    await select(page, 'Last month at this price', 'December 2025');
    await page.getByRole('textbox', { name: 'Price' }).fill('24');
    await button(page, 'Add').click();
    await button(page, 'Save with 3 skips').click();

    await expect(shown(page, 'current-cycle')).toContainText('February 2027');
    await expect(shown(page, 'current-cycle')).toContainText('Skip by 31 January, 16:00');
    await expect(shown(page, 'skips-left')).toHaveText('Skips left5 of 6');
    await expect(shown(page, 'missed')).toHaveCount(0);
    await expect.poll(() => stored('cycles')).toHaveLength(24);
    const cycleOf = (month) => stored('cycles').find((cycle) => cycle.month === month);
    expect(cycleOf('2025-03')).toMatchObject({ decision: 'skip', amount: 2400, rate: 1.27 });
    expect(cycleOf('2026-01')).toMatchObject({ decision: 'keep', amount: 2750 });
    expect(stored('subscriptions')[0].overrides).toEqual({});
  });

  test('tracking from today asks about nothing, and says where the count starts', async ({
    page,
    seed,
  }) => {
    await seed([inPounds]);
    await startAdding(page, 'Evernight');
    await page.getByLabel('Price').fill('30');
    await page.getByLabel('Start date').fill('2026-02-01');
    await expect(button(page, 'First charge, April 2026')).toBeVisible();
    await button(page, 'Add this box').click();
    await button(page, 'Track from today').click();
    await expect(shown(page, 'current-cycle')).toContainText('April 2027');
    await expect(shown(page, 'skips-left')).toContainText('Counting from 20 Jan');
    await expect(shown(page, 'missed')).toHaveCount(0);
  });
});

test('an unknown policy is asked for, and never shown as unlimited', async ({ page, seed }) => {
  await seed([inPounds]);
  await startAdding(page, 'Aardvark');
  await page.getByLabel('Price').fill('18');
  await page.getByLabel('Billing day').fill('31');
  await button(page, 'Add this box').click();
  await expect(page.getByRole('alert')).toHaveText([
    /how often/,
    /enter 28.*early, never late/,
    /Pick one/,
  ]);
  await answer(page, 'How often does it come?', 'Monthly');
  await page.getByLabel('Billing day').fill('28');
  await answer(page, 'When is the deadline?', 'Days before the charge');
  await page.getByRole('textbox', { name: 'Days before the charge' }).fill('2');
  await button(page, 'Add this box').click();
  await expect(shown(page, 'skips-left')).toContainText('Not known');
});

test('leaving a half-filled form asks first', async ({ page }) => {
  await startAdding(page, 'OwlCrate');
  await page.getByLabel('Price').fill('35');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Price')).toHaveValue('35');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByLabel('Search the catalog')).toBeVisible();
});

test('a new price holds from the chosen month, and history keeps the old one', async ({
  page,
  seed,
}) => {
  await seed([inPounds, aBox('Lantern', '2027-05')]);
  await page.goto('/app/subscriptions/Lantern');
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Price' }).fill('30');
  await select(page, 'New price from', 'July 2027');
  await page.getByLabel('Last day to skip').fill('3');
  await button(page, 'Save').click();
  await expect(shown(page, 'missed')).toContainText(/£27.00.*Closed 5 May/);
  await expect(shown(page, 'current-cycle')).toContainText(/Skip by 3 June.*£27.00/);
  await button(page, 'Keep').click();
  await expect(button(page, 'Keep')).toHaveCount(0);
  await button(page, 'July 2027: Undecided').click();
  await page.getByRole('radio', { name: 'Kept' }).click();
  await button(page, 'Done').click();
  await expect(shown(page, 'history-row')).toHaveText([
    /July.*£30.00/,
    /June.*£27.00/,
    /May.*£27.00/,
  ]);
});

test('pencilled skips show which the policy would refuse, and save nothing', async ({
  page,
  seed,
}) => {
  await seed([
    inPounds,
    aBox('Lantern', '2027-05', { maxSkipsPerYear: 2 }),
    ...decided('Lantern', { '2027-05': 'skip' }),
  ]);
  await page.goto('/app/subscriptions/Lantern');
  await expect(page.getByText('May 2027’s skip comes back in May 2028.')).toBeVisible();
  for (const month of ['July 2027', 'October 2027']) {
    await button(page, `${month}: Undecided`).click();
    await page.getByRole('checkbox', { name: 'Pencil in a skip' }).click();
    await button(page, 'Done').click();
  }
  await expect(page.getByText(/would be refused/)).toHaveText(/^October 2027/);
  await expect(shown(page, 'skips-left')).toContainText('1 of 2');
  await button(page, 'Back').click();
  await expect(shown(page, 'saved-in-all')).toContainText('£27.00');
});

test('a catalog change is shown, moves the deadline and leaves overrides alone', async ({
  page,
  seed,
  seedShared,
}) => {
  const before = { method: 'portal', deadlineDay: 5, maxSkipsPerYear: 4 };
  const plan = { boxId: 'lantern', name: 'Monthly', policy: before };
  seedShared('boxes', 'lantern', { name: 'Lantern' });
  seedShared('plans', 'lantern-monthly', plan);
  await seed([
    inPounds,
    aBox(
      'Lantern',
      '2027-06',
      {},
      { boxId: 'lantern', planId: 'lantern-monthly', overrides: { maxSkipsPerYear: 6 } },
    ),
  ]);
  await page.goto('/app/subscriptions/Lantern');
  await expect(shown(page, 'current-cycle')).toContainText('Skip by 5 June');

  seedShared('plans', 'lantern-monthly', {
    ...plan,
    policy: { ...before, deadlineDay: 3, maxSkipsPerYear: 2 },
    pastPolicies: [{ until: '2027-06-01T12:00:00.000Z', policy: before }],
  });
  await returnToApp(page);
  await expect(shown(page, 'policy-news')).toContainText('Now: Skip by the end of the 3rd.');
  await expect(shown(page, 'policy-news')).toContainText('Your own setting still applies.');
  await expect(shown(page, 'current-cycle')).toContainText(/Skip by 3 June.*6 of 6/);
  await button(page, 'Got it').click();
  await expect(shown(page, 'policy-news')).toHaveCount(0);
});

test('a decision is corrected, the book is offered, and the box is cancelled and deleted', async ({
  page,
  seed,
  stored,
}) => {
  await seed([inPounds, aBox('Lantern', '2027-05'), ...decided('Lantern', { '2027-05': 'skip' })]);
  await page.goto('/app/subscriptions/Lantern');
  await shown(page, 'history-row').getByRole('button').click();
  await page.getByRole('radio', { name: 'Kept' }).click();
  await button(page, 'Done').click();
  await button(page, 'Add the book').click();
  await expect(page.getByRole('button', { name: /Box, Lantern/ })).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Record as cancelled').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Record as cancelled' }).click();
  await expect(button(page, 'I resubscribed')).toBeVisible();
  await expect(shown(page, 'history-row')).toHaveCount(1);

  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'Add your first box')).toBeVisible();
  await expect.poll(() => [...stored('subscriptions'), ...stored('cycles')]).toEqual([]);
});
