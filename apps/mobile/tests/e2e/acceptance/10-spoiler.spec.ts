import { expect, test } from '../support';
import { QUILLCRATE, SPOILER } from '../support/community';

test('10. A spoiler is blurred until Peek, and stays visible after reopening', async ({
  page,
  seedShared,
}) => {
  seedShared('boxes', 'quillcrate', QUILLCRATE);
  seedShared('reveals', 'february', SPOILER);
  const secrets = [
    SPOILER.title,
    SPOILER.author,
    SPOILER.edges,
    SPOILER.endpapers,
    ...SPOILER.artists,
  ];
  await page.goto('/app/');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Reveals' }).click();

  const cover = page.getByTestId('spoiler-cover');
  await expect(cover.locator('> [aria-hidden]')).toHaveCSS('filter', /blur/);
  await expect(page.getByText('Leak')).toBeVisible();
  const exposed = (await page.content()) + (await page.locator('body').ariaSnapshot());
  for (const secret of secrets) expect(exposed).not.toContain(secret);

  await page.getByRole('button', { name: 'Peek' }).click();
  for (const secret of secrets) await expect(page.getByText(secret)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Reveals' }).click();
  await expect(page.getByText(SPOILER.title)).toBeVisible();
  await page.reload();
  await expect(page.getByText(SPOILER.title)).toBeVisible();
  await expect(cover).toBeHidden();
});
