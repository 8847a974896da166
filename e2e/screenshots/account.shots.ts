import { createEmail, createLogin } from '@/testing/server/logins';

import { enterEmailedCode, fillField, signIn, submitPassword } from '../support/account';
import { expect, setPreviewControls, test } from '../support/fixtures';
import { getButton, tapButton } from '../support/projects';
import { saveScreenshots } from '../support/screenshots';

test('sign-in', async ({ page, openApp }) => {
  const email = await createLogin();
  await openApp();
  await tapButton(page, 'Sign in');
  await saveScreenshots(page, 'sign-in');
  await submitPassword(page, email, 'wrong password');
  await expect(page.getByText("don't match")).toBeVisible();
  await saveScreenshots(page, 'sign-in-refused');
  await tapButton(page, 'Forgot password?');
  await saveScreenshots(page, 'reset-password');
  await tapButton(page, 'Send code');
  await fillField(page, 'Six-digit code', '408');
  await saveScreenshots(page, 'code-entry');
  await enterEmailedCode(page, email);
  await saveScreenshots(page, 'new-password');
});

test('new account', async ({ page, openApp }) => {
  await openApp();
  await tapButton(page, 'Sign in');
  await tapButton(page, 'Create account');
  await tapButton(page, 'Create account');
  await saveScreenshots(page, 'create-account-invalid');
  await fillField(page, 'E-mail address', `anastasia.konstantinopoulou.${createEmail()}`);
  await fillField(page, 'New password', 'long enough');
  await tapButton(page, 'Create account');
  await page.getByLabel('Six-digit code').waitFor();
  await tapButton(page, 'Not now');
  await tapButton(page, 'Settings');
  await saveScreenshots(page, 'settings-unconfirmed');
});

test('trial and account deletion', async ({ page, openApp }) => {
  await openApp();
  await signIn(page, await createLogin());
  await expect(page.getByText('Signed in as')).toBeHidden();
  await tapButton(page, 'Settings');
  await tapButton(page, 'Plan');
  await page.getByRole('radio', { name: 'Pro' }).tap();
  await setPreviewControls(page, { nextOutcome: 'refused' });
  await tapButton(page, 'Start free trial');
  await saveScreenshots(page, 'upgrade-refused');
  await tapButton(page, 'Start free trial');
  await tapButton(page, 'Plan');
  await expect(page.getByText('You now have')).toBeHidden();
  await saveScreenshots(page, 'upgrade-trial');
  await tapButton(page, 'Close');
  await saveScreenshots(page, 'settings-signed-in', {
    enterState: () => getButton(page, 'Delete account').scrollIntoViewIfNeeded(),
  });
  await tapButton(page, 'Delete account');
  await saveScreenshots(page, 'delete-account');
});
