import type { HistoryEntry } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoryDay } from '../../hooks/history/useHistory';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { spacing } from '../../theme';
import { parseTimeOfDay } from '../../utils/routines/timeOfDay';
import { joinDetails } from '../../utils/text';
import { Card, DayHeading, type IconAppearance, Row } from '../common';

const CATEGORY_APPEARANCES: Record<HistoryEntry['category'], IconAppearance> = {
  mode: { icon: 'shield', tint: 'blue' },
  schedule: { icon: 'schedule', tint: 'blue' },
  member: { icon: 'group', tint: 'green' },
  device: { icon: 'videocam', tint: 'gray' },
  deletion: { icon: 'delete', tint: 'red' },
  monitoring: { icon: 'support-agent', tint: 'orange' },
  location: { icon: 'home', tint: 'gray' },
};

/** The server ends the text of an entry about a schedule rule with the rule's "HH:mm". */
const RULE_TIME_PATTERN = /\d\d:\d\d$/;

const NO_BREAK_SPACE = '\u00a0';

function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { formatTime } = useTimeFormat();
  const { category, text, at, actorName } = entry;
  const title =
    category === 'schedule'
      ? text.replace(RULE_TIME_PATTERN, time =>
          formatTime(parseTimeOfDay(time)).replace(' ', NO_BREAK_SPACE),
        )
      : text;
  return (
    <Row
      accessible
      {...CATEGORY_APPEARANCES[category]}
      title={title}
      maxSubtitleLines={1}
      subtitle={joinDetails(formatTime(at), actorName)}
    />
  );
}

export function HistoryDayCard({
  dayStartMs,
  entries,
}: HistoryDay): ReactElement {
  return (
    <View style={styles.day}>
      <DayHeading dayStartMs={dayStartMs} />
      <Card variant="rows">
        {entries.map(entry => (
          <HistoryRow key={entry.id} entry={entry} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ day: { gap: spacing.sm } });
