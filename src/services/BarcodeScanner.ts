import type { ComponentType } from 'react';

export interface BarcodeScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a barcode or QR code is in view. */
  onCodeRead(code: string): void;
  /** Called when the camera cannot start. */
  onError(): void;
}

/** A camera preview that fills its parent. Mount it only while the permission is granted. */
export type BarcodeScanner = ComponentType<BarcodeScannerProps>;

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type CameraPermissionState = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface CameraPermission {
  /** Shows the system prompt if necessary. Resolves to `unavailable` on any failure. */
  request(): Promise<CameraPermissionState>;
  /** Never prompts and never rejects. */
  isGranted(): Promise<boolean>;
  openSettings(): Promise<void>;
}
