import { aBox, decided, inPounds } from '../support/boxes';
import { expect, test } from '../support';
import { button, shown } from '../support/skips';

test.use({ now: '2027-06-01T12:00:00Z' });

test('11. resubscribing keeps the history and asks about no past box', async ({
  page,
  seed,
  stored,
}) => {
  await seed([
    inPounds,
    aBox('Lantern', '2026-11', {}, { status: 'cancelled', cancelledAt: '2026-12-20' }),
    ...decided('Lantern', { '2026-11': 'keep', '2026-12': 'skip' }),
  ]);
  await page.goto('/app/subscriptions/Lantern');
  await button(page, 'I resubscribed').click();
  await expect(shown(page, 'current-cycle')).toContainText('Skip by 5 June');
  await expect(shown(page, 'history-row')).toHaveText([
    /December 2026.*Skipped/,
    /November 2026.*Kept/,
  ]);
  await expect(shown(page, 'missed')).toHaveCount(0);
  await expect(page.getByText('Which of these did you skip?')).toHaveCount(0);
  await expect.poll(() => stored('subscriptions')[0].status).toBe('active');
});
