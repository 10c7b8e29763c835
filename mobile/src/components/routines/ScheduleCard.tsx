import type { Location, ScheduleRule } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNextScheduledChange } from '../../hooks/modes/useNextScheduledChange';
import { useSetScheduleEnabled } from '../../hooks/modes/useSetScheduleEnabled';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { formatTimeZone } from '../../utils/timeZones';
import { Card, SwitchRow, Text } from '../common';
import { WeekChart } from './WeekChart';

interface ScheduleCardProps {
  location: Location;
  rules: ScheduleRule[];
}

export function ScheduleCard({
  location,
  rules,
}: ScheduleCardProps): ReactElement {
  const isOffline = useIsOffline();
  const setEnabled = useSetScheduleEnabled(location.id);
  const nextChange = useNextScheduledChange([location]);
  return (
    <Card variant="rows">
      <SwitchRow
        title="Follow schedule"
        subtitle={joinDetails(location.name, formatTimeZone(location.timeZone))}
        value={location.scheduleEnabled}
        disabled={isOffline || setEnabled.isPending}
        onValueChange={setEnabled.run}
      />
      <View style={styles.week}>
        <WeekChart location={location} rules={rules} />
        {!location.scheduleEnabled && (
          <Text variant="secondary" color="warning">
            Paused. The mode changes only by hand.
          </Text>
        )}
        {nextChange !== null && (
          <Text variant="secondary" color="textMuted">
            Next: {nextChange}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
