import { exists } from '@dr.pogodin/react-native-fs';

import { UnreadableFileError, type FileUploader } from '../FileUploader';
import { getSignaturePath, nativeSignatureStore } from './nativeSignatureStore';

export const nativeFileUploader: FileUploader = {
  async createMultipartBody({ jsonPartName, json, filePartName, fileName }) {
    // React Native reports a missing upload file as a network failure, which would be retried forever.
    if (!(await exists(getSignaturePath(fileName)))) {
      throw new UnreadableFileError(fileName);
    }
    const uri = await nativeSignatureStore.getSignatureUri(fileName);
    // React Native's FormData takes these descriptors instead of a Blob.
    const body = new FormData();
    body.append(jsonPartName, { string: JSON.stringify(json), type: 'application/json' });
    body.append(filePartName, { uri, name: fileName, type: 'image/png' });
    return body;
  },
};
