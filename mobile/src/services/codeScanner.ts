import type { StyleProp, ViewStyle } from 'react-native';

/** A camera preview that reads QR codes. Render it only with the camera permission. */
export interface CodeScannerProps {
  active: boolean;
  /** Repeats while a code is in view. */
  onScan(text: string): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}
