import type { ReactElement } from 'react';
import { Camera } from 'react-native-vision-camera';
import type { CodeScannerProps } from '../../src/services';
import { useQrCodeOutput } from './useQrCodeOutput';

export function CodeScanner(props: CodeScannerProps): ReactElement {
  const output = useQrCodeOutput(props);
  return (
    <Camera
      device="back"
      // Android's default SurfaceView does not support the frame's overlay and rounded corners.
      implementationMode="compatible"
      isActive={props.active}
      outputs={[output]}
      onError={props.onError}
      style={props.style}
    />
  );
}
