import { viewDocument } from '@react-native-documents/viewer';

import type { FileViewer } from '../FileViewer';

export const nativeFileViewer: FileViewer = {
  async viewFile({ fileUri, mimeType, title }) {
    await viewDocument({ uri: fileUri, mimeType, headerTitle: title });
  },
};
