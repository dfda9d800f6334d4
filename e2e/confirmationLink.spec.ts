import { getButton, getField, getText } from './support/app';
import { createLinkedDelivery } from './support/confirmationPage';
import { drawSignature, fetchRecords } from './support/deliveries';
import { expect, test } from './support/fixtures';

test('confirms by signature, and a second visit shows the link as used', async ({
  page,
  plant,
}) => {
  const { file, url } = await createLinkedDelivery(plant);
  await page.goto(url);
  await expect(page.getByRole('listitem')).toContainText([
    'Nitrile gloves',
    'Safety boots',
    'Ear plugs',
  ]);

  await drawSignature(page);
  await getButton(page, 'Confirm receipt').tap();

  await expect(page.getByRole('heading')).toHaveText('Receipt confirmed');
  expect((await fetchRecords(plant, file)).deliveries).toMatchObject([
    { confirmChannel: 'link', linkIssuedBy: { name: 'Tiago Ramos' } },
  ]);
  await page.reload();
  await expect(page.getByRole('heading')).toHaveText('This link was already used');
});

test('reports a problem', async ({ page, plant }) => {
  const { file, url } = await createLinkedDelivery(plant);
  await page.goto(url);

  await getButton(page, 'Report problem').tap();
  await getField(page, 'What is wrong?').fill('The boots are too small');
  await getButton(page, 'Send report').tap();

  await expect(page.getByRole('heading')).toHaveText('Problem reported');
  expect((await fetchRecords(plant, file)).deliveries).toMatchObject([
    { confirmState: 'disputed', disputeNote: 'The boots are too small' },
  ]);
});

test('refuses a cleared signature', async ({ page, plant }) => {
  await page.goto((await createLinkedDelivery(plant)).url);
  await drawSignature(page);

  await getButton(page, 'Clear').tap();
  await getButton(page, 'Confirm receipt').tap();

  await expect(page.getByRole('alert')).toHaveText('Sign in the box to confirm');
});

test('keeps the signature when the response is lost', async ({ page, plant }) => {
  await page.goto((await createLinkedDelivery(plant)).url);
  await page.route(
    '**/signature',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await drawSignature(page);
  await getButton(page, 'Confirm receipt').tap();
  await expect(getText(page, /^Couldn't send/)).toBeVisible();

  await getButton(page, 'Confirm receipt').tap();

  await expect(page.getByRole('heading')).toHaveText('Receipt confirmed');
});
