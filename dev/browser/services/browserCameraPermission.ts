import type { CameraPermission } from '../../../src/services/BarcodeScanner';

/** Set this localStorage item to "blocked" to preview a refused permission. */
const STORAGE_KEY = 'cameraPermission';

const isBlocked = () => localStorage.getItem(STORAGE_KEY) === 'blocked';

export const browserCameraPermission: CameraPermission = {
  request: async () => (isBlocked() ? 'blocked' : 'granted'),
  isGranted: async () => !isBlocked(),
  openSettings: async () => localStorage.removeItem(STORAGE_KEY),
};
