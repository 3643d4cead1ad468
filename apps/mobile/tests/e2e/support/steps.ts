import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../../../server/tests/support';

export async function askForCode(page: Page, email: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
}

export async function signInByForm(page: Page, server: TestServer, email: string) {
  await askForCode(page, email);
  await page.getByLabel('Six-digit code').fill(server.codeFor(email));
  await expect(page.getByLabel('Six-digit code')).toBeHidden();
}
