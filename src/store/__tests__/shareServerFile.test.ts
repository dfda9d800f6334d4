import { signOut } from '..';
import { shareServerFile, type ServerFile } from '../api';
import { advanceTime, StoreHarness } from './StoreHarness';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const fileResponse = { status: 200, contentType: XLSX_TYPE, errorBody: undefined };
const file: ServerFile = {
  url: '/companies/acme/forecast.xlsx',
  params: { unitId: 'plant' },
  title: 'Forecast 1/2',
  extension: 'xlsx',
};

function buildErrorResponse(status: number, code: string) {
  const errorBody = JSON.stringify({ code, message: 'Refused' });
  return { status, contentType: 'application/json', errorBody };
}

let harness: StoreHarness;
beforeEach(async () => {
  harness = await StoreHarness.start();
});
afterEach(() => harness.dispose());

const shareFile = () => harness.store.dispatch(shareServerFile(file));

it('shares the downloaded file under a safe name', async () => {
  const { fileDownloader, shareService } = harness.services;
  fileDownloader.responses.push(fileResponse);

  await expect(shareFile()).resolves.toBe('shared');

  expect(fileDownloader.requests[0]?.url).toBe(
    'https://gearproof.test/companies/acme/forecast.xlsx?unitId=plant',
  );
  expect(shareService.sharedFiles).toMatchObject([
    { fileUri: 'file:///cache/Forecast 1 2.xlsx', mimeType: XLSX_TYPE },
  ]);
});

it('retries with a refreshed token after a 401', async () => {
  const { responses, requests } = harness.services.fileDownloader;
  harness.server.expireAccessTokens();
  responses.push(buildErrorResponse(401, 'unauthorized'), fileResponse);

  await expect(shareFile()).resolves.toBe('shared');

  expect(requests.map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer tina 1',
    'Bearer tina 2',
  ]);
});

it('rejects with the error of the API', async () => {
  harness.services.fileDownloader.responses.push(buildErrorResponse(403, 'forbidden'));

  await expect(shareFile()).rejects.toMatchObject({ kind: 'api', code: 'forbidden' });
});

it.each([
  ['a failed transfer', []],
  ['a portal page with status 200', [{ ...fileResponse, contentType: 'text/html' }]],
  ['a portal page with status 401', [{ status: 401, contentType: 'text/html', errorBody: '<p>' }]],
])('reports %s as offline and shares nothing', async (_name, responses) => {
  harness.services.fileDownloader.responses.push(...responses);

  await expect(shareFile()).rejects.toEqual({ kind: 'offline' });

  expect(harness.services.shareService.sharedFiles).toEqual([]);
});

it('deletes the downloaded files at sign-out', async () => {
  const { fileDownloader } = harness.services;
  fileDownloader.responses.push(fileResponse);
  await shareFile();

  await Promise.all([harness.store.dispatch(signOut()), advanceTime()]);

  expect(fileDownloader.storedFileUris.size).toBe(0);
});
