import type { ShareContent, SharedFile, ShareService } from '../../src/services/ShareService';

export class FakeShareService implements ShareService {
  readonly sharedContents: ShareContent[] = [];
  readonly sharedFiles: SharedFile[] = [];

  async shareText(content: ShareContent) {
    this.sharedContents.push(content);
    return 'shared' as const;
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
    return 'shared' as const;
  }
}
