import { extractText } from 'unpdf';

import { expect, test } from '../support/fixtures';
import type { Plant } from '../support/plant';
import { DISPLAY_VARIANTS } from './support/displayVariants';

/** Exports a PPE file and returns the URL that its footer prints. */
async function issueVerificationUrl(plant: Plant): Promise<string> {
  const { employee } = await plant.addEmployee('João Pereira');
  const content = await plant.companyApi.download(`/employees/${employee.id}/ppe-file.pdf`);
  const { text } = await extractText(Uint8Array.from(content), { mergePages: true });
  return String(/http\S+\/verify\/\w{26}/.exec(text));
}

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('an issued document', async ({ page, plant, saveScreenshot }) => {
      await page.goto(await issueVerificationUrl(plant));
      await expect(page.getByText(plant.company.name)).toBeVisible();
      await saveScreenshot(`verificationPage-issued-${variant}`);
    });
  });
}

test('an unknown code', async ({ page, plant, saveScreenshot }) => {
  await page.goto((await issueVerificationUrl(plant)).slice(0, -1));
  await expect(page.getByRole('heading')).toHaveText('Document not found');
  await saveScreenshot('verificationPage-not-found');
});
