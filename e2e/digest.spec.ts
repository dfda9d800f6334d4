import { registerAccount } from '../dev/seed/accounts';
import { listInboxMessages } from '../dev/stack/listInboxMessages';
import { openMoreRow } from './support/accountScreens';
import { createAccountDetails, signInToUnit } from './support/app';
import { expect, test } from './support/fixtures';

test('the daily job e-mails a digest to staff, except to a member who turned it off', async ({
  page,
  plant,
  stack,
  apiUrl,
  readEmailCode,
  runServerCommand,
}) => {
  const listDigests = async (email: string) =>
    (await listInboxMessages(stack.inboxUrl, email))
      .filter(({ subject }) => subject.startsWith('Your PPE summary'))
      .map(({ text }) => text);
  await signInToUnit(page, plant.technician);
  await openMoreRow(page, 'Settings');
  const digestSwitch = page.getByRole('switch', { name: 'Daily e-mail summary' });
  await digestSwitch.tap();
  await expect(digestSwitch).toBeChecked({ checked: false });
  await expect(digestSwitch).toBeEnabled();
  // Another test's run can process this company, so the alert is created only now.
  await (await plant.addEmployee('Bruno Lima')).deliverItems(-355, ['hardHat']);

  await runServerCommand('run-daily-job');

  // The mail queue is ordered, so every digest has been sent when a later code has arrived.
  await registerAccount({ apiUrl, readEmailCode }, createAccountDetails('Rita Souza'));
  await expect
    .poll(() => listDigests(plant.admin.email))
    .toEqual([expect.stringMatching(/Acme Metal.*Replacements due soon: 1.*Bruno Lima/s)]);
  expect(await listDigests(plant.technician.email)).toEqual([]);
});
