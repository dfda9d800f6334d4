import type {
  DocumentUploader,
  UploadOptions,
  UploadResponse,
} from '../../src/services/DocumentUploader';

export class FakeDocumentUploader implements DocumentUploader {
  readonly requests: UploadOptions[] = [];
  /** Consumed in order. Without a response left, an upload fails as it does offline. */
  readonly responses: UploadResponse[] = [];

  async uploadFile(options: UploadOptions) {
    this.requests.push(options);
    const response = this.responses.shift();
    if (response === undefined) {
      throw new Error(`No response is queued for ${options.url}`);
    }
    return response;
  }
}
