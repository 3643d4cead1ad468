import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });
export const card = (page: Page, name: string) => shown(page, 'decision').filter({ hasText: name });

/** Notes the links that the app opens, and follows none of them. */
export async function catchLinks(page: Page): Promise<string[]> {
  const opened: string[] = [];
  await page.exposeFunction('noteLink', (url: string) => opened.push(url));
  await page.addInitScript('window.open = (url) => void window.noteLink(url)');
  return opened;
}

export async function select(page: Page, field: string, choice: string) {
  await page.getByRole('button', { name: new RegExp(`^${field}, `) }).click();
  const sheet = page.getByRole('dialog', { name: field });
  await sheet.getByRole('radiogroup').waitFor();
  if (await sheet.getByLabel('Search').isVisible()) await sheet.getByLabel('Search').fill(choice);
  await sheet.getByRole('radio', { name: choice }).first().click();
}

export const answer = (page: Page, question: string, choice: string) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name: choice }).click();
