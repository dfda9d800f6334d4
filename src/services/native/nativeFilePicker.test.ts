import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';

import { nativeFilePicker } from './nativeFilePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { pdf: 'pdf' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));

describe('pickFile', () => {
  it('returns the picked file', async () => {
    pick.mockResolvedValue([
      { uri: 'content://1', name: 'a.pdf', type: 'application/pdf', size: 9 },
    ]);
    await expect(nativeFilePicker.pickFile()).resolves.toEqual({
      uri: 'content://1',
      name: 'a.pdf',
      mimeType: 'application/pdf',
      byteCount: 9,
    });
  });

  it('names the image types as the platform does', async () => {
    pick.mockResolvedValue([{}]);
    await nativeFilePicker.pickFile();
    const expectedTypes = {
      ios: ['public.jpeg', 'public.png'],
      android: ['image/jpeg', 'image/png'],
    };
    expect(pick).toHaveBeenLastCalledWith({ type: ['pdf', ...expectedTypes[Platform.OS]] });
  });

  it('resolves to null when cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    await expect(nativeFilePicker.pickFile()).resolves.toBeNull();
  });

  it('rejects when the picker fails', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(nativeFilePicker.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('takePhoto', () => {
  it('returns a downscaled JPEG without a name', async () => {
    launchCamera.mockResolvedValue({
      assets: [{ uri: 'file:///1.jpg', fileName: '1.jpg', fileSize: 9 }],
    });
    await expect(nativeFilePicker.takePhoto()).resolves.toEqual({
      uri: 'file:///1.jpg',
      name: null,
      mimeType: 'image/jpeg',
      byteCount: 9,
    });
    expect(launchCamera.mock.lastCall[0]).toMatchObject({ maxWidth: 2400, maxHeight: 2400 });
  });

  it('resolves to null when cancelled', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    await expect(nativeFilePicker.takePhoto()).resolves.toBeNull();
  });

  it.each(['permission', 'camera_unavailable', 'others'])(
    'rejects on errorCode %s',
    async errorCode => {
      launchCamera.mockResolvedValue({ errorCode });
      await expect(nativeFilePicker.takePhoto()).rejects.toThrow(errorCode);
    },
  );
});
