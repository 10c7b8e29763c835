import type { CameraEvent } from '@lintel/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, VIDEO_ASPECT_RATIO } from '../../theme';
import { Banner, PlanBanner, SignedPicture } from '../common';
import { ClipPlayer } from './ClipPlayer';
import { EventActionBar } from './EventActionBar';

/** In landscape a full-width picture would be taller than the screen. */
const MAX_MEDIA_HEIGHT_FRACTION = 0.7;

/** Memoized, because its screen renders at the start and the end of every refetch. */
export const EventContent = memo(function EventContentView({
  event,
}: {
  event: CameraEvent;
}): ReactElement {
  const { height } = useWindowDimensions();
  const maxWidth = height * MAX_MEDIA_HEIGHT_FRACTION * VIDEO_ASPECT_RATIO;
  return (
    <>
      <View style={styles.fullBleed}>
        <View style={[styles.media, { maxWidth }]}>
          {event.clipKey ? (
            <ClipPlayer event={event} clipKey={event.clipKey} />
          ) : (
            <SignedPicture
              mediaKey={event.thumbKey}
              url={event.thumbUrl}
              resizeMode="contain"
            />
          )}
        </View>
      </View>
      {event.clipState === 'locked' && (
        <PlanBanner
          locationId={event.locationId}
          message="Video history needs a plan."
        />
      )}
      {event.clipState === 'none' && (
        <Banner
          icon="videocam-off"
          tint="gray"
          message="No clip was recorded for this event."
        />
      )}
      <EventActionBar event={event} />
    </>
  );
});

const styles = StyleSheet.create({
  fullBleed: {
    alignItems: 'center',
    marginHorizontal: -spacing.lg,
    marginBottom: spacing.xs,
  },
  media: { width: '100%' },
});
