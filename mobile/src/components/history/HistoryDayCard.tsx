import { type HistoryEntry, MINUTE_MS } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoryDay } from '../../hooks/history/useHistory';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { formatDay } from '../../utils/time';
import { Card, type IconAppearance, Row, Text } from '../common';

const CATEGORY_APPEARANCES: Record<HistoryEntry['category'], IconAppearance> = {
  mode: { icon: 'shield', tint: 'blue' },
  schedule: { icon: 'schedule', tint: 'blue' },
  member: { icon: 'group', tint: 'green' },
  device: { icon: 'videocam', tint: 'gray' },
  deletion: { icon: 'delete', tint: 'red' },
  monitoring: { icon: 'support-agent', tint: 'orange' },
  location: { icon: 'home', tint: 'gray' },
};

export function HistoryDayCard({
  dayStartMs,
  entries,
}: HistoryDay): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const { formatTime } = useTimeFormat();
  return (
    <View style={styles.day}>
      <Text role="heading" variant="secondaryStrong" color="textMuted">
        {formatDay(dayStartMs, nowMs)}
      </Text>
      <Card variant="rows">
        {entries.map(entry => (
          <Row
            key={entry.id}
            accessible
            {...CATEGORY_APPEARANCES[entry.category]}
            title={entry.text}
            subtitle={joinDetails(formatTime(entry.at), entry.actorName)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ day: { gap: spacing.sm } });
