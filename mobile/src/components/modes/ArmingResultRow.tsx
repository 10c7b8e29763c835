import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import type { ArmingOutcome } from '../../utils/modes/armingOutcome';
import { formatCount, formatList } from '../../utils/text';
import { Button, Icon, Spinner, Text } from '../common';

const STATUS_ICONS: Record<ArmingOutcome['status'], ReactElement> = {
  pending: <Spinner />,
  confirmed: <Icon name="check-circle" color="success" />,
  partial: <Icon name="warning" color="warning" />,
  unconfirmed: <Icon name="error" color="danger" />,
  failed: <Icon name="error" color="danger" />,
};

interface ArmingResultRowProps {
  locationNames: string[];
  outcome: ArmingOutcome;
  onRetry?(): void;
  /** Shown below the outcome. */
  children?: ReactNode;
}

export function ArmingResultRow({
  locationNames,
  outcome,
  onRetry,
  children,
}: ArmingResultRowProps): ReactElement {
  const names = formatList(locationNames);
  const isGroup = locationNames.length > 1;
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.icon}>{STATUS_ICONS[outcome.status]}</View>
      <View style={styles.fill}>
        <View style={styles.summary}>
          <View accessible style={styles.fill}>
            <Text variant="bodyStrong">
              {isGroup ? formatCount(locationNames.length, 'location') : names}
            </Text>
            <Text variant="secondary" color="textMuted">
              {isGroup ? `${outcome.message}\n${names}` : outcome.message}
            </Text>
          </View>
          {onRetry && (
            <Button
              label="Retry"
              accessibilityLabel={`Retry ${names}`}
              compact
              onPress={onRetry}
            />
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  icon: { width: sizes.icon, height: sizes.icon, justifyContent: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
