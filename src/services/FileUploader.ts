export interface MultipartBodyOptions {
  jsonPartName: string;
  /** Serialized with JSON.stringify and sent with Content-Type application/json. */
  json: unknown;
  filePartName: string;
  /** A name returned by SignatureStore.captureSignature. */
  fileName: string;
}

export interface FileUploader {
  /** Rejects with UnreadableFileError when `options.fileName` is missing. */
  createMultipartBody(options: MultipartBodyOptions): Promise<FormData>;
}

/** A stored file is missing. Unlike a network failure, a retry cannot succeed. */
export class UnreadableFileError extends Error {
  readonly fileName: string;

  constructor(fileName: string) {
    super(`Stored file "${fileName}" is missing or unreadable`);
    this.name = 'UnreadableFileError';
    this.fileName = fileName;
  }
}
