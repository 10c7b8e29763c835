import type { Location } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNextScheduledChange } from '../../hooks/modes/useNextScheduledChange';
import { useSetScheduleEnabled } from '../../hooks/modes/useSetScheduleEnabled';
import { spacing } from '../../theme';
import { Button, Text } from '../common';

/** Warns that the schedule will end a manually set mode, and lets an owner pause it. */
export function ScheduleNotice({
  location,
}: {
  location: Location;
}): ReactElement {
  const nextChange = useNextScheduledChange([location]);
  const setScheduleEnabled = useSetScheduleEnabled(location.id);
  const label = location.scheduleEnabled ? 'Pause' : 'Resume';
  return (
    <View style={styles.notice}>
      <Text variant="secondary" style={styles.text}>
        {nextChange
          ? `The schedule sets ${nextChange}.`
          : 'The schedule is paused until you resume it.'}
      </Text>
      {location.role === 'owner' && (
        <Button
          label={label}
          accessibilityLabel={`${label} the schedule of ${location.name}`}
          variant="secondary"
          compact
          disabled={setScheduleEnabled.isPending}
          onPress={() => setScheduleEnabled.run(!location.scheduleEnabled)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  text: { flex: 1 },
});
