import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';

import type { FilePicker } from '../FilePicker';

/** About 200 dpi on an A4 page, which keeps small print legible. */
const MAX_PHOTO_PIXEL_LENGTH = 2400;
// iOS takes uniform type identifiers. `types.images` would include HEIC, which the server refuses.
const IMAGE_TYPES =
  Platform.OS === 'ios' ? ['public.jpeg', 'public.png'] : ['image/jpeg', 'image/png'];

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    try {
      const [{ uri, name, type, size }] = await pick({ type: [types.pdf, ...IMAGE_TYPES] });
      return { uri, name, mimeType: type, byteCount: size };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  async takePhoto() {
    const { didCancel, errorCode, assets } = await launchCamera({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_PIXEL_LENGTH,
      maxHeight: MAX_PHOTO_PIXEL_LENGTH,
      quality: 0.8,
    });
    if (didCancel) {
      return null;
    }
    const photo = assets?.[0];
    if (photo?.uri === undefined) {
      throw new Error(`launchCamera returned no photo; errorCode: ${errorCode}`);
    }
    return {
      uri: photo.uri,
      name: null,
      mimeType: 'image/jpeg',
      byteCount: photo.fileSize ?? null,
    };
  },
};
