import { MAX_SNOOZE_MINUTES } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  type SnoozeTarget,
  useSnoozeActions,
} from '../../hooks/snooze/useSnoozes';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { OptionSheet, Text } from '../common';

const DURATION_OPTIONS = [30, 60, 4 * 60, 8 * 60, MAX_SNOOZE_MINUTES].map(
  minutes => ({
    value: minutes,
    title:
      minutes < 60
        ? formatCount(minutes, 'minute')
        : formatCount(minutes / 60, 'hour'),
  }),
);

export function SnoozeSheet({
  onClose,
  ...target
}: SnoozeTarget & { onClose(): void }): ReactElement {
  const { start } = useSnoozeActions(target);
  return (
    <OptionSheet
      title="Snooze alerts for"
      options={DURATION_OPTIONS}
      onSelect={start.run}
      onClose={onClose}
    >
      <Text variant="secondary" color="textMuted" style={styles.note}>
        Only your own alerts stop. Cameras keep recording, and doorbell rings
        and alarms still come through.
      </Text>
    </OptionSheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
