import { createEmployeeAccount, confirmDelivery, disputeDelivery } from '../dev/seed/confirmations';
import type { Delivery, InvitationList } from '../src/domain/types';
import { createAccountDetails, getButton, getField, getText, signInToUnit } from './support/app';
import {
  confirmSignature,
  drawSignature,
  getSheet,
  signInToPpeFile,
  startDelivery,
} from './support/deliveries';
import { expect, test } from './support/fixtures';
import type { Plant } from './support/plant';
import { getHistoryEntry } from './support/ppeFile';

const QR_CODE = { name: 'QR code of the confirmation link' };

function fetchDelivery(plant: Plant, { id }: Delivery) {
  return plant.companyApi.get<Delivery>(`/deliveries/${id}`);
}

async function fetchInvitedEmails(plant: Plant) {
  const { items } = await plant.companyApi.get<InvitationList>('/invitations');
  return items.map(invitation => invitation.email);
}

test('signs a pending delivery offline, from the snapshot alone', async ({ page, plant }) => {
  const file = await plant.addEmployee('Ana Souza');
  const delivery = await file.deliverItems(-3, ['hardHat'], { isPending: true });
  await signInToUnit(page, plant.technician);
  await getButton(page, 'Pending confirmation: 1').tap();
  await page.context().setOffline(true);

  await getButton(page, /Ana Souza.*3 days/).tap();
  await expect(getButton(page, 'Edit and resend')).toBeDisabled();
  await getButton(page, 'Sign on this phone').tap();
  await drawSignature(page);
  await confirmSignature(page);
  await expect(getText(page, /^Saved on this phone/)).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => fetchDelivery(plant, delivery))
    .toMatchObject({ confirmState: 'confirmed', confirmChannel: 'signature' });
  await expect(getText(page, 'Signed on the technician’s phone')).toBeVisible();
});

test('edits and resends a disputed replacement', async ({ page, plant, apiUrl, readEmailCode }) => {
  const file = await plant.addEmployee('Ana Souza');
  const account = createAccountDetails('Ana Souza');
  const employeeApi = await createEmployeeAccount(
    { apiUrl, readEmailCode },
    plant.companyApi,
    file,
    account,
  );
  const replacedDelivery = await file.deliverItems(-100, ['boots']);
  const delivery = await file.deliverItems(-2, ['boots'], { isPending: true });
  await disputeDelivery(employeeApi, delivery, 'Boots are too small');
  await signInToUnit(page, plant.technician);
  await getButton(page, 'Pending confirmation: 0').tap();
  await page.getByRole('radio', { name: 'Disputed 1' }).tap();
  await page.getByTestId('disputed-delivery-row').getByText('“Boots are too small”').tap();

  await getButton(page, 'Edit and resend').tap();
  await getButton(page, /^Safety boots/).tap();
  await getSheet(page, 'Safety boots').getByRole('radio', { name: '44' }).tap();
  await getButton(page, 'Done').tap();
  await getButton(page, 'Save and resend').tap();

  await expect(page.getByTestId('previous-revision')).toContainText('“Boots are too small”');
  expect(await fetchDelivery(plant, delivery)).toMatchObject({
    confirmState: 'pending',
    revision: 2,
    deliveredAt: delivery.deliveredAt,
    lines: [{ size: '44', replacedReturn: { lineId: replacedDelivery.lines[0]?.id } }],
  });
});

test('offers the link after an online request to an employee without an account', async ({
  page,
  plant,
}) => {
  await plant.addEmployee('Ana Souza');
  await signInToPpeFile(page, plant, 'Ana Souza');
  await startDelivery(page, ['Hard hat']);
  await page.getByRole('radio', { name: 'Send online request' }).tap();
  await getButton(page, 'Save and request confirmation').tap();
  await expect(page.getByRole('img', QR_CODE)).toBeVisible();

  const sharedText = new Promise<string>(resolve =>
    page.once('dialog', dialog => dialog.accept().then(() => resolve(dialog.defaultValue()))),
  );
  await getButton(page, 'Share link').tap();

  expect(await sharedText).toMatch(/^Ana, please confirm .* Acme Metal: http\S+\/confirm\/\S+$/);
});

test('closes the link sheet once the delivery is confirmed', async ({
  page,
  plant,
  apiUrl,
  readEmailCode,
}) => {
  const file = await plant.addEmployee('Ana Souza');
  const account = createAccountDetails('Ana Souza');
  const employeeApi = await createEmployeeAccount(
    { apiUrl, readEmailCode },
    plant.companyApi,
    file,
    account,
  );
  const delivery = await file.deliverItems(-1, ['hardHat'], { isPending: true });
  await signInToPpeFile(page, plant, 'Ana Souza');
  await getButton(page, /^Awaiting confirmation/).tap();
  await getButton(page, 'Link or QR code').tap();
  await expect(page.getByRole('img', QR_CODE)).toBeVisible();

  await confirmDelivery(employeeApi, delivery);

  await expect(getText(page, 'Ana Souza confirmed receipt')).toBeVisible();
  await expect(getSheet(page, 'Confirmation link')).toBeHidden();
  await getButton(page, 'Back').last().tap();
  await expect(getHistoryEntry(page)).toContainText('Confirmed in own account');
});

test('invites an employee, resends and revokes', async ({ page, plant, readEmailCode }) => {
  const { email } = createAccountDetails('Ana Souza');
  await plant.addEmployee('Ana Souza');
  await signInToPpeFile(page, plant, 'Ana Souza');

  await getButton(page, 'Invite').tap();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send invitation').tap();
  await expect(page.getByTestId('employee-access')).toContainText(email);
  const firstCode = await readEmailCode(email);

  await getButton(page, 'Resend').tap();
  expect(await readEmailCode(email)).not.toBe(firstCode);

  await getButton(page, 'Revoke').tap();
  await getButton(page, 'Revoke invitation').tap();
  await expect(getButton(page, 'Invite')).toBeVisible();
  expect(await fetchInvitedEmails(plant)).toEqual([]);
});

test('points to the link when a new employee’s address is in use', async ({ page, plant }) => {
  const sharedEmail = createAccountDetails('Bruno Lima').email;
  const ownEmail = createAccountDetails('Ana Souza').email;
  const { employee } = await plant.addEmployee('Bruno Lima');
  await plant.companyApi.post('/invitations', {
    email: sharedEmail,
    role: 'employee',
    employeeId: employee.id,
  });
  await signInToUnit(page, plant.technician);
  await getButton(page, 'Add employee').tap();
  await page.getByRole('textbox', { name: /name$/i }).fill('Ana Souza');
  await page.getByRole('textbox', { name: /^Registration/ }).fill('2001');
  await getField(page, 'Job title').fill('Welder');
  const emailField = page.getByRole('textbox', { name: /^Invite by e-mail/ });

  await emailField.fill(sharedEmail);
  await getButton(page, /^Save/).tap();
  await expect(getText(page, /by link or QR code/)).toBeVisible();

  await emailField.fill(ownEmail);
  await getButton(page, /^Save/).tap();
  await expect.poll(() => fetchInvitedEmails(plant)).toContain(ownEmail);
});
