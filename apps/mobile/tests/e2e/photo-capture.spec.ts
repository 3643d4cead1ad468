import { FACES } from '@bookbox/schemas';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from './support';
import { book } from './support/books';
import {
  attachCamera,
  type Colour,
  colourAt,
  nearly,
  onTable,
  type Paint,
  savePhoto,
  takeAndSave,
} from './support/photos';

const RED: Colour = [170, 30, 40];
const BLUE: Colour = [30, 40, 150];
const redOverBlue: Paint = (_, v) => (v < 0.3 ? RED : BLUE);
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const CAPTURE = '/app/copies/copy/photos';

test.beforeEach(({ seed }) => seed(book('copy', { title: 'Babel' })));

async function choose(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose an existing photo').click();
  await (await chooser).setFiles({ name: 'book.jpg', mimeType: 'image/jpeg', buffer });
}

test('seven faces are found, straightened and uploaded in order', async ({
  page,
  stored,
  user,
}) => {
  const film = await attachCamera(page);
  await page.goto('/app/copies/copy');
  await button(page, 'Photograph this copy').click();
  const sizes: [number, number][] = [
    [400, 600],
    [110, 600],
    [400, 600],
    [400, 600],
    [100, 600],
    [100, 600],
    [440, 110],
  ];
  for (const [at, size] of sizes.entries()) {
    await expect(page.getByText(`Face ${at + 1} of 7`)).toBeVisible();
    await film(await onTable(redOverBlue, size));
    await expect(page.getByTestId('outline-found')).toBeVisible();
    await takeAndSave(page);
  }
  await expect(page.getByText('7 of 7', { exact: true })).toBeVisible();

  await expect.poll(() => stored('photos').filter((photo) => photo.storageKey).length).toBe(7);
  for (const [at, [width, height]] of sizes.entries()) {
    const photo = stored('photos').find(({ face }) => face === FACES[at])!;
    expect(photo.width / photo.height / (width / height)).toBeCloseTo(1, 0.8);
    const file = await (await user.raw(`/photo-files/${photo.storageKey}`)).arrayBuffer();
    expect(await colourAt(file, 0.08, 0.08)).toEqual(nearly(RED));
    expect(await colourAt(file, 0.92, 0.92)).toEqual(nearly(BLUE));
  }

  await page.goto('/app/library');
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(1);
});

test('skipped faces stay skipped on resuming, and a retake replaces its photo', async ({
  page,
  stored,
}) => {
  const film = await attachCamera(page);
  await page.goto(CAPTURE);
  for (let skips = 0; skips < 3; skips++) await button(page, 'Skip').click();
  await film(await onTable(redOverBlue));
  await takeAndSave(page);
  await expect.poll(() => stored('photos')).toMatchObject([{ face: 'bare_front' }]);
  const [first] = stored('photos');

  await page.goto('/app/copies/copy');
  await button(page, 'Continue photographing').click();
  await expect(heading(page, 'Bare spine')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Bare front photo').click();
  await button(page, 'Retake').click();
  await film(await onTable(() => BLUE));
  await takeAndSave(page);
  await expect(page.getByText('1 of 7', { exact: true })).toBeVisible();
  await expect.poll(() => stored('photos').map(({ id }) => id === first!.id)).toEqual([false]);

  await button(page, 'Bare front photo').click();
  await button(page, 'Remove').click();
  await button(page, 'Remove photo').click();
  await expect(button(page, 'Photograph this copy')).toBeVisible();
  await expect.poll(() => stored('photos')).toEqual([]);
});

test('without edges the guide is offered, and a corner moves by drag, tap or arrow', async ({
  page,
}) => {
  const film = await attachCamera(page);
  await page.goto(CAPTURE);
  await film(await onTable());
  await button(page, 'Take photo').click();
  await expect(page.getByText('No edges were found')).toBeVisible();

  const corner = page.getByRole('radio', { name: 'Top left corner' });
  const centre = async () => {
    const { x, y, width, height } = (await corner.boundingBox())!;
    return [x + width / 2, y + height / 2] as const;
  };
  const isAt = (...point: number[]) =>
    expect.poll(centre).toEqual(point.map((value) => expect.closeTo(value, -0.5)));
  const [x, y] = await centre();
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + 40, { steps: 4 });
  await page.mouse.up();
  await isAt(x + 30, y + 40);
  await page.mouse.click(x, y + 100);
  await isAt(x, y + 100);
  await button(page, 'Move the corner right').click({ clickCount: 4 });
  expect((await centre())[0]).toBeGreaterThan(x + 4);
});

test('with the camera denied, an existing photo can be chosen and turned', async ({
  page,
  stored,
  user,
}) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await page.goto(CAPTURE);
  await expect(heading(page, 'Camera access is off')).toBeVisible();
  await choose(page, Buffer.from('not a picture'));
  await expect(page.getByText('That picture could not be read')).toBeVisible();

  // Tagged as needing a quarter turn, and given one more by hand: red ends at the bottom.
  await choose(
    page,
    await sharp(await onTable(redOverBlue))
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  );
  await button(page, 'Turn clockwise').click();
  await savePhoto(page);
  await expect.poll(() => stored('photos')[0]?.storageKey).toBeTruthy();
  const file = await (
    await user.raw(`/photo-files/${stored('photos')[0]!.storageKey}`)
  ).arrayBuffer();
  expect(await colourAt(file, 0.1, 0.9)).toEqual(nearly(RED));
  expect(await colourAt(file, 0.9, 0.1)).toEqual(nearly(BLUE));
});

test('a photo shows at once, and is uploaded after failures and a restart', async ({
  page,
  stored,
}) => {
  const film = await attachCamera(page);
  await page.route('**/photos', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await page.goto(CAPTURE);
  await film(await onTable(redOverBlue));
  await takeAndSave(page);

  await page.goto('/app/copies/copy');
  await expect(button(page, 'Jacket front photo').locator('img')).toHaveAttribute('src', /^blob:/);
  await expect(page.getByText('1 photo is waiting to be uploaded')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('waiting to be uploaded')).toBeHidden({ timeout: 40_000 });
  await expect.poll(() => stored('photos')[0]?.storageKey).toBeTruthy();
});

test('a refused upload keeps the photo, says why and can be tried again', async ({
  page,
  server,
  stored,
}) => {
  const film = await attachCamera(page);
  server.services.limits.photoBytesPerUser = 1;
  await page.goto('/app/copies/copy');
  await button(page, 'Photograph this copy').click();
  await film(await onTable(redOverBlue));
  await takeAndSave(page);
  await button(page, 'Back').click();
  await expect(page.getByText('Your photos have reached the limit')).toBeVisible();

  server.services.limits.photoBytesPerUser = Infinity;
  await button(page, 'Try again').click();
  await expect.poll(() => stored('photos')[0]?.storageKey).toBeTruthy();
});

test('Try again holds while another photo is being sent', async ({ page, stored }) => {
  const film = await attachCamera(page);
  const released = Promise.withResolvers<void>();
  let uploads = 0;
  await page.route('**/photos', async (route) => {
    if (++uploads === 1) return route.fulfill({ status: 413 });
    await released.promise;
    await route.continue();
  });
  await page.goto('/app/copies/copy');
  await button(page, 'Photograph this copy').click();
  await film(await onTable(redOverBlue));
  await takeAndSave(page);
  await expect.poll(() => uploads).toBe(1);
  await takeAndSave(page);
  await expect.poll(() => uploads).toBe(2);
  await button(page, 'Back').click();
  await button(page, 'Try again').click();
  released.resolve();
  await expect.poll(() => stored('photos').filter((photo) => photo.storageKey)).toHaveLength(2);
});
