import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { CodeScannerProps } from '../../src/services';

// A new array on each render would recreate the output and restart the camera.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** iOS decodes QR codes itself. Android uses useQrCodeOutput.android.ts. */
export function useQrCodeOutput({ onScan }: CodeScannerProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onScan(value);
        }
      }
    },
  });
}
