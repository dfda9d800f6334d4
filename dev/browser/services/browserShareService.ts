import type { ShareService } from '../../../src/services/ShareService';

/** Desktop browsers have no share sheet, so the text is shown in a prompt, ready to copy. */
export const browserShareService: ShareService = {
  async shareText({ title, message }) {
    // eslint-disable-next-line no-alert
    return window.prompt(title, message) === null ? 'cancelled' : 'shared';
  },
};
