import type {
  DownloadOptions,
  DownloadResponse,
  FileDownloader,
} from '../../src/services/FileDownloader';

export class FakeFileDownloader implements FileDownloader {
  readonly requests: DownloadOptions[] = [];
  /** Consumed in order. Without a response left, a download fails as it does offline. */
  readonly responses: Omit<DownloadResponse, 'fileUri'>[] = [];
  readonly storedFileUris = new Set<string>();

  async downloadFile(options: DownloadOptions) {
    this.requests.push(options);
    const response = this.responses.shift();
    if (response === undefined) {
      throw new Error(`No response is queued for ${options.url}`);
    }
    const fileUri = `file:///cache/${options.fileName}`;
    this.storedFileUris.add(fileUri);
    return { ...response, fileUri };
  }

  async deleteDownloads() {
    this.storedFileUris.clear();
  }
}
