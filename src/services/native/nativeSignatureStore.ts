import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { v4 as createUuid } from 'uuid';

import { scaleSignatureSize, type SignatureStore } from '../SignatureStore';

const SIGNATURE_DIRECTORY = `${DocumentDirectoryPath}/signatures`;

export function getSignaturePath(fileName: string): string {
  return `${SIGNATURE_DIRECTORY}/${fileName}`;
}

function measureView(view: View): Promise<{ width: number; height: number }> {
  return new Promise(resolve => {
    view.measure((_x, _y, width, height) => resolve({ width, height }));
  });
}

export const nativeSignatureStore: SignatureStore = {
  async captureSignature(view) {
    const size = scaleSignatureSize(await measureView(view));
    // The capture is a temporary file, which view-shot deletes when the app closes.
    const temporaryUri = await captureRef(view, { format: 'png', sizeUnit: 'px', ...size });
    const fileName = `${createUuid()}.png`;
    await mkdir(SIGNATURE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(temporaryUri, getSignaturePath(fileName));
    return fileName;
  },

  async getSignatureUri(fileName) {
    return `file://${getSignaturePath(fileName)}`;
  },

  async deleteSignature(fileName) {
    const path = getSignaturePath(fileName);
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
