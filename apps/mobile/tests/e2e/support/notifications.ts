import type { Change } from '@bookbox/schemas';
import type { Page } from '@playwright/test';

/**
 * A test can neither see nor click a real notification, so this plays the browser's part: the
 * permission, which the user grants when asked, and a tray that can be read and clicked.
 */
export async function installTray(page: Page, permission: NotificationPermission = 'granted') {
  await page.addInitScript((initial) => {
    window.Notification = class {
      static permission = initial;
      static tray = new Set();
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, { body }) {
        Object.assign(this, { title, body });
        Notification.tray.add(this);
      }
      close() {
        Notification.tray.delete(this);
      }
    };
  }, permission);
  return {
    shown: () =>
      page.evaluate(() => [...Notification.tray].map(({ title, body }) => `${title} | ${body}`)),
    clickLast: () => page.evaluate(() => [...Notification.tray].at(-1).onclick()),
  };
}

/** A monthly box whose deadline is the 23rd, three days after the tests' clock starts. */
export function boxDueOn23rd(id: string, name: string, offsets: (7 | 3 | 1)[] = [3, 1]): Change {
  const overrides = { deadlineDay: 23, maxSkipsPerYear: 2 };
  const fields = { price: 2700, currency: 'GBP', billingDay: 25, startedAt: '2027-01-10' };
  return { op: 'put', kind: 'subscriptions', id, fields: { name, offsets, overrides, ...fields } };
}
