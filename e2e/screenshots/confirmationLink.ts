import { randomUUID } from 'node:crypto';

import { getButton, getField } from '../support/app';
import { createLinkedDelivery } from '../support/confirmationPage';
import { drawSignature } from '../support/deliveries';
import { expect, test } from '../support/fixtures';
import { DISPLAY_VARIANTS } from './support/displayVariants';

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('signing', async ({ page, plant, locale, saveScreenshot }) => {
      if (locale === 'pt-BR') {
        await plant.companyApi.patch('', { locale });
      }
      await page.goto((await createLinkedDelivery(plant)).url);
      await saveScreenshot(`confirmationLink-open-${variant}`);
      await drawSignature(page);
      const confirmButton = getButton(page, /^Confirm/);
      await confirmButton.scrollIntoViewIfNeeded();
      await saveScreenshot(`confirmationLink-signed-${variant}`);
      await confirmButton.tap();
      await expect(confirmButton).toHaveCount(0);
      await saveScreenshot(`confirmationLink-confirmed-${variant}`);
    });
  });
}

test('errors and a reported problem', async ({ page, plant, context, saveScreenshot }) => {
  await page.goto((await createLinkedDelivery(plant)).url);
  await getButton(page, 'Confirm receipt').tap();
  await saveScreenshot('confirmationLink-blank');

  await getButton(page, 'Report problem').tap();
  await getField(page, 'What is wrong?').fill('The boots are one size too small.');
  await context.setOffline(true);
  await getButton(page, 'Send report').tap();
  await expect(page.getByRole('alert')).toContainText("Couldn't send");
  await saveScreenshot('confirmationLink-offline');

  await context.setOffline(false);
  await getButton(page, 'Send report').tap();
  await expect(page.getByRole('heading')).toHaveText('Problem reported');
  await saveScreenshot('confirmationLink-disputed');
  await page.reload();
  await saveScreenshot('confirmationLink-used');
});

test('links that cannot be answered', async ({ page, plant, saveScreenshot }) => {
  const { file, delivery, url } = await createLinkedDelivery(plant);
  await plant.companyApi.post(`/deliveries/${delivery.id}/revisions`, {
    revision: 1,
    deliveredAt: delivery.deliveredAt,
    lines: [{ id: randomUUID(), ppeItemId: plant.catalog.boots.id, quantity: 1 }],
  });
  await page.goto(url);
  await saveScreenshot('confirmationLink-changed');

  await file.voidDelivery(delivery, 'Wrong employee');
  await page.reload();
  await saveScreenshot('confirmationLink-voided');

  await page.goto(url.slice(0, -1));
  await saveScreenshot('confirmationLink-not-found');
});
