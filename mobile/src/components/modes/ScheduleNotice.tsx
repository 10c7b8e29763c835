import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNextScheduledChange } from '../../hooks/modes/useNextScheduledChange';
import { useSetScheduleEnabled } from '../../hooks/modes/useSetScheduleEnabled';
import { useLocations } from '../../hooks/useLocations';
import { spacing } from '../../theme';
import { Button, Text } from '../common';

/** Warns that the schedule will end a manually set mode, and lets an owner pause it. */
export function ScheduleNotice({
  locationId,
}: {
  locationId: string;
}): ReactElement | null {
  const locations = useLocations(locationId);
  const nextChange = useNextScheduledChange(locations);
  const setScheduleEnabled = useSetScheduleEnabled(locationId);
  const [location] = locations;
  if (!location) {
    return null;
  }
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
