import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { QueuedModal } from './QueuedModal';
import { Text } from './Text';

interface DialogProps {
  title?: string;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/** A centered modal that is open while it is mounted. */
export function Dialog({
  title,
  accessibilityLabel = title,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <QueuedModal accessibilityLabel={accessibilityLabel} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={[styles.dialog, { marginBottom: insets.bottom }]}>
            {title ? (
              <Text role="heading" variant="section">
                {title}
              </Text>
            ) : null}
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </QueuedModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
