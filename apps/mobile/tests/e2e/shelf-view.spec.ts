import { joinBooks, shelfRow } from '@bookbox/rules';
import type { Page } from '@playwright/test';
import { expect, returnToApp, test } from './support';
import { addFaces, expectFace } from './support/book3d';
import { book } from './support/books';

const SHELF = '/app/shelf-view';
const row = (page: Page) => page.getByRole('radiogroup', { name: 'Books on the shelf' });
const slot = (page: Page, title: string) => row(page).getByRole('radio', { name: `${title},` });
const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const labels = (page: Page) =>
  row(page)
    .getByRole('radio')
    .evaluateAll((books) => books.map(({ ariaLabel }) => ariaLabel!));
const expectOrder = (page: Page, titles: string) =>
  expect.poll(async () => (await labels(page)).map((label) => label[0]).join('')).toBe(titles);

const many = (count: number) =>
  Array.from({ length: count }, (_, at) =>
    book(`m${1000 + at}`, { title: `Book ${at + 1}` }),
  ).flat();

async function centreOf(page: Page, title: string) {
  const { x, y, width, height } = (await slot(page, title).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function open(page: Page) {
  await page.goto(SHELF);
  await expect(page.getByTestId('draggable')).toBeVisible();
}

test('an empty shelf says how to fill it', async ({ page }) => {
  await page.goto(SHELF);
  await press(page, 'Go to the Library');
  await expect(page.getByRole('heading', { name: 'Library', exact: true })).toBeVisible();
});

test.describe('with four books', () => {
  test.beforeEach(({ seed }) =>
    seed([
      { op: 'put', kind: 'shelves', id: 'top', fields: { name: 'Top shelf' } },
      ...[...'ABCD'].flatMap((title) =>
        book(title, { title }, { shelfIds: 'BD'.includes(title) ? ['top'] : [] }),
      ),
      ...book('E', { title: 'E' }, { owned: false }),
    ]),
  );

  test('buttons move a book, and the order is kept and synced', async ({
    page,
    otherDevice,
    stored,
  }) => {
    const other = await otherDevice();
    await open(other);
    await open(page);
    await slot(page, 'A').click();
    await expect(page.getByRole('button', { name: 'Move left' })).toBeDisabled();
    await press(page, 'Move to the end');
    await expectOrder(page, 'BCDA');
    await press(page, 'Move left');
    await expectOrder(page, 'BCAD');
    await expect(page.getByText('3 of 4')).toBeVisible();

    await page.reload();
    await expectOrder(page, 'BCAD');
    await expect
      .poll(
        () =>
          shelfRow(
            joinBooks(stored('copies'), new Map(stored('editions').map((row) => [row.id, row]))),
          )[2]?.copy.id,
      )
      .toBe('A');
    await returnToApp(other);
    await expectOrder(other, 'BCAD');
  });

  test('a book is dragged with a mouse', async ({ page }) => {
    await open(page);
    const [from, to] = [await centreOf(page, 'D'), await centreOf(page, 'B')];
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 8 });
    await expect
      .poll(async () => (await page.getByTestId('carried').boundingBox())?.x)
      .toBeLessThan(to.x);
    await page.mouse.up();
    await expectOrder(page, 'ADBC');
    await expect(slot(page, 'D')).toBeChecked();
  });

  test('one shelf is arranged and turned, and the turn undone', async ({ page }) => {
    await open(page);
    await press(page, 'All shelves');
    await page.getByRole('radio', { name: 'Top shelf' }).click();
    await expectOrder(page, 'BD');
    await slot(page, 'D').click();
    await press(page, 'Move to the start');
    await press(page, 'All edges out');
    await expect.poll(() => labels(page)).toEqual(['D, Edges out', 'B, Edges out']);

    await press(page, 'Top shelf');
    await page.getByRole('radio', { name: 'All shelves' }).click();
    await expect(slot(page, 'A')).toHaveAccessibleName('A, Spine out');
    await press(page, 'Undo');
    await expect(slot(page, 'B')).toHaveAccessibleName('B, Spine out');
  });

  test('a book shows its spine’s photo, or its fore-edge’s', async ({ page, user }) => {
    await addFaces(user, 'B', ['jacket_spine', 'fore_edge']);
    await open(page);
    await expectFace(slot(page, 'B'), 'jacket_spine');
    await slot(page, 'B').click();
    await page.getByRole('radio', { name: 'Edges out', exact: true }).click();
    await slot(page, 'A').click();
    await expectFace(slot(page, 'B'), 'fore_edge');
  });
});

test('on a shelf of 500, few books are drawn and a move is one edit', async ({
  page,
  seed,
  stored,
}) => {
  await seed(many(500));
  await open(page);
  await slot(page, 'Book 2').click();
  await press(page, 'Move to the end');
  await expect(page.getByText('500 of 500')).toBeVisible();
  await expect(slot(page, 'Book 2')).toBeInViewport();
  await press(page, 'Open copy');
  await press(page, 'Back');
  await expect(slot(page, 'Book 2')).toBeInViewport();
  expect((await labels(page)).length).toBeLessThan(50);
  await expect
    .poll(() => stored('copies').filter((copy) => copy.shelfOrder))
    .toMatchObject([{ id: 'm1001' }]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a swipe scrolls, and a held book is carried past the edge', async ({
    page,
    seed,
    stored,
  }) => {
    await seed(many(20));
    await open(page);
    const chromium = await page.context().newCDPSession(page);
    const { x, y } = await centreOf(page, 'Book 2');
    const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', at?: number) =>
      chromium.send('Input.dispatchTouchEvent', { type, touchPoints: at ? [{ x: at, y }] : [] });

    await touch('touchStart', x);
    await expect(page.getByTestId('carried')).toBeVisible();
    for (const at of [150, 250, 385]) await touch('touchMove', at);
    await expect(slot(page, 'Book 20')).toBeInViewport({ ratio: 1 });
    await touch('touchEnd');
    await expect(page.getByText('20 of 20')).toBeVisible();

    // With the clock stopped, no pause of a busy machine can pass for a hold.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
    await touch('touchStart', 60);
    for (const at of [120, 200, 320]) await touch('touchMove', at);
    await touch('touchEnd');
    await page.clock.resume();
    await expect(slot(page, 'Book 2')).not.toBeInViewport();
    await expect.poll(() => stored('copies').filter((copy) => copy.shelfOrder)).toHaveLength(1);
  });
});
