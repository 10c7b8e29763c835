import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
}

/** A read-only label and value inside a padded `Card`. */
export function DetailRow({ label, value }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {typeof value === 'string' ? (
          <Text align="right" style={styles.text}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: 2 },
  label: { maxWidth: '55%' },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
