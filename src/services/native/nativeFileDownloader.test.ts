import { downloadFile, exists, stopDownload, unlink } from '@dr.pogodin/react-native-fs';

import { nativeFileDownloader } from './nativeFileDownloader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('uuid', () => ({ v4: () => 'id' }));

const options = {
  url: 'https://gearproof.test/file',
  headers: { Authorization: 'Bearer token' },
  fileName: 'Previsão #1.xlsx',
};
const startDownload = jest.mocked(downloadFile);
const result = { jobId: 7, statusCode: 200, bytesWritten: 4 };
const pendingJob = { jobId: 7, promise: new Promise<never>(() => {}) };

beforeEach(() => jest.resetAllMocks());

it('downloads into the cache with the headers, and returns an encoded file URI', async () => {
  const headers = { 'content-type': 'application/pdf' };
  startDownload.mockReturnValue({ jobId: 7, promise: Promise.resolve({ ...result, headers }) });

  await expect(nativeFileDownloader.downloadFile(options)).resolves.toEqual({
    status: 200,
    contentType: 'application/pdf',
    fileUri: 'file:///cache/downloads/id/Previs%C3%A3o%20%231.xlsx',
  });
  expect(startDownload.mock.lastCall?.[0]).toMatchObject({
    fromUrl: 'https://gearproof.test/file',
    toFile: '/cache/downloads/id/Previsão #1.xlsx',
    headers: { Authorization: 'Bearer token' },
    cacheable: false,
  });
});

it('reports progress only for a known content length', async () => {
  const onProgress = jest.fn();
  startDownload.mockImplementation(({ progress }) => {
    progress?.({ jobId: 7, bytesWritten: 1, contentLength: -1 });
    progress?.({ jobId: 7, bytesWritten: 1, contentLength: 4 });
    return { jobId: 7, promise: Promise.resolve(result) };
  });

  await nativeFileDownloader.downloadFile({ ...options, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

it('rejects and deletes the partial file after a resumable interruption', async () => {
  startDownload.mockImplementation(({ resumable }) => {
    resumable?.({ jobId: 7 });
    return pendingJob;
  });

  await expect(nativeFileDownloader.downloadFile(options)).rejects.toThrow('interrupted');
  expect(unlink).toHaveBeenCalledWith('/cache/downloads/id');
});

it('stops the transfer when the signal aborts', async () => {
  const controller = new AbortController();
  startDownload.mockImplementation(() => {
    Promise.resolve().then(() => controller.abort());
    return pendingJob;
  });

  await expect(
    nativeFileDownloader.downloadFile({ ...options, signal: controller.signal }),
  ).rejects.toThrow('aborted');
  expect(stopDownload).toHaveBeenCalledWith(7);
});

it('deletes the download directory', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await nativeFileDownloader.deleteDownloads();

  expect(unlink).toHaveBeenCalledWith('/cache/downloads');
});
