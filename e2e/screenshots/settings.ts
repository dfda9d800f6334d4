import { adminLogin } from '../../dev/seed/testLogins';
import { getRadio } from '../support/accountScreens';
import { getButton, openTab, signInToUnit } from '../support/app';
import { expect, test } from '../support/fixtures';

test('more and settings', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, adminLogin);
  await openTab(page, 'More');
  await expect(getButton(page, /^Edit company/)).toBeVisible();
  await saveScreenshot('settings-more');
  await getButton(page, /^Settings/).tap();
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await saveScreenshot('settings-admin');
  await getButton(page, /^Alert lead days/).tap();
  await getRadio(page, '15 days').tap();
  await saveScreenshot('settings-lead-days');
});
