import Share from 'react-native-share';

import type { ShareService } from '../ShareService';

export const nativeShareService: ShareService = {
  async shareText({ title, message }) {
    const { success } = await Share.open({ title, subject: title, message, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
};
