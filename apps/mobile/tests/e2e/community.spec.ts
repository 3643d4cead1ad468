import type { Page } from '@playwright/test';
import { expect, returnToApp, test } from './support';
import { book } from './support/books';
import { QUILLCRATE, SALE, SPOILER } from './support/community';

async function choose(page: Page, field: RegExp, choice: string) {
  await page.getByRole('button', { name: field }).click();
  await page.getByRole('radio', { name: choice }).click();
}

test.beforeEach(({ seedShared }) => seedShared('boxes', 'quillcrate', QUILLCRATE));

test('an owned book is warned of without being named, and a peek stays on its device', async ({
  page,
  seed,
  seedShared,
  otherDevice,
}) => {
  seedShared('reveals', 'february', SPOILER);
  await seed(book('mine', { title: 'The Salt Crown', author: 'Mara Quill' }));
  await page.goto('/app/reveals');
  await expect(page.getByText('If the leak is right, you already own this book')).toBeVisible();
  expect(await page.content()).not.toContain('Salt Crown');
  await page.getByRole('button', { name: 'Peek' }).click();

  const other = await otherDevice();
  await other.goto('/app/reveals');
  await expect(other.getByRole('button', { name: 'Peek' })).toBeVisible();
});

test('a cycle’s reveal is covered on Decisions, and a peek there opens it on the subscription', async ({
  page,
  seed,
  seedShared,
}) => {
  seedShared('reveals', 'february', SPOILER);
  seedShared('reveals', 'march', { ...SPOILER, month: '2027-03' });
  const terms = { price: 2700, currency: 'GBP', billingDay: 1, overrides: { daysBeforeCharge: 1 } };
  const fields = { name: 'Quillcrate', boxId: 'quillcrate', startedAt: '2027-01-10', ...terms };
  await seed([
    { op: 'put', kind: 'subscriptions', id: 'mine', fields },
    ...book('mine', { title: SPOILER.title, boxId: 'quillcrate' }),
  ]);
  await page.goto('/app/decisions');
  await expect(page.getByText('you already own this box’s book')).toBeVisible();
  expect(await page.content()).not.toContain(SPOILER.title);
  await page.getByRole('button', { name: 'Peek' }).click();
  await expect(page.getByText(SPOILER.title)).toBeVisible();
  await page.getByText('Quillcrate', { exact: true }).click();
  await expect(page.getByText(SPOILER.edges)).toBeVisible();
});

test('a collector’s reveal waits for review', async ({ page, stored }) => {
  await page.goto('/app/reveals');
  await page.getByRole('button', { name: 'Propose a reveal' }).first().click();
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(page.getByText('Pick a box')).toBeVisible();
  await choose(page, /^Box,/, 'Quillcrate');
  await choose(page, /^Month/, 'March 2027');
  await page.getByLabel('Title').fill('A Map of Moths');
  await page.getByLabel('Artists').fill('Ines Harrow, Teo Lark,');
  await page.getByRole('button', { name: 'Send for review' }).click();

  await expect(page.getByText('No reveals yet')).toBeVisible();
  const reveal = { month: '2027-03', artists: ['Ines Harrow', 'Teo Lark'], spoiler: true };
  await expect
    .poll(() => stored('proposals'))
    .toMatchObject([{ status: 'pending', change: { reveal } }]);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a sale shows in local time and can be watched', async ({ page, seedShared, stored }) => {
    seedShared('saleEvents', 'winter', SALE);
    seedShared('saleEvents', 'past', { ...SALE, name: 'Past', startsAt: '2026-12-01T10:00:00Z' });
    await page.goto('/app/sales');
    await expect(page.getByTestId('sale')).toHaveCount(1);
    await expect(page.getByTestId('sale')).toContainText('Fri 29 Jan, 12:00');
    const watch = page.getByRole('switch', { name: `Watch ${SALE.name}` });
    await watch.click();
    await expect(watch).toBeChecked();
    await expect.poll(() => stored('watches')).toMatchObject([{ saleEventId: 'winter' }]);
    await watch.click();
    await expect.poll(() => stored('watches')).toEqual([]);
  });

  test.describe('a maintainer', () => {
    test.use({ standing: { role: 'maintainer' } });

    test('publishes, corrects and removes a drop', async ({ page, stored }) => {
      await page.goto('/app/sales');
      await page.getByRole('button', { name: 'Propose a drop or sale' }).first().click();
      await page.getByLabel('Name').fill('Moth drop');
      await page.getByLabel('Link').fill('https://example.com/moths');
      await page.getByLabel('Start date').fill('2027-07-01');
      await page.getByLabel('Start time').fill('9:30');
      await page.getByRole('button', { name: 'Publish' }).click();
      await expect(page.getByTestId('sale')).toContainText('Thu 1 Jul, 09:30');
      expect(stored('saleEvents')).toMatchObject([{ startsAt: '2027-07-01T13:30:00.000Z' }]);

      await page.getByRole('button', { name: 'Correct Moth drop' }).click();
      await page.getByLabel('End time').fill('08:00');
      await page.getByRole('button', { name: 'Publish' }).click();
      await expect(page.getByText('It has to end after it starts')).toBeVisible();
      await page.getByLabel('End time').fill('18:00');
      await page.getByRole('button', { name: 'Publish' }).click();
      await expect(page.getByTestId('sale')).toContainText('Until Thu 1 Jul, 18:00');

      await page.getByRole('button', { name: 'Correct Moth drop' }).click();
      await page.getByLabel('Name').fill('Unsaved');
      await page.getByRole('button', { name: 'Remove from the catalog' }).click();
      await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
      await expect(page.getByText('No drops or sales coming up')).toBeVisible();
    });
  });
});

test('a shared wait completes the median and leads to the subscription', async ({
  page,
  server,
  stored,
}) => {
  for (const day of [11, 21, 26, 31]) {
    const other = await server.signIn(`other${day}@example.com`);
    const dates = { joinedAt: '2026-01-01', admittedAt: `2026-01-${day}` };
    await other.post('/waitlists', { boxId: 'quillcrate', name: 'Q', ...dates, shared: true });
  }
  await page.goto('/app/waitlists');
  await page.getByRole('button', { name: 'Add a waitlist' }).first().click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Pick a box')).toBeVisible();
  await choose(page, /^Box,/, 'Quillcrate');
  await page.getByLabel('Joined on').fill('2026-10-12');
  await page.getByLabel('Place in line').fill('1,204');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('waitlist')).toContainText(
    /1,204.*12 Oct 2026.*100 days.*No community median/,
  );

  await page.getByRole('button', { name: 'I got in' }).click();
  await page.getByRole('checkbox', { name: 'Share how long I waited' }).click();
  await page.getByRole('button', { name: 'Save and add subscription' }).click();
  await expect(page).toHaveURL(/boxId=quillcrate/);
  await expect.poll(() => stored('waitlists')).toMatchObject([{ admittedAt: '2027-01-20' }]);
  expect(stored('cycles')).toEqual([]);

  await page.goto('/app/waitlists');
  await returnToApp(page);
  await expect(
    page.getByText('Others waited 25 days: the median of 5 shared waits.'),
  ).toBeVisible();
});

test('a deleted waitlist comes back with Undo', async ({ page, seed }) => {
  await seed([
    { op: 'put', kind: 'waitlists', id: 'w', fields: { name: 'Inkwell', joinedAt: '2026-12-01' } },
  ]);
  await page.goto('/app/waitlists');
  await page.getByRole('button', { name: 'Edit Inkwell' }).click();
  await page.getByLabel('Name of the box').fill('Unsaved');
  await page.getByRole('button', { name: 'Delete waitlist' }).click();
  await expect(page.getByText('Not on any waitlist')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByTestId('waitlist')).toContainText('Inkwell');
});
