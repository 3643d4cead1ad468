import { expect, test } from './support';
import { SMALL_LIBRARY } from './support/books';

test.use({
  launchOptions: [
    async ({ launchOptions }, use) =>
      use({
        ...launchOptions,
        args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
      }),
    { scope: 'worker' },
  ],
});

test('with the camera denied, the reason is shown and an ISBN can be typed', async ({
  page,
  seed,
}) => {
  await seed(SMALL_LIBRARY);
  await page.goto('/app/scan');
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await page.getByRole('button', { name: 'Type the ISBN' }).click();
  const field = page.getByRole('textbox', { name: 'ISBN' });
  await field.fill('078073003501');
  await field.press('Enter');
  await expect(page.getByText('scan the ISBN inside the cover')).toBeVisible();

  await field.fill('0-553-00002-0');
  await field.press('Enter');
  await expect(page.getByText('Imported from your to-read list')).toBeVisible();
  await page.getByRole('button', { name: 'I own this book' }).click();
  await expect(page.getByText('You already own this book')).toBeVisible();
});
