import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';

import { NativeBarcodeScanner } from './NativeBarcodeScanner';
import { nativeCameraPermission } from './nativeCameraPermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-camera-kit', () => ({ Camera: 'Camera', CameraType: { Back: 'back' } }));

describe('nativeCameraPermission', () => {
  it("requests the platform's camera permission", async () => {
    await nativeCameraPermission.request();
    expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
  });

  it.each(['granted', 'denied', 'blocked', 'unavailable'])(
    'reports the status %s',
    async status => {
      request.mockResolvedValueOnce(status);
      expect(await nativeCameraPermission.request()).toBe(status);
    },
  );

  it('reports a failed request as unavailable', async () => {
    request.mockRejectedValueOnce(new Error('No activity'));
    expect(await nativeCameraPermission.request()).toBe('unavailable');
  });

  it('reports a failed check as not granted', async () => {
    check.mockRejectedValueOnce(new Error('No activity'));
    expect(await nativeCameraPermission.isGranted()).toBe(false);
  });
});

describe('NativeBarcodeScanner', () => {
  function renderScanner() {
    const handlers = { onCodeRead: jest.fn(), onError: jest.fn() };
    render(<NativeBarcodeScanner isTorchOn {...handlers} />);
    return handlers;
  }

  it('passes on the text of a code', () => {
    const { onCodeRead } = renderScanner();
    fireEvent(screen.root, 'readCode', { nativeEvent: { codeStringValue: 'B-17' } });
    expect(onCodeRead).toHaveBeenCalledWith('B-17');
  });

  it('reports a camera failure', () => {
    const { onError } = renderScanner();
    fireEvent(screen.root, 'error', { nativeEvent: { errorMessage: 'Camera in use' } });
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('switches the torch on', () => {
    renderScanner();
    expect(screen.root).toHaveProp('torchMode', 'on');
  });
});
