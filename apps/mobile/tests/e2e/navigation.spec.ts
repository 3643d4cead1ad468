import { expect, test } from './support';
import { aBox, inPounds } from './support/boxes';
import { button, openTab } from './support/skips';

const NAMES = Array.from({ length: 40 }, (_, at) => `Box ${at + 10}`);

test.beforeEach(({ seed }) => seed([inPounds, ...NAMES.map((name) => aBox(name, '2027-01'))]));

for (const viewport of [
  { width: 360, height: 640 },
  { width: 820, height: 1180 },
]) {
  test(`the first drawing of the Dashboard fills a window ${viewport.height} high`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.addInitScript(() => {
      new MutationObserver((_, observer) => {
        const last = [...document.querySelectorAll('[data-testid="box-card"]')].pop();
        if (!last) return;
        window.gap =
          last.closest('main').getBoundingClientRect().bottom - last.getBoundingClientRect().bottom;
        observer.disconnect();
      }).observe(document, { childList: true, subtree: true });
    });
    await page.goto('/app/dashboard');
    await expect.poll(() => page.evaluate(() => window.gap ?? Infinity)).toBeLessThan(16);
  });
}

test('the last box is reached, and the list keeps its place behind a page or a tab', async ({
  page,
}) => {
  await page.goto('/app/dashboard');
  await page.getByTestId('box-card').first().hover();
  const last = page.getByTestId('box-card').filter({ hasText: 'Box 49' });
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });

  await last.click();
  await button(page, 'Back').click();
  await expect(last).toBeInViewport();
  await openTab(page, 'More');
  await expect(last).toBeHidden();
  await openTab(page, 'Dashboard');
  await expect(last).toBeInViewport();
});

test('the browser’s Back and Forward work, and a closed page is removed', async ({ page }) => {
  await page.goto('/app/dashboard');
  await page.getByTestId('box-card').first().click();
  await expect(button(page, 'Skip this cycle')).toBeVisible();
  await page.goBack();
  await expect(page.locator('main')).toHaveCount(1);
  await page.goForward();
  await expect(button(page, 'Skip this cycle')).toBeVisible();
});

test('the keyboard never reaches a screen that is covered', async ({ page }) => {
  await page.goto('/app/more');
  await button(page, 'Series').click();
  await expect(button(page, 'Back')).toBeVisible();
  for (let presses = 0; presses < 10; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
});

test('a sheet does not stay over another page', async ({ page }) => {
  await page.goto('/app/decisions');
  await page.getByRole('radio', { name: 'Skip' }).first().click();
  await expect(button(page, 'I already skipped')).toBeVisible();
  await page.goBack();
  await button(page, /^Note or correction/)
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('dialog')).toBeHidden();
});
