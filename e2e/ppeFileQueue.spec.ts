import { expect, test } from './support/fixtures';
import { getHistoryEntry, queueSignedDelivery } from './support/ppeFile';

test('shows a queued delivery with its local signature', async ({ page, plant }) => {
  await queueSignedDelivery(page, plant);

  await getHistoryEntry(page, 'Queued').tap();

  await expect(page.getByTestId('delivery-detail')).toContainText('Saved on this phone');
  await expect(page.getByAltText('Signature of João Pereira')).toHaveJSProperty(
    'naturalWidth',
    600,
  );
});

test('keeps a sent delivery in the history until the timeline has it', async ({ page, plant }) => {
  await queueSignedDelivery(page, plant);
  await expect(getHistoryEntry(page)).toHaveText([/Delivered Hard hat.*Queued/]);
  await page.route(/\/timeline/, () => {});
  const snapshotResponse = page.waitForResponse(/\/snapshot/);

  await page.context().setOffline(false);
  await (await snapshotResponse).finished();

  await expect(getHistoryEntry(page)).toHaveText([/Delivered Hard hat.*Signed/]);
});

test('lists a sent delivery once', async ({ page, plant }) => {
  const file = await queueSignedDelivery(page, plant);
  await file.deliverItems(-5, ['goggles']);

  await page.context().setOffline(false);

  await expect(getHistoryEntry(page, 'Delivered Safety goggles')).toBeVisible();
  await expect(getHistoryEntry(page, 'Delivered Hard hat')).toHaveText([/Signed/]);
});

test('shows the reason for a refused queue entry', async ({ page, plant }) => {
  const file = await queueSignedDelivery(page, plant);
  await file.changeStatus(-1, 'terminated', 'Resigned');

  await page.context().setOffline(false);

  await expect(getHistoryEntry(page, 'Delivered Hard hat')).toContainText(
    /Failed.*Employee is terminated/,
  );
});
