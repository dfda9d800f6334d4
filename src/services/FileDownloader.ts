export interface DownloadOptions {
  url: string;
  headers: Record<string, string>;
  /** A name without path separators. Downloads with equal names do not overwrite each other. */
  fileName: string;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. Not called for a response of unknown length. */
  onProgress?: (fraction: number) => void;
}

export interface DownloadResponse {
  status: number;
  contentType: string | undefined;
  /** The response body, unless `status` is 2xx. */
  errorBody: string | undefined;
  /** The stored response body, when `status` is 2xx. */
  fileUri: string;
}

export interface FileDownloader {
  /** Streams a GET response into the cache. Rejects when the transfer fails or is aborted. */
  downloadFile(options: DownloadOptions): Promise<DownloadResponse>;
  deleteDownloads(): Promise<void>;
}
