import type { ShareContent, ShareService } from '../../src/services/ShareService';

export class FakeShareService implements ShareService {
  readonly sharedContents: ShareContent[] = [];

  async shareText(content: ShareContent) {
    this.sharedContents.push(content);
    return 'shared' as const;
  }
}
