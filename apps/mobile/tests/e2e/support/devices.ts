import type { BrowserContext, Page } from '@playwright/test';
import type { TestUser } from '../../../../server/tests/support';

/** Leaves the browser as a sign-in would: the cookie, and the session in a new database. */
export async function signInContext(context: BrowserContext, url: string, user: TestUser) {
  const cookie = { name: 'bookbox_refresh', value: user.refreshToken, httpOnly: true };
  await context.addCookies([{ ...cookie, domain: new URL(url).hostname, path: '/auth' }]);
  await context.addInitScript(
    (session) => {
      if (location.origin !== session.server) return;
      const request = indexedDB.open('bookbox', 1);
      request.onupgradeneeded = () =>
        request.result.createObjectStore('entries').put(JSON.stringify(session), 'session');
      request.onsuccess = () => request.result.close();
    },
    { server: url, email: user.email, accountId: user.id },
  );
}

/** Leaves the app and comes back to it, which also makes it sync. */
export async function returnToApp(page: Page) {
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }
  });
}

/** Moves a browser's clock, which runs on from there. Going forward fires the timers that are due. */
export async function moveClock(context: BrowserContext, from: number, to: number) {
  await context.clock.setSystemTime(to > from ? from : to);
  if (to - from < 10_000) return context.clock.setSystemTime(to);
  await context.clock.pauseAt(to);
  await context.clock.resume();
}
