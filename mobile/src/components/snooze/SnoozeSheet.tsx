import { MAX_SNOOZE_MINUTES, MINUTE_MS } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  type SnoozeTarget,
  useSnoozeActions,
} from '../../hooks/snooze/useSnoozes';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { Divider, Row, Sheet, Text } from '../common';

const DURATIONS_MINUTES = [30, 60, 4 * 60, 8 * 60, MAX_SNOOZE_MINUTES];

function formatMinutes(minutes: number): string {
  return minutes < 60
    ? formatCount(minutes, 'minute')
    : formatCount(minutes / 60, 'hour');
}

export function SnoozeSheet({
  onClose,
  ...target
}: SnoozeTarget & { onClose(): void }): ReactElement {
  const { start } = useSnoozeActions(target);
  const { formatUpcomingTime } = useTimeFormat();
  const nowMs = useNow(MINUTE_MS);
  return (
    <Sheet title="Snooze alerts for" onClose={onClose}>
      {DURATIONS_MINUTES.map(minutes => (
        <Row
          key={minutes}
          title={formatMinutes(minutes)}
          subtitle={`Until ${formatUpcomingTime(nowMs + minutes * MINUTE_MS)}`}
          trailing={null}
          onPress={() => {
            onClose();
            void start.run(minutes);
          }}
        />
      ))}
      <Divider />
      <Text variant="secondary" color="textMuted" style={styles.note}>
        Only your own alerts stop. Cameras keep recording, and doorbell rings
        and alarms still come through.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
