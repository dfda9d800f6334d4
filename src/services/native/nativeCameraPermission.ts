import { Linking, Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { CameraPermission } from '../BarcodeScanner';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const nativeCameraPermission: CameraPermission = {
  async request() {
    const status = await request(CAMERA_PERMISSION).catch(() => RESULTS.UNAVAILABLE);
    return status === RESULTS.LIMITED ? 'granted' : status;
  },
  async isGranted() {
    const status = await check(CAMERA_PERMISSION).catch(() => RESULTS.UNAVAILABLE);
    return status === RESULTS.GRANTED;
  },
  openSettings: () => Linking.openSettings(),
};
