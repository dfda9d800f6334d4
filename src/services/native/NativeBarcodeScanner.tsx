import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';

import type { BarcodeScannerProps } from '../BarcodeScanner';

const SCAN_THROTTLE_MS = 300;

export function NativeBarcodeScanner({ isTorchOn, onCodeRead, onError }: BarcodeScannerProps) {
  return (
    <Camera
      scanBarcode
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanThrottleDelay={SCAN_THROTTLE_MS}
      torchMode={isTorchOn ? 'on' : 'off'}
      onReadCode={event => onCodeRead(event.nativeEvent.codeStringValue)}
      onError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
