import Share, { type ShareOptions } from 'react-native-share';

import type { ShareService } from '../ShareService';

async function openShareSheet(options: ShareOptions) {
  const { success } = await Share.open({ ...options, subject: options.title, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

export const nativeShareService: ShareService = {
  shareText: ({ title, message }) => openShareSheet({ title, message }),
  shareFile: ({ title, fileUri, mimeType }) =>
    openShareSheet({ title, url: fileUri, type: mimeType }),
};
