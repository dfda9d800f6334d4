import type { FilePicker, PickedFile } from '../../src/services/FilePicker';

export class FakeFilePicker implements FilePicker {
  /** The result of both methods. Null is a cancellation, and an Error is thrown. */
  result: PickedFile | Error | null = null;

  async pickFile() {
    if (this.result instanceof Error) {
      throw this.result;
    }
    return this.result;
  }

  takePhoto() {
    return this.pickFile();
  }
}
