import { expect, test } from '../support';
import { mixedHistory } from './history';

test.use({ timezoneId: 'America/Los_Angeles' });

test('each kind of item is on its local day, and opens its record', async ({
  page,
  seed,
  seedShared,
}) => {
  await seed(mixedHistory);
  const startsAt = '2027-02-01T03:00:00.000Z';
  seedShared('saleEvents', 'drop', {
    name: 'Orchard drop',
    kind: 'drop',
    startsAt,
    url: 'https://box.example',
  });
  await page.goto('/app/calendar');
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const day = (name: string) => page.getByRole('radio', { name });
  await expect(day('20 January 2027, Today')).toBeChecked();

  await button('Go to Sun 24 Jan').click();
  await expect(day('24 January 2027, 3 skip deadlines')).toBeChecked();
  await expect(button(/^Owl Skip deadline · 24 Jan, 23:59 · Undecided/)).toBeVisible();

  await day('25 January 2027, 3 billing days').click();
  await button('Fable Billing day · £27.50 · Keep').click();
  await expect(page.getByRole('heading', { name: 'Fable', exact: true })).toBeVisible();
  await button('Back').click();

  await day('31 January 2027, 1 drop').click();
  await button('Orchard drop Drop · 31 Jan, 19:00').click();
  await expect(page).toHaveURL(/sales.*drop/);
  await button('Back').click();

  await button('Next month').click();
  await expect(day('9 February 2027, 1 preorder')).toBeChecked();
  await button(/^The Glass Orchard/).click();
  await expect(page.getByLabel('Store')).toHaveValue('Corner Books');
  await button('Back').click();

  await button('Today').click();
  await expect(day('20 January 2027')).toBeChecked();
});
