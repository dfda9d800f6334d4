import { selectIsOffline } from '..';
import { uploadDocument } from '../api/uploadDocument';
import { StoreHarness } from './StoreHarness';

let harness: StoreHarness;
beforeEach(async () => {
  harness = await StoreHarness.start();
});
afterEach(() => harness.dispose());

const startUpload = (signal?: AbortSignal) =>
  harness.store.dispatch(
    uploadDocument({
      url: '/companies/acme/documents',
      jsonPartName: 'document',
      json: {},
      file: { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: null, byteCount: 1 },
      signal,
    }),
  );

const buildErrorResponse = (status: number, code: string) => ({
  status,
  body: JSON.stringify({ code, message: 'Refused' }),
});

it('retries with a refreshed token after a 401', async () => {
  const { responses, requests } = harness.services.documentUploader;
  harness.server.expireAccessTokens();
  responses.push(buildErrorResponse(401, 'unauthorized'), { status: 201, body: '{"id":"policy"}' });

  await expect(startUpload()).resolves.toEqual({ id: 'policy' });
  expect(requests.map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer tina 1',
    'Bearer tina 2',
  ]);
});

it("rejects with the server's refusal", async () => {
  harness.services.documentUploader.responses.push(buildErrorResponse(422, 'validation_failed'));
  await expect(startUpload()).rejects.toMatchObject({ kind: 'api', status: 422 });
});

it("treats a captive portal's page as offline", async () => {
  harness.services.documentUploader.responses.push({ status: 200, body: '<html>' });
  await expect(startUpload()).rejects.toEqual({ kind: 'offline' });
});

it('stays online after a cancellation', async () => {
  const controller = new AbortController();
  const upload = startUpload(controller.signal);
  controller.abort();

  await expect(upload).resolves.toBeNull();
  expect(selectIsOffline(harness.store.getState())).toBe(false);
});
