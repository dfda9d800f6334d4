import type { PickedFile } from './FilePicker';

export interface UploadOptions {
  url: string;
  headers: Record<string, string>;
  jsonPartName: string;
  /** Serialized with JSON.stringify and sent with Content-Type application/json. */
  json: unknown;
  /** Sent as the part named "file". */
  file: PickedFile;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface DocumentUploader {
  /** Sends a multipart POST request. Rejects when the transfer fails, stalls or is aborted. */
  uploadFile(options: UploadOptions): Promise<UploadResponse>;
}
