import { FACES } from '@bookbox/schemas';
import type { Page } from '@playwright/test';
import { addCopy, approveAll } from '../../../server/tests/support/photos';
import { buildBookPage } from '../../bookPage.js';
import { expect, test } from './support';
import { addFaces, expectFace, expectGrey, imageOf, stage } from './support/book3d';
import { book } from './support/books';

const VIEWER = '/app/copies/copy/3d';
const show = (page: Page, name: string) => page.getByRole('radio', { name }).click();
const jacket = (page: Page) => page.getByRole('checkbox', { name: 'Jacket on' });

function withoutWebGl() {
  HTMLCanvasElement.prototype.getContext = () => null;
}

test.beforeEach(({ seed }) => seed(book('copy', { title: 'Babel' })));

test('each photo is on its own side, jacket off and on', async ({ page, user }) => {
  await addFaces(user, 'copy', FACES);
  await page.goto(VIEWER);
  await show(page, 'Top');
  await expectFace(stage(page), 'top_edge');
  await show(page, 'Spine');
  await expectFace(stage(page), 'bare_spine');
  await show(page, 'Back');
  await expectGrey(stage(page));
  await expect(page.getByText('The seven photos do not cover this side.')).toBeVisible();

  await jacket(page).click();
  await expectFace(stage(page), 'jacket_back');
  await show(page, 'Spine');
  await expectFace(stage(page), 'jacket_spine');
  for (let step = 0; step < 3; step++)
    await page.getByRole('button', { name: 'Turn left' }).click();
  await expectFace(stage(page), 'jacket_front');
});

test('a face with no photo is grey', async ({ page, user }) => {
  await addFaces(user, 'copy', ['jacket_front']);
  await page.goto(VIEWER);
  await show(page, 'Front');
  await expectFace(stage(page), 'jacket_front');
  await jacket(page).click();
  await expectGrey(stage(page));
  await expect(page.getByText('This side is grey because it has no photo.')).toBeVisible();
});

test('a copy without photos offers to take them', async ({ page }) => {
  await page.goto(VIEWER);
  await page.getByRole('button', { name: 'Photograph this copy' }).click();
  await expect(page.getByText('Face 1 of 7')).toBeVisible();
});

test('another reader’s photos are shown with their credit', async ({ page, server, user }) => {
  const edition = { isbn: '9780008501815', boxName: 'Moth Crate' };
  const ada = await server.signIn('ada@example.com');
  const shared = { shared: true, creditName: 'Night owl' };
  await addFaces(ada, (await addCopy(ada, edition)).id, ['fore_edge'], shared);
  await approveAll(await server.signIn('mo@example.com', { role: 'maintainer' }));

  await page.goto(`/app/copies/${(await addCopy(user, edition)).id}/3d`);
  await expect(page.getByText('Photos of this edition by Night owl')).toBeVisible();
  await show(page, 'Fore-edge');
  await expectFace(stage(page), 'fore_edge');
});

test('three is fetched only when the viewer opens, which says when there is no WebGL', async ({
  page,
  user,
}) => {
  await addFaces(user, 'copy', ['fore_edge']);
  await page.addInitScript(withoutWebGl);
  const scripts: Promise<string>[] = [];
  page.on('response', (reply) => reply.url().endsWith('.js') && scripts.push(reply.text()));
  const hasLoaded = async (code: string) =>
    (await Promise.all(scripts)).some((text) => text.includes(code));

  await page.goto('/app/copies/copy');
  await expect(page.getByRole('button', { name: 'View in 3D' })).toBeVisible();
  expect([await hasLoaded('WebGLRenderer'), await hasLoaded('[Reanimated]')]).toEqual([
    false,
    false,
  ]);
  await page.getByRole('button', { name: 'View in 3D' }).click();
  await expect(page.getByText('This device could not draw the book')).toBeVisible();
  expect([await hasLoaded('WebGLRenderer'), await hasLoaded('[Reanimated]')]).toEqual([true, true]);
});

test.describe('with the app’s files kept', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the viewer opens for the first time with no network', async ({
    page,
    context,
    server,
    user,
  }) => {
    await addFaces(user, 'copy', ['fore_edge']);
    await page.goto('/app/copies/copy');
    await expect(
      page.getByRole('button', { name: 'Fore-edge photo' }).locator('img'),
    ).toBeAttached();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    server.faults.play('offline', { match: /./ });
    await context.setOffline(true);

    await page.goto(VIEWER);
    await show(page, 'Fore-edge');
    await expectFace(stage(page), 'fore_edge');
  });
});

test.describe('the page for the phone’s web view', () => {
  async function open(page: Page) {
    const foreEdge = `data:image/png;base64,${(await imageOf('fore_edge')).toString('base64')}`;
    const send = (changes: object) => page.evaluate(`showBook(${JSON.stringify(changes)})`);
    await page.setContent(buildBookPage());
    await page.evaluate('ReactNativeWebView = { postMessage: (text) => (document.title = text) }');
    await send({ foreEdge, width: 0.66, depth: 0.2, yaw: 0, pitch: 0 });
    return send;
  }
  test.use({ signedIn: false, offline: true });

  test('draws and turns the book by itself', async ({ page }) => {
    const send = await open(page);
    await expectGrey(page.locator('#root'));
    await send({ yaw: -90 });
    await expectFace(page.locator('#root'), 'fore_edge');
  });

  test('tells the app when there is no WebGL', async ({ page }) => {
    await page.evaluate(withoutWebGl);
    await open(page);
    await expect(page).toHaveTitle('failed');
  });
});
