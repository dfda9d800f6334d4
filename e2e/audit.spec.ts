import { createHash } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';

import { jobs } from '../dev/seed/jobs';
import { addEmployee } from '../dev/seed/workforce';
import type { Unit } from '../src/domain/types';
import { getButton, getText } from './support/app';
import { openAuditScreen, readSharedFile, setLineQuantityBySql } from './support/audit';
import { expect, test } from './support/fixtures';

test('opens the record of a finding, also in another unit', async ({ page, plant }) => {
  const unit = await plant.companyApi.post<Unit>('/units', { name: 'Plant 2' });
  const bruno = await addEmployee(
    { ...plant, unit },
    { name: 'Bruno Lima', registrationNo: 2001, job: jobs.welder },
  );
  await bruno.deliverItems(-2, ['hardHat'], { isPending: true });
  await openAuditScreen(page, plant.admin, 'audit-exports');

  await getButton(page, 'New audit pack').tap();
  await getButton(page, /Unconfirmed deliveries/).tap();
  await getButton(page, /Bruno Lima/).tap();

  await expect(page.getByTestId('delivery-detail')).toContainText('Hard hat');
  await expect(page.getByTestId('delivery-detail')).toContainText('Plant 2');
});

test('builds a pack of one employee whose manifest matches every file', async ({ page, plant }) => {
  const ana = await plant.addEmployee('Ana Souza');
  await ana.deliverItems(-2, ['hardHat']);
  await plant.addEmployee('Bruno Lima');
  await openAuditScreen(page, plant.admin, 'audit-exports');

  await getButton(page, 'New audit pack').tap();
  await page.getByRole('radio', { name: 'One employee' }).tap();
  await getButton(page, /^Employee:/).tap();
  await getButton(page, /Ana Souza/).tap();
  await expect(getText(page, 'All clear')).toBeVisible();
  await getButton(page, 'Build pack').tap();
  const { content } = await readSharedFile(getButton(page, 'Share ZIP'));

  const files = Object.entries(unzipSync(content));
  const isManifest = ([path]: [string, Uint8Array]) => path === 'SHA256SUMS.txt';
  const [manifestLines] = files
    .filter(isManifest)
    .map(([, data]) => strFromU8(data).trim().split('\n'));
  const expectedLines = files
    .filter(file => !isManifest(file))
    .map(([path, data]) => `${createHash('sha256').update(data).digest('hex')}  ${path}`);
  expect(manifestLines?.sort()).toEqual(expectedLines.sort());
  expect(files.map(([path]) => path).filter(path => path.includes('PPE files/'))).toEqual([
    expect.stringContaining('Ana Souza'),
  ]);
});

test('filters the log by record type and by user', async ({ page, plant }) => {
  const ana = await plant.addEmployee('Ana Souza');
  await ana.deliverItems(-2, ['hardHat']);
  await openAuditScreen(page, plant.admin, 'audit-log');

  await getButton(page, 'Record type').tap();
  await page.getByRole('radio', { name: /Deliveries/ }).tap();
  await expect(page.getByTestId('audit-entry').filter({ visible: true })).toHaveText([
    /Carla Mendes.*Ana Souza/,
  ]);

  await getButton(page, 'User').tap();
  await page.getByRole('radio', { name: 'Tiago Ramos' }).tap();
  await expect(getText(page, 'No entries match these filters')).toBeVisible();
});

test('passes verification, and names the record after a direct SQL edit', async ({
  page,
  plant,
  stack,
}) => {
  const ana = await plant.addEmployee('Ana Souza');
  const lineId = String((await ana.deliverItems(-2, ['hardHat'])).lines[0]?.id);
  await openAuditScreen(page, plant.admin, 'audit-log');
  await getButton(page, 'Verify records').tap();
  await expect(getText(page, 'All records match')).toBeVisible();
  await getButton(page, 'Back').last().tap();
  await expect(page.getByTestId('audit-verification')).toHaveCount(0);

  await setLineQuantityBySql(stack, { companyId: plant.company.id, lineId, quantity: 5 });
  await getButton(page, 'Verify records').tap();

  await expect(page.getByRole('alert')).toContainText(/A record does not match.*Ana Souza/);
  await expect(getText(page, lineId)).toBeVisible();
  await getButton(page, 'Open record').tap();
  await expect(page.getByTestId('delivery-detail')).toContainText('Hard hat');
});
