import type { Page } from '@playwright/test';
import { stackPaths, tabPaths } from '../../../src/navigation/paths';
import { expect, test as base } from '../support';
import { fillDemo } from '../../../../../scripts/demo/fill';
import { button } from '../support/skips';

export interface Visit {
  /** The route's name. */
  route: string;
  params?: Record<string, string>;
  /** Text that shows once the demo's records have filled the screen. */
  shows: string | RegExp;
  /** Buttons that each open a sheet. */
  sheets?: (string | RegExp)[];
}

const moth = { id: 'moth' };
const copy = { copyId: 'copy-0' };

/** Every route, as the demo fills it on the tests' 20 January 2027. */
export const VISITS: Visit[] = [
  { route: 'Dashboard', shows: 'Moth & Marginalia' },
  { route: 'Decisions', shows: 'Midnight Libraries', sheets: [/^Note or correction for Moth/] },
  { route: 'Calendar', shows: 'Moth & Marginalia' },
  { route: 'Library', shows: 'The Moon Is Overdue', sheets: [/^Sort/] },
  { route: 'Spending', shows: 'The Gilded Newt' },
  { route: 'More', shows: 'Moderation' },
  { route: 'AddSubscription', shows: 'Hedgehog Noir' },
  { route: 'NewSubscription', params: { name: 'My own box' }, shows: 'Billing day' },
  {
    route: 'Subscription',
    params: moth,
    shows: 'Midnight Libraries',
    sheets: ['Record as cancelled', 'Delete'],
  },
  { route: 'EditSubscription', params: moth, shows: 'Billing day', sheets: [/^Currency, /] },
  { route: 'PastBoxes', params: { id: 'hedgehog' }, shows: 'Hedgehog Noir' },
  { route: 'SkipFlow', params: { id: 'kraken', month: '2027-01' }, shows: /cancel/i },
  { route: 'Reminders', shows: 'Time of day' },
  { route: 'Copy', params: { id: 'copy-0' }, shows: 'Lady Flyleaf' },
  { route: 'CopyForm', params: { id: 'copy-0' }, shows: 'ISBN' },
  { route: 'Import', shows: 'Goodreads' },
  { route: 'Shelves', shows: 'Favourites' },
  { route: 'Series', shows: 'Cutlery of the Deep' },
  { route: 'Scan', shows: 'ISBN', sheets: ['Type the ISBN'] },
  { route: 'ScanBatch', shows: /scan/i },
  { route: 'PhotoCapture', params: { copyId: 'copy-12' }, shows: /jacket front/i },
  { route: 'Viewer', params: copy, shows: 'The Moon Is Overdue' },
  { route: 'ShelfView', shows: /shelf/i },
  { route: 'Preorders', shows: 'Pretend Press' },
  { route: 'PreorderForm', params: { id: 'preorder-1' }, shows: 'Store' },
  { route: 'Membership', shows: /until/i },
  { route: 'Review', shows: 'Moth & Marginalia' },
  { route: 'Compare', shows: 'Moth & Marginalia' },
  { route: 'Reveals', shows: 'Peek' },
  { route: 'RevealForm', params: { id: 'reveal-2' }, shows: /reveal/i },
  { route: 'Sales', shows: 'The Overdue Sky, boxed set' },
  { route: 'SaleForm', params: { id: 'sale-1' }, shows: 'Warehouse sale' },
  { route: 'Waitlists', shows: 'The Sleepy Sphinx Society' },
  { route: 'WaitlistForm', params: { id: 'wait' }, shows: 'Place in line' },
  { route: 'Catalog', shows: 'Hedgehog Noir' },
  { route: 'CatalogBox', params: moth, shows: 'Made up for the demo.' },
  { route: 'BoxForm', shows: 'Name' },
  { route: 'PolicyForm', params: { planId: 'moth-plan' }, shows: 'Moth & Marginalia' },
  { route: 'EditionOffer', params: { editionId: 'edition-0' }, shows: 'ISBN' },
  { route: 'Proposals', shows: 'Hedgehog Noir seconds' },
  { route: 'Moderation', shows: 'Paper Comet Club' },
  { route: 'Settings', shows: 'reader@example.com', sheets: [/^Delete account/] },
];

export const PATHS: Record<string, string> = { ...tabPaths, ...stackPaths };

function addressOf({ route, params }: Visit): string {
  const query = new URLSearchParams(params);
  const path = PATHS[route].replace(/:(\w+)/g, (_, name) => {
    const value = query.get(name)!;
    query.delete(name);
    return value;
  });
  return `/app/${path}?${query}`;
}

/** Opens the screen and then each of its sheets, and calls `inspect` on each. */
export async function visitScreen(
  page: Page,
  visit: Visit,
  inspect: (name: string) => Promise<void>,
) {
  await page.goto(addressOf(visit));
  await expect(page.getByText(visit.shows).filter({ visible: true }).first()).toBeVisible();
  await inspect(visit.route);
  for (const sheet of visit.sheets ?? []) {
    await button(page, sheet).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await inspect(`${visit.route}, ${sheet}`);
    await page.keyboard.press('Escape');
  }
}

/** The usual `test`, signed in to the demo's account. */
export const test = base.extend<{ demo: void }>({
  demo: [
    async ({ server, user, timezoneId }, use) =>
      use(await fillDemo(server.services, user.id, timezoneId!, { books: 30, photographed: 1 })),
    { auto: true },
  ],
});
