import { getButton, getText, openPpeFile, signInToUnit } from '../support/app';
import { drawSignature, pickItems, unlockHandBackStep } from '../support/deliveries';
import { expect, test } from '../support/fixtures';
import { getHistoryEntry, waitForButton } from '../support/ppeFile';
import { disconnectApi, getQueueEntries, goBack, reconnectApi } from '../support/syncQueue';
import { DISPLAY_VARIANTS } from './support/displayVariants';

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('failed and queued entries', async ({ page, plant, saveScreenshot }) => {
      async function deliverItems(employeeName: string, itemNames: string[]) {
        await openPpeFile(page, employeeName);
        await getButton(page, /^(Deliver|Entregar)$/).tap();
        await pickItems(page, itemNames);
        await getButton(page, /^Continu/).tap();
        await drawSignature(page);
        await getButton(page, /^Confirm/).tap();
        await unlockHandBackStep(page);
        await expect(getHistoryEntry(page).first()).toBeVisible();
      }

      const otavio = await plant.addEmployee('Otávio Melo');
      await plant.addEmployee('Diego Alves');
      await (await plant.addEmployee('Bruno Lima')).deliverItems(-40, ['goggles']);
      await signInToUnit(page, plant.technician);
      await expect(getText(page, /^(Active employees|Funcionários ativos)/)).toBeVisible();
      await disconnectApi(page);
      await deliverItems('Otávio Melo', ['Hard hat', 'Safety goggles']);
      await otavio.changeStatus(0, 'terminated', 'Resigned');
      await reconnectApi(page);
      await expect(getButton(page, /^(Review|Revisar)$/)).toBeVisible();
      await disconnectApi(page);
      await goBack(page);
      await openPpeFile(page, 'Bruno Lima');
      await getButton(page, /^(Return|Devolver)$/).tap();
      await getButton(page, /^(Save|Salvar)/).tap();
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await goBack(page);
      await deliverItems('Diego Alves', ['Hard hat']);
      await page.reload();

      await getButton(page, /^(Review|Revisar)$/).tap({ trial: true });
      await saveScreenshot(`sync-banners-${variant}`);
      await getButton(page, /^(Review|Revisar)$/).tap();
      await expect(getQueueEntries(page).first()).toBeVisible();
      await getButton(page, /^(Back|Voltar)$/).tap({ trial: true });
      await saveScreenshot(`sync-queue-${variant}`);
      await getButton(page, /^(Discard|Descartar)$/).tap();
      await getButton(page, /^(Keep it|Manter)$/).tap({ trial: true });
      await saveScreenshot(`sync-discard-${variant}`);
    });
  });
}

test('empty queue and failing server', async ({ page, plant, saveScreenshot }) => {
  await signInToUnit(page, plant.technician);
  await expect(getText(page, 'Active employees')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).tap();
  await getButton(page, /^Waiting to send/).tap();
  await waitForButton(page, 'Back');
  await saveScreenshot('sync-queue-empty');

  const json = { code: 'internal', message: 'Something went wrong' };
  await page.route(/\/api\/.*\/snapshot/, route => route.fulfill({ status: 503, json }));
  await page.reload();
  await expect(getText(page, /^Server unavailable · /)).toBeVisible();
  await saveScreenshot('sync-server-unavailable');
});
