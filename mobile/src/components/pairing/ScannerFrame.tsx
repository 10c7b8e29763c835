import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../hooks/useServices';
import type { CodeScannerProps } from '../../services';
import { createThemedStyles, radii } from '../../theme';
import { Spinner } from '../common';

interface ScannerFrameProps extends Pick<
  CodeScannerProps,
  'onScan' | 'onError'
> {
  hasPermission: boolean;
  isBusy: boolean;
}

export function ScannerFrame({
  hasPermission,
  isBusy,
  ...handlers
}: ScannerFrameProps): ReactElement {
  const styles = useStyles();
  const { CodeScanner } = useServices();
  const isVisible = useIsScreenVisible();
  return (
    <View
      accessible
      role="img"
      aria-label="Camera viewfinder"
      style={styles.frame}
    >
      {hasPermission && (
        <CodeScanner
          active={isVisible}
          style={StyleSheet.absoluteFill}
          {...handlers}
        />
      )}
      <View style={styles.target}>
        {isBusy && <Spinner color="onFill" size="large" />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.videoBackground,
  },
  target: {
    justifyContent: 'center',
    width: '62%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radii.dialog,
    borderColor: colors.onFill,
  },
}));
