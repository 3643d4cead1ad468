import { planTermsSchema } from '@bookbox/schemas';
import { expect, returnToApp, test } from './support';
import { book } from './support/books';
import { SALE } from './support/community';

test('a collector corrects a policy and follows the proposal', async ({ page, server, stored }) => {
  await page.goto('/app/more');
  await page.getByRole('button', { name: 'Catalog' }).click();
  await expect(page.getByRole('button', { name: 'Moderation', includeHidden: true })).toHaveCount(
    0,
  );
  await page.getByLabel('Search boxes').fill('illumi');
  await page.getByRole('button', { name: 'Illumicrate' }).click();
  await expect(page.getByText('6 skips each calendar year.')).toBeVisible();
  await expect(page.getByText('Check against your account')).toBeVisible();
  await expect(page.getByRole('link', { name: /^Source/ })).toHaveCount(4);

  await page.getByRole('button', { name: 'Suggest a correction' }).click();
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(page.getByText('Nothing has been changed yet.')).toBeVisible();
  await page.getByLabel('Skips allowed in a year').fill('4');
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect.poll(() => stored('proposals')).toHaveLength(1);
  await expect(page.getByText('6 skips each calendar year.')).toBeVisible();

  await page.goto('/app/proposals');
  await expect(page.getByTestId('proposal')).toContainText('In review');
  const maintainer = await server.signIn('maintainer@example.com', { role: 'maintainer' });
  const [{ id }] = (await maintainer.get('/moderation/queue')).body.items;
  await maintainer.post(`/moderation/${id}/approve`);
  await returnToApp(page);
  await expect(page.getByTestId('proposal')).toContainText('Approved');
  await page.goto('/app/catalog/illumicrate');
  await expect(page.getByText('4 skips each calendar year.')).toBeVisible();
});

test('a plan with fixed months names them', async ({ page }) => {
  await page.goto('/app/catalog/evernight');
  await expect(page.getByText('Quarterly · Jan, Apr, Jul, Oct · Billed on the 3rd')).toBeVisible();
});

test('a missing box is proposed, then withdrawn', async ({ page, stored }) => {
  await page.goto('/app/catalog');
  await page.getByLabel('Search boxes').fill('Quillcrate');
  await page.getByRole('button', { name: 'Propose a box' }).last().click();
  await expect(page.getByLabel('Name')).toHaveValue('Quillcrate');
  await page.getByLabel('Name').fill('owl crate');
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(page.getByText('OwlCrate is already in the catalog')).toBeVisible();
  await page.getByLabel('Name').fill('Quillcrate');
  await page.getByLabel('Billing day').fill('5');
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect
    .poll(() => stored('proposals'))
    .toMatchObject([{ change: { box: { name: 'Quillcrate' }, terms: { billingDay: 5 } } }]);

  await page.getByRole('button', { name: 'My proposals' }).click();
  await page.getByRole('button', { name: 'Withdraw Quillcrate' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect.poll(() => stored('proposals')).toEqual([]);
});

test('an offered edition says nothing of the copy or of a private box', async ({
  page,
  seed,
  stored,
}) => {
  const edition = { isbn: '9780316000017', title: 'The Salt Crown', author: 'Mara Quill' };
  await seed(book('mine', { ...edition, boxId: 'private', boxName: 'Mine' }, { signed: true }));
  await page.goto('/app/copies/mine');
  await page.getByRole('button', { name: 'Offer to the catalog' }).click();
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect
    .poll(() => stored('proposals')[0]?.change)
    .toEqual({ type: 'edition', edition: { ...edition, edition: '', boxId: null } });
});

test.describe('a maintainer', () => {
  test.use({ standing: { role: 'maintainer' } });

  test('sees before and after, approves and rejects', async ({ page, server, stored }) => {
    const plan = () => stored('plans').find(({ id }) => id === 'illumicrate-monthly');
    const before = planTermsSchema.parse(plan());
    const target = 'https://example.com/skip';
    const after = { ...before, policy: { ...before.policy, target, maxSkipsPerYear: 4 } };
    const collector = await server.signIn('collector@example.com');
    await collector.post('/proposals', {
      change: { type: 'policy', planId: plan()?.id, before, after },
    });
    await collector.post('/proposals', { id: 'sale', change: { type: 'sale', sale: SALE } });

    await page.goto('/app/more');
    await page.getByRole('button', { name: 'Moderation' }).click();
    const items = page.getByTestId('queue-item');
    await expect(items.first()).toContainText(/Was: 6 skips.*Now: 4 skips/);
    await expect(items.first().getByRole('alert')).toContainText(target);
    await items.first().getByRole('button', { name: 'Approve' }).click();
    await expect(items).toHaveCount(1);
    expect(plan()?.policy).toEqual(after.policy);

    await page.getByRole('button', { name: 'Reject' }).click();
    await page.getByLabel('Reason').fill('Already over');
    await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
    await expect(page.getByText('Nothing is waiting')).toBeVisible();
    expect((await collector.get('/proposals/sale')).body.reason).toBe('Already over');
    expect(stored('saleEvents')).toEqual([]);
  });
});
