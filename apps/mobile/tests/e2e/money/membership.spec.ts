import { expect, test } from '../support';
import { box, mixedHistory } from './history';

test('an ordinary server sells nothing, and Restore finds what its operator granted', async ({
  page,
  server,
  user,
}) => {
  await page.goto('/app/membership');
  await expect(page.getByText('Whoever runs your Book Box server can grant it')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Join/ })).toHaveCount(0);

  await server.signIn(user.email, { memberUntil: '2027-06-30' });
  await page.getByRole('button', { name: 'Restore membership' }).click();
  await expect(page.getByText('Member until 30 Jun 2027')).toBeVisible();
});

test('joining opens Review, and a failed request says so', async ({ page, server, seed }) => {
  server.services.settings.localPurchases = true;
  await seed(mixedHistory);
  await page.goto('/app/review');
  await page.getByRole('button', { name: 'See membership' }).click();
  const join = page.getByRole('button', { name: 'Join for a month' });
  await expect(join).toBeVisible();

  server.services.settings.localPurchases = false;
  await join.click();
  await expect(page.getByRole('alert')).toContainText('only its operator can change');

  server.services.settings.localPurchases = true;
  await join.click();
  await expect(page.getByText('Member until 20 Feb 2027')).toBeVisible();
  await page.getByRole('button', { name: /^Review/ }).click();
  await expect(page.getByRole('group', { name: 'What matters to you?' })).toBeVisible();
});

test.describe('as a member', () => {
  test.use({ standing: { memberUntil: '2027-01-20' } });

  test('Review scores each box on 1 to 3 measures, and Compare shows them', async ({
    page,
    seed,
    stored,
  }) => {
    await seed(mixedHistory);
    await page.goto('/app/review');
    const measure = (name: string) => page.getByRole('checkbox', { name });
    for (const name of ['Cost', 'Design', 'Reading']) await measure(name).click();
    await expect(measure('Reading')).toBeChecked();
    await measure('Resale').click();
    await expect(page.getByText('Pick 1 to 3 measures')).toBeVisible();
    await expect(measure('Resale')).not.toBeChecked();

    for (const [name, score] of Object.entries({ Cost: 2, Design: 5 })) {
      const stars = page.getByRole('radiogroup', { name: `Fable, ${name}` });
      await stars.getByRole('radio', { name: `${score} of 5` }).click();
    }
    await expect(page.getByText('3.5 of 5')).toBeVisible();
    await expect
      .poll(() => stored('reviews').find(({ id }) => id === 'fable'))
      .toMatchObject({ measures: ['cost', 'design', 'reading'], scores: { cost: 2, design: 5 } });

    await page.goto('/app/compare');
    await expect(page.getByRole('cell', { name: 'Fable, Your rating, 3.5 of 5' })).toBeVisible();
    await expect(page.getByRole('cell', { name: 'Owl, Your rating, None yet' })).toBeVisible();
  });

  test('Compare takes two to four boxes', async ({ page, seed }) => {
    await seed(
      [...'ABCDE'].flatMap((name) => box(`Box ${name}`, { price: 1000, currency: 'USD' })),
    );
    await page.goto('/app/compare');
    const toggle = (name: string) => page.getByRole('checkbox', { name: `Box ${name}` }).click();
    for (const name of 'CDE') await toggle(name);
    await expect(page.getByText('Up to 4 boxes fit')).toBeVisible();
    await expect(page.getByRole('columnheader')).toHaveText(['Box A', 'Box B', 'Box C', 'Box D']);
    for (const name of 'ABC') await toggle(name);
    await expect(page.getByRole('table')).toBeHidden();
  });

  test('the membership runs out on a device that is offline', async ({
    page,
    context,
    seed,
    setTime,
  }) => {
    await seed(mixedHistory);
    await page.goto('/app/compare');
    await expect(page.getByRole('table')).toBeVisible();
    await context.setOffline(true);
    await setTime('2027-01-21T00:01:00Z');
    await expect(page.getByRole('heading', { name: 'Compare is for members' })).toBeVisible();
  });
});
