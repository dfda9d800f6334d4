import type { ShareService } from '../../../src/services/ShareService';

/** Desktop browsers have no share sheet, so text is shown in a prompt and a file is saved. */
export const browserShareService: ShareService = {
  async shareText({ title, message }) {
    // eslint-disable-next-line no-alert
    return window.prompt(title, message) === null ? 'cancelled' : 'shared';
  },

  async shareFile({ fileUri, fileName }) {
    Object.assign(document.createElement('a'), { href: fileUri, download: fileName }).click();
    return 'shared';
  },
};
