import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  stopDownload,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { DownloadOptions, FileDownloader } from '../FileDownloader';

// The FileProvider of react-native-share exposes the cache directory, so Android needs no other.
const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;
const CONNECTION_TIMEOUT_MS = 15_000;
/** The longest interval without data, which includes the server's rendering time. */
const READ_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 200;

function transferFile(
  path: string,
  { url, headers, signal, onProgress }: DownloadOptions,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      throw new Error(`Download of ${url} was aborted`);
    }
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress({ bytesWritten, contentLength }) {
        if (contentLength > 0) {
          onProgress?.(bytesWritten / contentLength);
        }
      },
      // On iOS, `promise` stays pending after an interruption that could be resumed.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    });
    const abortDownload = () => {
      stopDownload(jobId);
      reject(new Error(`Download of ${url} was aborted`));
    };
    signal?.addEventListener('abort', abortDownload);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', abortDownload));
  });
}

export const nativeFileDownloader: FileDownloader = {
  async downloadFile(options) {
    // A directory per download keeps the name that the recipient sees, and leaves intact a file
    // that another app is still reading.
    const directory = `${DOWNLOAD_DIRECTORY}/${createUuid()}`;
    await mkdir(directory);
    try {
      const path = `${directory}/${options.fileName}`;
      const { statusCode, headers = {}, body } = await transferFile(path, options);
      return {
        status: statusCode,
        contentType: Object.entries(headers).find(([name]) => /^content-type$/i.test(name))?.[1],
        errorBody: body,
        fileUri: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
      };
    } catch (error) {
      await unlink(directory);
      throw error;
    }
  },

  async deleteDownloads() {
    if (await exists(DOWNLOAD_DIRECTORY)) {
      await unlink(DOWNLOAD_DIRECTORY);
    }
  },
};
