import type { FileDownloader } from '../../../src/services/FileDownloader';

const objectUrls: string[] = [];

/** Keeps each download as an object URL. */
export const browserFileDownloader: FileDownloader = {
  async downloadFile({ url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    const body = await response.blob();
    const fileUri = URL.createObjectURL(body);
    objectUrls.push(fileUri);
    onProgress?.(1);
    return {
      status: response.status,
      contentType: response.headers.get('Content-Type') ?? undefined,
      errorBody: response.ok ? undefined : await body.text(),
      fileUri,
    };
  },

  async deleteDownloads() {
    objectUrls.splice(0).forEach(objectUrl => URL.revokeObjectURL(objectUrl));
  },
};
