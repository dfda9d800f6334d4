import type { FileViewer } from '../../src/services/FileViewer';
import type { SharedFile } from '../../src/services/ShareService';

export class FakeFileViewer implements FileViewer {
  readonly viewedFiles: SharedFile[] = [];

  async viewFile(file: SharedFile) {
    this.viewedFiles.push(file);
  }
}
