import { aBox, decided, inPounds } from './support/boxes';
import { expect, test } from './support';
import { button, card, catchLinks, openTab, shown } from './support/skips';

test.use({ now: '2027-06-01T12:00:00Z' });

const FLOW = '/app/subscriptions/Lantern/skip/2027-06';

test('Later leaves a row that is not confirmed, through a restart, and only Yes records', async ({
  page,
  seed,
  stored,
}) => {
  await seed([inPounds, aBox('Lantern', '2027-06')]);
  await catchLinks(page);
  await page.goto('/app/decisions');
  await page.getByRole('radio', { name: 'Skip' }).click();
  await button(page, 'Open the portal').click();
  await expect(page.getByRole('heading', { name: 'Did you skip?' })).toBeVisible();
  await page.reload();
  await button(page, 'Later').click();
  await expect(shown(page, 'unconfirmed')).toContainText('Lantern, June: not confirmed');
  await openTab(page, 'Decisions');
  await expect(card(page, 'Lantern')).toContainText('not confirmed');
  await expect.poll(() => stored('cycles')).toMatchObject([{ decision: 'undecided' }]);

  await button(page, 'No').click();
  await expect(shown(page, 'unconfirmed')).toHaveCount(0);
  await expect
    .poll(() => stored('cycles'))
    .toMatchObject([{ decision: 'undecided', skipStartedAt: null }]);
});

test('"I already skipped" records without opening anything', async ({ page, seed, stored }) => {
  await seed([inPounds, aBox('Lantern', '2027-06')]);
  const opened = await catchLinks(page);
  await page.goto(FLOW);
  await button(page, 'I already skipped').click();
  await expect
    .poll(() => stored('cycles'))
    .toMatchObject([{ decision: 'skip', lateLogged: false }]);
  expect(opened).toEqual([]);
});

test('no portal opens once the cycle has closed, even if the screen has not noticed', async ({
  page,
  seed,
}) => {
  await seed([inPounds, aBox('Lantern', '2027-06')]);
  const opened = await catchLinks(page);
  await page.goto(FLOW);
  await expect(button(page, 'Open the portal')).toBeVisible();
  // Moves the time without firing a timer, as a phone that was asleep does.
  await page.clock.setSystemTime('2027-06-05T23:00:00Z');
  await button(page, 'Open the portal').click();
  await expect(page.getByText('The deadline has passed')).toBeVisible();
  expect(opened).toEqual([]);
});

test('an e-mail skip is pre-filled, and the name stays text', async ({ page, seed }) => {
  await seed([
    inPounds,
    aBox(
      'Lantern',
      '2027-06',
      { method: 'email', target: 'help@boxes.example' },
      { name: 'Ink &bcc=x@y.example' },
    ),
  ]);
  const opened = await catchLinks(page);
  await page.goto(FLOW);
  await button(page, 'Write the e-mail').click();
  await expect.poll(() => opened).toHaveLength(1);
  const mail = new URL(opened[0]);
  expect(mail.pathname).toBe('help@boxes.example');
  expect([...mail.searchParams.keys()]).toEqual(['subject', 'body']);
  expect(mail.searchParams.get('subject')).toBe('Skip request: Ink &bcc=x@y.example, June 2027');
});

test('the last skip says what it costs later', async ({ page, seed }) => {
  await seed([
    inPounds,
    aBox('Lantern', '2026-09', { maxSkipsPerYear: 2 }, { trackFrom: '2027-06-01' }),
    ...decided('Lantern', { '2026-09': 'skip' }),
  ]);
  await page.goto(FLOW);
  await expect(shown(page, 'skips-after')).toContainText('0 of 2');
  await expect(page.getByText('This is your last skip until September.')).toBeVisible();
  await expect(page.getByText('You would have to take July and August (£54.00).')).toBeVisible();
});
