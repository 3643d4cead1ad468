import type { Page } from '@playwright/test';
import { addCopy, addPhoto, approveAll } from '../../../server/tests/support/photos';
import { expect, returnToApp, test } from './support';

const EDITION = { isbn: '9780008501815', title: 'Babel', boxName: 'Moth Crate' };
const SHARED = { shared: true, creditName: 'Ada’s shelf' };
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const foreEdge = (page: Page) => button(page, 'Fore-edge photo').locator('img');

test('another device’s photo is fetched once and kept', async ({ page, user }) => {
  const copy = await addCopy(user);
  await addPhoto(user, copy.id, 'fore_edge');
  await page.goto(`/app/copies/${copy.id}`);
  await expect(foreEdge(page)).toHaveJSProperty('naturalWidth', 200);
  await page.route('**/photo-files/**', (route) => route.abort());
  await page.reload();
  await expect(foreEdge(page)).toHaveJSProperty('naturalWidth', 200);
});

test('sharing asks for a credit, waits for review and can be stopped', async ({
  page,
  server,
  user,
  stored,
}) => {
  const copy = await addCopy(user, EDITION);
  await addPhoto(user, copy.id, 'fore_edge');
  await page.goto(`/app/copies/${copy.id}`);
  await button(page, 'Share with other readers').click();
  await button(page, 'Share').click();
  await expect(page.getByText('Enter the name to credit')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name to credit' }).fill('Night owl');
  await button(page, 'Share').click();
  await expect(page.getByText('1 in review')).toBeVisible();
  await expect
    .poll(() => stored('photos'))
    .toMatchObject([{ reviewStatus: 'pending', creditName: 'Night owl' }]);

  await approveAll(await server.signIn('mo@example.com', { role: 'maintainer' }));
  await returnToApp(page);
  await expect(page.getByText('1 public')).toBeVisible();
  await button(page, 'Stop sharing').click();
  await expect.poll(() => stored('photos')).toMatchObject([{ reviewStatus: 'private' }]);
});

test.describe('as a maintainer', () => {
  test.use({ standing: { role: 'maintainer' } });

  test('an approved photo shows, credited, on a copy of that edition alone', async ({
    page,
    server,
    user,
  }) => {
    const ada = await server.signIn('ada@example.com');
    const photo = await addPhoto(ada, (await addCopy(ada, EDITION)).id, 'fore_edge', SHARED);
    const same = await addCopy(user, EDITION);
    const other = await addCopy(user, { ...EDITION, boxName: 'Owl Post' });
    const open = async (id: string) => {
      const asked = page.waitForResponse(/community-photos/);
      await page.goto(`/app/copies/${id}`);
      await asked;
    };

    await page.goto('/app/moderation');
    const item = page.getByTestId('queue-item');
    await expect(item).toContainText('Photo by Ada’s shelf');
    await expect(item.locator('img')).toHaveJSProperty('naturalWidth', 200);
    await button(page, 'Approve').click();
    await expect(item).toBeHidden();

    await open(other.id);
    await expect(page.getByText('Seven photos')).toBeVisible();
    await open(same.id);
    await expect(page.getByText('Photos of this edition by Ada’s shelf')).toBeVisible();
    await expect(foreEdge(page)).toHaveJSProperty('naturalWidth', 200);

    await ada.patch(photo.record, { shared: false });
    await returnToApp(page);
    await expect(page.getByText('Seven photos')).toBeVisible();
  });
});
