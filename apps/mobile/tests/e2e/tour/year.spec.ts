import { BOOK_TO_FIND, fillDemo } from '../../../../../scripts/demo/fill';
import { expect, returnToApp, test } from '../support';
import { button, card, catchLinks, openTab, shown } from '../support/skips';

// The test sets the zone itself, to change it on the way. The tall window shows every card.
// eslint-disable-next-line no-empty-pattern
test.use({ timezoneId: async ({}, use) => use(undefined), viewport: { width: 390, height: 3200 } });

const MONTHS = 'February March April May June July August September October November December';

/** Boxes paid for in 2027, and the price of one in pence at the demo's rates. */
const PAID = {
  moth: [10, 2700],
  kraken: [12, 3080],
  newt: [12, 3200],
  comet: [11, 2369],
  chouette: [11, 2933],
  hedgehog: [12, 2250],
  thistlewick: [4, 5440],
  corner: [6, 1800],
};

test('a year with eight boxes, 800 books, a trip and a week offline', async ({
  page,
  context,
  server,
  user,
  stored,
  setTime,
}) => {
  test.slow();
  await fillDemo(server.services, user.id, 'Europe/London', { books: 800, photographed: 0 });
  const device = await context.newCDPSession(page);
  const flyTo = async (timezoneId: string) => {
    await device.send('Emulation.setTimezoneOverride', { timezoneId });
    await returnToApp(page);
  };
  const decisionOf = (id: string) => stored('cycles').find((cycle) => cycle.id === id)?.decision;
  const startSkip = (name: string) => card(page, name).getByRole('radio', { name: 'Skip' }).click();
  const opened = await catchLinks(page);
  await flyTo('Europe/London');
  await page.goto('/app/decisions');

  await test.step('January: a missed box, a skip, and a skip too risky to make', async () => {
    await expect(page.getByText('8 open · 1 closes today')).toBeVisible();
    await button(page, 'Charged').click();
    await startSkip('Moth & Marginalia');
    await button(page, 'Open the portal').click();
    await button(page, 'Yes').click();
    expect(opened).toEqual(['https://moth.example.com/skip']);
    await startSkip('Velvet Kraken');
    await expect(page.getByText('The 3rd skip in a row risks cancellation.')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Close month, January 2027').click();
    await expect.poll(() => decisionOf('kraken:2027-01')).toBe('keep');
  });

  await test.step('in Tokyo, a Paris deadline moves and a local one does not', async () => {
    await expect(card(page, 'Chouette')).toContainText('Skip by 30 January, 23:00');
    await flyTo('Asia/Tokyo');
    await expect(card(page, 'Chouette')).toContainText('Skip by 31 January, 08:00');
    await expect(card(page, 'Hedgehog')).toContainText('Skip by 5 February, 23:59');
  });

  await test.step('a week offline loses neither a skip nor a book', async () => {
    server.faults.play('offline');
    await context.setOffline(true);
    await startSkip('Chouette');
    await button(page, 'I already skipped').click();
    await openTab(page, 'Library');
    await expect(page.getByText('800 books')).toBeVisible();
    await button(page, 'Add manually').click();
    await page.getByLabel('Title', { exact: true }).fill(BOOK_TO_FIND.title);
    await page.getByRole('checkbox', { name: 'Signed', exact: true }).click();
    await button(page, 'Save').click();
    await setTime('2027-01-27T12:00:00Z');
    await expect(page.getByText('Offline — changes will sync').last()).toBeVisible();
    expect(decisionOf('chouette:2027-02')).toBe('undecided');

    server.faults.clear();
    await context.setOffline(false);
    await flyTo('Europe/London');
    await expect.poll(() => decisionOf('chouette:2027-02')).toBe('skip');
    await expect.poll(() => stored('copies').length).toBe(801);
    await page.goto('/app/decisions');
  });

  await test.step('each month is closed on the 27th of the one before', async () => {
    for (const [index, name] of MONTHS.split(' ').entries()) {
      const month = (n: number) => `2027-${String(n).padStart(2, '0')}`;
      await setTime(`${month(index + 1)}-27T13:00:00Z`);
      if (name === 'March') {
        await expect(card(page, 'Moth & Marginalia')).toContainText('Pencilled');
        await startSkip('Moth & Marginalia');
        await button(page, 'I already skipped').click();
      }
      await button(page, `Close month, ${name} 2027`).click();
      await expect.poll(() => decisionOf(`kraken:${month(index + 2)}`)).toBe('keep');
    }
  });

  await test.step('nothing was missed, and the year adds up', async () => {
    await setTime('2027-12-26T12:00:00Z');
    await expect(shown(page, 'missed')).toHaveCount(0);
    const paid = stored('cycles').filter(
      ({ month, decision }) => month.startsWith('2027') && decision === 'keep',
    );
    let pence = 0;
    for (const [id, [count, price]] of Object.entries(PAID)) {
      expect(
        paid.filter(({ subscriptionId }) => subscriptionId === id),
        id,
      ).toHaveLength(count);
      pence += count * price;
    }
    await openTab(page, 'Spending');
    await page.getByRole('radio', { name: 'Year' }).click();
    await expect(shown(page, 'spending-boxes')).toContainText(
      (pence / 100).toLocaleString('en-GB', { style: 'currency', currency: 'GBP' }),
    );
  });
});
