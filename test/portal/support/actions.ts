import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { type ApiClient, PASSWORD } from '../../../server/test/support/api-client.ts';

export async function submitSignInForm(page: Page, { user }: ApiClient) {
  await page.getByLabel('Email').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');
}

/** Signs in through the form, and then opens `pagePath` if it is given. */
export async function signIn(page: Page, apiClient: ApiClient, pagePath?: string) {
  await page.goto('/sign-in');
  await submitSignInForm(page, apiClient);
  await expect(page).not.toHaveURL(/sign-in/);
  if (pagePath !== undefined) await page.goto(pagePath);
}

/** Follows a link of the sidebar. */
export async function openSection(page: Page, name: string) {
  await page.getByRole('link', { name, exact: true }).click();
}

/** Picks an option of a SelectInput or a RecordInput. */
export async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await page
    .getByRole('button', { name: new RegExp(`^${fieldLabel}: `) })
    .last()
    .click();
  await page.getByRole('dialog').last().getByRole('radio', { name: optionLabel }).click();
}

export async function downloadFile(page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadPromise;
  return readFile(await download.path());
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(file);
}
