import { TextInput } from 'react-native';

import type { BarcodeScannerProps } from '../../src/services/BarcodeScanner';

/** Renders a text field labelled "Simulated code". Each change of its text is one read. */
export function FakeBarcodeScanner({ onCodeRead }: BarcodeScannerProps) {
  return <TextInput accessibilityLabel="Simulated code" onChangeText={onCodeRead} />;
}
