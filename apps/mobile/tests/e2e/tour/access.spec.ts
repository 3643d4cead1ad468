import { expect, test as withEmptyAccount } from '../support';
import { button, openTab } from '../support/skips';
import { askForCode } from '../support/steps';
import { audit, catchOtherHosts } from './audit';
import { PATHS, test, VISITS, visitScreen } from './screens';

const VISITS_PER_TEST = 6;

withEmptyAccount('every route has a visit', () => {
  expect(VISITS.map(({ route }) => route).sort()).toEqual(Object.keys(PATHS).sort());
});

for (let from = 0; from < VISITS.length; from += VISITS_PER_TEST) {
  const visits = VISITS.slice(from, from + VISITS_PER_TEST);
  const names = visits.map(({ route }) => route).join(', ');

  test(`accessible, and calling no other host: ${names}`, async ({ page, baseURL }) => {
    test.slow();
    const elsewhere = await catchOtherHosts(page, baseURL!);
    for (const visit of visits) await visitScreen(page, visit, (name) => audit(page, name));
    expect(elsewhere).toEqual([]);
  });
}

withEmptyAccount.describe(() => {
  withEmptyAccount.use({ signedIn: false });

  withEmptyAccount(
    'so are signing in, the empty tabs and the upsell',
    async ({ page, server, baseURL }) => {
      withEmptyAccount.slow();
      const elsewhere = await catchOtherHosts(page, baseURL!);
      await page.goto('/app/');
      await page.getByLabel('E-mail').waitFor();
      await audit(page, 'Sign-in');
      await askForCode(page, 'new@example.com');
      await audit(page, 'Code');
      await page.getByLabel('Six-digit code').fill(server.codeFor('new@example.com'));
      for (const name of ['Dashboard', 'Decisions', 'Calendar', 'Library', 'Spending', 'More']) {
        await openTab(page, name);
        await page.getByRole('heading', { name, exact: true }).waitFor();
        await audit(page, `Empty ${name}`);
      }
      await button(page, 'Compare').click();
      await page.getByRole('heading', { name: 'Compare', exact: true }).waitFor();
      await audit(page, 'Upsell');
      expect(elsewhere).toEqual([]);
    },
  );
});

test('Space ticks and chooses, and a sheet holds the focus and gives it back', async ({ page }) => {
  await page.goto('/app/decisions');
  const filter = page.getByRole('checkbox', { name: 'Undecided' });
  await filter.press('Space');
  await expect(filter).toBeChecked();

  const more = button(page, /^Note or correction for Moth/);
  await more.press('Enter');
  const sheet = page.getByRole('dialog');
  for (let presses = 0; presses < 12; presses++) {
    await expect(sheet.locator(':focus:not([aria-hidden])')).toHaveCount(1);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Escape');
  await expect(more).toBeFocused();

  await page.goto('/app/sale-form');
  const kind = page.getByRole('radio', { name: 'Warehouse sale' });
  await kind.press('Space');
  await expect(kind).toBeChecked();
});
