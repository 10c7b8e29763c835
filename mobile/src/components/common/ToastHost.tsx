import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { lightColors, shadows, spacing } from '../../theme';
import type { ToastType } from '../../utils/toast';
import { Card } from './Card';
import type { IconAppearance } from './Icon';
import { Row } from './Row';

function createToastRenderer(appearance: IconAppearance): ToastConfig[string] {
  return ({ text1, text2, isVisible, hide }) =>
    text1 ? (
      <Card variant="rows" aria-hidden={!isVisible} style={styles.toast}>
        <Row
          {...appearance}
          role="status"
          title={text1}
          subtitle={text2}
          trailing={null}
          accessibilityHint="Dismisses this message"
          // The toast covers the header, so a tap must clear the way to Back.
          onPress={isVisible ? hide : undefined}
        />
      </Card>
    ) : null;
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: createToastRenderer({ icon: 'check-circle', tint: 'green' }),
  warning: createToastRenderer({ icon: 'warning', tint: 'orange' }),
  error: createToastRenderer({ icon: 'error', tint: 'red' }),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    // Separates the toast from dark cards, and is invisible on light ones.
    borderWidth: 1,
    borderColor: lightColors.onFillTrack,
    boxShadow: shadows.floating,
  },
});
