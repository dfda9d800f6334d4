import type { View } from 'react-native';

/** Keeps signature images on the device until the server has accepted them. */
export interface SignatureStore {
  /**
   * Saves `view`, a white View that holds one <Svg>, as a PNG in durable storage. Resolves to a
   * file name, not a path, because iOS moves the app's container on update. Rejects on a failed write.
   */
  captureSignature(view: View): Promise<string>;
  /** Resolves to a URI for <Image>. */
  getSignatureUri(fileName: string): Promise<string>;
  /** Resolves also when `fileName` does not exist. */
  deleteSignature(fileName: string): Promise<void>;
}

interface Size {
  width: number;
  height: number;
}

const SIGNATURE_LONG_SIDE = 600;

/** Scales `viewSize` to a fixed long side, so that the file size is independent of the display. */
export function scaleSignatureSize(viewSize: Size): Size {
  const scale = SIGNATURE_LONG_SIDE / Math.max(viewSize.width, viewSize.height);
  return { width: Math.round(viewSize.width * scale), height: Math.round(viewSize.height * scale) };
}
