import { createEmail, createLogin, EMULATOR_URLS, warmUpFunctions } from '@/testing/server/logins';

import { enterEmailedCode, fillField, signIn, signOut, submitPassword } from './support/account';
import { expect, test } from './support/fixtures';
import { continueOffline, createProject, getButton, tapButton } from './support/projects';
import { readStoredValues } from './support/storage';

test.beforeAll(() =>
  warmUpFunctions(['codeRequest', 'codeVerify', 'billingStatus', 'trialStart', 'accountStatus']),
);

/** From Projects. */
async function deleteAccount(page) {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'delete');
  await tapButton(page, 'Delete my account');
  await expect(page.getByText('Your account and its projects are deleted.')).toBeVisible();
}

test('a trial chosen while signed out starts once the account is created', async ({
  page,
  openApp,
}) => {
  const email = createEmail();
  await openApp();
  await continueOffline(page);
  await tapButton(page, 'Settings');
  await tapButton(page, 'Plan');
  await tapButton(page, 'Start free trial');
  await tapButton(page, 'Create account');
  await fillField(page, 'E-mail address', email);
  await fillField(page, 'New password', 'long enough');
  await tapButton(page, 'Create account');
  await enterEmailedCode(page, email);
  await expect(getButton(page, 'Plan')).toContainText(/Free trial until.*Plus/);
});

test('a forgotten password is replaced with an e-mailed code', async ({ page, openApp }) => {
  const email = await createLogin();
  await openApp();
  await tapButton(page, 'Sign in');
  await submitPassword(page, email, 'forgotten');
  await expect(page.getByText("don't match")).toBeVisible();
  await tapButton(page, 'Forgot password?');
  await tapButton(page, 'Send code');
  await enterEmailedCode(page, email);
  await fillField(page, 'New password', 'second password');
  await tapButton(page, 'Save password');
  await tapButton(page, 'Settings');
  await signOut(page);
  await signIn(page, email, 'second password');
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('a launch without the server keeps the account, its tier and its projects', async ({
  page,
  openApp,
}) => {
  await openApp();
  await signIn(page, await createLogin('plus'));
  await expect(page.getByText('0 of 20')).toBeVisible();
  await createProject(page, 'Villa');
  await page.route(`${EMULATOR_URLS.auth}/**`, (route) => route.abort());
  await page.route(`${EMULATOR_URLS.functions}/**`, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, 'Open Villa')).toBeVisible();
  await expect(page.getByText('1 of 20')).toBeVisible();
});

test('deleting the account removes its projects', async ({ page, openApp }) => {
  await openApp();
  await signIn(page, await createLogin());
  await createProject(page, 'Villa');
  await page.reload();
  await deleteAccount(page);
  await expect(page.getByText('Create your first project')).toBeVisible();
});

test('an account that another device deleted is signed out and erased', async ({
  page,
  browser,
  openApp,
}) => {
  const email = await createLogin();
  await openApp();
  await signIn(page, email);
  await createProject(page, 'Villa');
  const otherDevice = await (await browser.newContext()).newPage();
  await otherDevice.goto('/');
  await getButton(otherDevice, 'Sign in').waitFor({ timeout: 90_000 });
  await signIn(otherDevice, email);
  await deleteAccount(otherDevice);
  await otherDevice.context().close();
  await page.reload();
  await expect(page.getByText('Create your first project')).toBeVisible();
  await expect.poll(async () => (await readStoredValues(page)).join()).not.toContain('Villa');
});

test('an unreachable server shows the error and leaves "Continue offline"', async ({
  page,
  openApp,
}) => {
  await page.route(`${EMULATOR_URLS.auth}/**`, (route) => route.abort());
  await openApp();
  await tapButton(page, 'Sign in');
  await submitPassword(page, createEmail());
  await expect(page.getByText("Couldn't reach the server.")).toBeVisible();
  await continueOffline(page);
  await expect(page.getByText('Create your first project')).toBeVisible();
});
