import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A control at the end of the title line. */
  action?: ReactNode;
  /** Muted text below the children. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({
  title,
  action,
  footnote,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
      {footnote ? (
        <Text variant="secondary" color="textMuted">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 36,
  },
  title: { flex: 1 },
});
