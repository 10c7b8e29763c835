import type { Location } from '@lintel/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Arming, ArmingAttempt } from '../../hooks/modes/useArming';
import { sizes, spacing } from '../../theme';
import { isRetryable } from '../../utils/modes/armingOutcome';
import { Button, Icon, Spinner, Text } from '../common';
import { ScheduleNotice } from './ScheduleNotice';

const STATUS_ICONS: Record<ArmingAttempt['status'], ReactElement> = {
  pending: <Spinner />,
  confirmed: <Icon name="check-circle" color="success" />,
  partial: <Icon name="warning" color="warning" />,
  unconfirmed: <Icon name="error" color="danger" />,
  failed: <Icon name="error" color="danger" />,
};

interface ArmingResultRowProps {
  location: Location;
  attempt: ArmingAttempt;
  onRetry: Arming['applyMode'];
}

export const ArmingResultRow = memo(function ArmingResultRowContent({
  location,
  attempt,
  onRetry,
}: ArmingResultRowProps): ReactElement {
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.icon}>{STATUS_ICONS[attempt.status]}</View>
      <View style={styles.fill}>
        <View style={styles.summary}>
          <View accessible style={styles.fill}>
            <Text variant="bodyStrong">{location.name}</Text>
            <Text variant="secondary" color="textMuted">
              {attempt.message}
            </Text>
          </View>
          {isRetryable(attempt) && (
            <Button
              label="Retry"
              accessibilityLabel={`Retry ${location.name}`}
              compact
              onPress={() => onRetry(location, attempt.mode)}
            />
          )}
        </View>
        {attempt.isEndedBySchedule && <ScheduleNotice location={location} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  icon: { width: sizes.icon, height: sizes.icon, justifyContent: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
