import { IDLE_TIMEOUT_MS } from '../sendMultipartRequest';
import { nativeDocumentUploader } from './nativeDocumentUploader';

globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

let request;
beforeEach(() => {
  jest.useFakeTimers();
  request = {
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(() => request.onloadend()),
  };
  globalThis.XMLHttpRequest = jest.fn(() => request);
});

const startUpload = (options = {}) =>
  nativeDocumentUploader.uploadFile({
    url: 'https://gearproof.test/documents',
    headers: { Authorization: 'Bearer 1' },
    jsonPartName: 'document',
    json: { id: '1' },
    file: { uri: 'content://1', name: 'Laudo "ruído".pdf', mimeType: null, byteCount: null },
    ...options,
  });

function completeRequest() {
  Object.assign(request, { status: 201, responseText: '{}' });
  request.onload();
  request.onloadend();
}

it('sends a JSON part and a file part with the headers', async () => {
  const upload = startUpload();
  completeRequest();
  await expect(upload).resolves.toEqual({ status: 201, body: '{}' });
  expect(request.setRequestHeader).toHaveBeenCalledWith('Authorization', 'Bearer 1');
  expect(request.send.mock.lastCall[0].getParts()).toMatchObject([
    {
      fieldName: 'document',
      string: '{"id":"1"}',
      headers: { 'content-type': 'application/json' },
    },
    { fieldName: 'file', uri: 'content://1' },
  ]);
});

it('reports progress and has no timeout while it advances', async () => {
  const onProgress = jest.fn();
  const upload = startUpload({ onProgress });
  for (const loaded of [1, 2, 4]) {
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
    request.upload.onprogress({ loaded, total: 4 });
  }
  completeRequest();
  await expect(upload).resolves.toMatchObject({ status: 201 });
  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [1]]);
});

it('rejects when the transfer stalls', async () => {
  const upload = startUpload();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
  await expect(upload).rejects.toThrow('aborted');
});

it('aborts the request when cancelled', async () => {
  const controller = new AbortController();
  const upload = startUpload({ signal: controller.signal });
  controller.abort();
  await expect(upload).rejects.toThrow('aborted');
  expect(request.abort).toHaveBeenCalledTimes(1);
});

it('rejects when the network fails', async () => {
  const upload = startUpload();
  request.onloadend();
  await expect(upload).rejects.toThrow('failed');
});
