import type { CameraPermission, CameraPermissionState } from '../../src/services/BarcodeScanner';

export class FakeCameraPermission implements CameraPermission {
  state: CameraPermissionState = 'granted';
  openSettingsCount = 0;

  async request() {
    return this.state;
  }

  async isGranted() {
    return this.state === 'granted';
  }

  async openSettings() {
    this.openSettingsCount++;
  }
}
