import { expect, type Page } from '@playwright/test';

import { LOGIN_PASSWORD } from '@/dev/emulators/seedLogins';
import { readLatestCode } from '@/testing/server/logins';

import { tapButton } from './projects';

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).fill(text);
}

/** Submits the open Sign-in screen. */
export async function submitPassword(page: Page, email: string, password = LOGIN_PASSWORD) {
  await fillField(page, 'E-mail address', email);
  await fillField(page, 'Password', password);
  await page.getByLabel('Password', { exact: true }).press('Enter');
}

/** From Welcome to Projects, or from Settings back to Settings. */
export async function signIn(page: Page, email: string, password?: string) {
  await tapButton(page, 'Sign in');
  await submitPassword(page, email, password);
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
}

export async function enterEmailedCode(page: Page, email: string) {
  await page.getByLabel('Six-digit code').waitFor();
  await fillField(page, 'Six-digit code', await readLatestCode(email));
  await expect(page.getByLabel('Six-digit code')).toBeHidden();
}

/** From Settings. */
export async function signOut(page: Page) {
  await tapButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(page.getByText('Not signed in')).toBeVisible();
}
