import { createEmployeeAccount } from '../dev/seed/confirmations';
import {
  createAccountDetails,
  getButton,
  getField,
  getText,
  openPpeFile,
  openTab,
  signIn,
  signInToUnit,
} from './support/app';
import { openAuditScreen, readSharedPdfText } from './support/audit';
import { expect, test } from './support/fixtures';
import { getHistoryEntry, queueSignedDelivery } from './support/ppeFile';

test('acceptance check 11: the PDF lists every line with its state and confirmation', async ({
  page,
  plant,
}) => {
  const ana = await plant.addEmployee('Ana Souza');
  await ana.deliverItems(-20, ['hardHat', 'boots']);
  await ana.deliverItems(-10, ['hardHat'], { replacementReason: 'damaged' });
  await ana.deliverItems(-2, ['goggles'], { isPending: true });
  await ana.returnItem(-1, 'boots', 'worn');
  await signInToUnit(page, plant.technician);
  await openPpeFile(page, 'Ana Souza');

  const text = await readSharedPdfText(getButton(page, 'Export PDF'));

  expect(text).toContain('Ana Souza');
  const cells = text.slice(text.indexOf('Return or replacement'));
  expect(
    cells.match(
      /(?<!Replaces )Hard hat|Safety \w+|In use|(?:Replaced|Returned)(?! \d+ on)|Confirmed|Pending confirmation/g,
    ),
  ).toEqual([
    ...['Hard hat', 'Replaced', 'Confirmed'],
    ...['Safety boots', 'Returned', 'Confirmed'],
    ...['Hard hat', 'In use', 'Confirmed'],
    ...['Safety goggles', 'In use', 'Pending confirmation'],
  ]);
});

test('prints status reasons only in the export that asks for them', async ({ page, plant }) => {
  const ana = await plant.addEmployee('Ana Souza');
  await ana.changeStatus(-3, 'on_leave', 'Knee surgery');
  await signInToUnit(page, plant.technician);
  await openPpeFile(page, 'Ana Souza');

  await getButton(page, 'Export PDF').tap();
  await page.getByRole('switch', { name: 'Include status reasons' }).tap();
  expect(await readSharedPdfText(getButton(page, 'Share PDF'))).toContain('Knee surgery');

  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Export PDF').tap();
  expect(await readSharedPdfText(getButton(page, 'Share PDF'))).not.toContain('Knee surgery');
});

test('says that the PDF needs a connection', async ({ page, plant }) => {
  await queueSignedDelivery(page, plant);
  await expect(getText(page, /^Offline/)).toBeVisible();

  await getButton(page, 'Export PDF').tap();

  await expect(page.getByTestId('toast')).toContainText('The PDF needs a connection');
});

test('lets an employee export their own file and receipt', async ({
  page,
  plant,
  apiUrl,
  readEmailCode,
}) => {
  const ana = await plant.addEmployee('Ana Souza');
  await ana.deliverItems(-2, ['hardHat']);
  const login = createAccountDetails('Ana Souza');
  await createEmployeeAccount({ apiUrl, readEmailCode }, plant.companyApi, ana, login);
  await signIn(page, login);
  await openTab(page, 'History');

  expect(await readSharedPdfText(getButton(page, 'Export PDF'))).toMatch(/Hard hat.*PPE file/);
  await getHistoryEntry(page, 'Hard hat').tap();
  expect(await readSharedPdfText(getButton(page, 'Receipt'))).toMatch(
    /Hard hat.*PPE delivery receipt/,
  );
});

test('keeps the signed acknowledgement on a past delivery after an edit', async ({
  page,
  plant,
}) => {
  const newText = 'I received the equipment and will look after it.';
  const ana = await plant.addEmployee('Ana Souza');
  const { acknowledgement } = await ana.deliverItems(-2, ['hardHat']);
  await openAuditScreen(page, plant.admin, 'acknowledgement');

  await getButton(page, 'Edit acknowledgement').tap();
  await getField(page, 'Text').fill(newText);
  await getButton(page, 'Publish new version').tap();
  await expect(getButton(page, /^Version 1/)).toBeVisible();
  await expect(page.getByTestId('acknowledgement-preview')).toHaveText([new RegExp(newText)]);

  await getButton(page, 'Back').tap();
  await openPpeFile(page, 'Ana Souza');
  await getHistoryEntry(page, 'Hard hat').tap();
  await expect(page.getByTestId('delivery-detail')).toContainText(acknowledgement.text);
  const receiptText = await readSharedPdfText(getButton(page, 'Receipt'));
  expect(receiptText).toContain(acknowledgement.text.replace(/\s+/g, ' '));
  expect(receiptText).not.toContain(newText);
});
