import QrScanner from 'qr-scanner';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import type { CodeScannerProps } from '../../../mobile/src/services';

export function CodeScanner({
  active,
  onScan,
  onError,
  style,
}: CodeScannerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!active) {
      return;
    }
    const scanner = new QrScanner(
      videoRef.current!,
      ({ data }) => reportScan(data),
      {
        returnDetailedScanResult: true,
      },
    );
    scanner
      .start()
      .catch(cause =>
        reportError(new Error('Camera failed to start', { cause })),
      );
    return () => scanner.destroy();
  }, [active]);

  return (
    <View style={style}>
      <video ref={videoRef} className="fill-parent camera-preview" muted />
    </View>
  );
}
