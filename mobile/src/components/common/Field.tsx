import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Text } from './Text';

interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  children: ReactNode;
}

/** Lays out a label, a control, and the control's hint or error. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: spacing.xs },
});

/** The outline shared by text inputs and select controls. */
export const useControlStyles = createThemedStyles(colors => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: {
    borderWidth: 2,
    borderColor: colors.primary,
    paddingHorizontal: spacing.lg - 1,
  },
  invalid: { borderColor: colors.danger },
}));
