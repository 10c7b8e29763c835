import type { CameraEvent } from '@lintel/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { spacing } from '../../theme';
import type { FeedRow } from '../../utils/feed/feedRows';
import { joinDetails } from '../../utils/text';
import { DayHeading, SignedPicture } from '../common';
import { EventCard } from './EventCard';

const FeedEventCard = memo(function FeedEventCardContent({
  event,
}: {
  event: CameraEvent;
}): ReactElement {
  const { formatTime } = useTimeFormat();
  return (
    <EventCard
      event={event}
      details={joinDetails(formatTime(event.startedAt), event.locationName)}
      thumbnail={
        <SignedPicture mediaKey={event.thumbKey} url={event.thumbUrl} />
      }
    />
  );
});

export function renderFeedRow({ item: row }: { item: FeedRow }): ReactElement {
  return (
    <View style={styles.row}>
      {row.type === 'day' ? (
        <DayHeading dayStartMs={row.dayStartMs} />
      ) : (
        <FeedEventCard event={row.event} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md / 2 },
});
