import { adminLogin } from '../../dev/seed/testLogins';
import { requestRegistrationCode } from '../support/accountScreens';
import { createAccountDetails, getButton, getField, getText, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ page, saveScreenshot }) => {
  await page.goto('/');
  await page.getByTestId('sign-in-email').fill(adminLogin.email);
  await saveScreenshot('auth-sign-in');
  await signIn(page, { email: adminLogin.email, password: 'wrong password' });
  await expect(getText(page, 'Invalid credentials')).toBeVisible();
  await saveScreenshot('auth-invalid-credentials');
});

test('create account', async ({ page, saveScreenshot }) => {
  await requestRegistrationCode(page, createAccountDetails('Marta Lopes').email);
  await getField(page, 'Code').fill('4821');
  await saveScreenshot('auth-code');
  await getButton(page, 'Change e-mail').tap();
  await getField(page, 'Work e-mail').fill('marta@acme.example');
  await saveScreenshot('auth-create-account');
});

test.describe(() => {
  test.use({ colorScheme: 'dark', locale: 'pt-BR', viewport: { width: 320, height: 640 } });

  test('sign-in in dark, in Portuguese, at 320 points', async ({ page, saveScreenshot }) => {
    await page.goto('/');
    await expect(getButton(page, 'Entrar')).toBeVisible();
    await saveScreenshot('auth-dark-pt-narrow');
  });
});
