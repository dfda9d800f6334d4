import {
  UnreadableFileError,
  type FileUploader,
  type MultipartBodyOptions,
} from '../../src/services/FileUploader';
import type { SignatureStore } from '../../src/services/SignatureStore';

/** Tracks file names only. Each multipart part is a string: the JSON text, and the file name. */
export class FakeSignatureStore implements SignatureStore, FileUploader {
  readonly fileNames = new Set<string>();
  private captureCount = 0;

  async captureSignature() {
    this.captureCount += 1;
    const fileName = `signature-${this.captureCount}.png`;
    this.fileNames.add(fileName);
    return fileName;
  }

  async getSignatureUri(fileName: string) {
    return `file:///signatures/${fileName}`;
  }

  async deleteSignature(fileName: string) {
    this.fileNames.delete(fileName);
  }

  async createMultipartBody({ jsonPartName, json, filePartName, fileName }: MultipartBodyOptions) {
    if (!this.fileNames.has(fileName)) {
      throw new UnreadableFileError(fileName);
    }
    const body = new FormData();
    body.append(jsonPartName, JSON.stringify(json));
    body.append(filePartName, fileName);
    return body;
  }
}
