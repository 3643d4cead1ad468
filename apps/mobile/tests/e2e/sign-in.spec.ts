import { expect, test } from './support';
import { askForCode, signInByForm } from './support/steps';

const EMAIL = 'new@example.com';

test.use({ signedIn: false });

test('a new collector signs in, and no script can read the token', async ({
  page,
  server,
  context,
}) => {
  await page.goto('/');
  await page.getByLabel('E-mail').fill('not an address');
  await page.getByLabel('E-mail').press('Enter');
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await signInByForm(page, server, EMAIL);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();

  expect(await context.cookies()).toMatchObject([{ name: 'bookbox_refresh', httpOnly: true }]);
  const [{ value: token }] = await context.cookies();
  expect(JSON.stringify((await context.storageState({ indexedDB: true })).origins)).not.toContain(
    token,
  );
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('a wrong or expired code says so, and a new one works', async ({ page, server }) => {
  await page.goto('/app/');
  await askForCode(page, EMAIL);
  const field = page.getByLabel('Six-digit code');
  await field.fill(server.codeFor(EMAIL) === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is not right')).toBeVisible();

  server.clock.advance(11 * 60_000);
  await field.fill(server.codeFor(EMAIL));
  await expect(page.getByText('That code no longer works')).toBeVisible();
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await field.fill(server.codeFor(EMAIL).replace(/.../, '$& '));
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('the address stays typed when the server is away, and on going back', async ({
  page,
  server,
}) => {
  await page.goto('/app/');
  server.faults.play('offline');
  await page.getByLabel('E-mail').fill(EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  server.faults.clear();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('button', { name: 'Use another e-mail' }).click();
  await expect(page.getByLabel('E-mail')).toHaveValue(EMAIL);
});

test('a new device never passes off an unfetched account as empty', async ({ page, server }) => {
  server.faults.play(503, { match: /sync/ });
  await page.goto('/app/');
  await signInByForm(page, server, EMAIL);
  await expect(page.getByText('Your collection could not be fetched')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeHidden();
  server.faults.clear();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});
