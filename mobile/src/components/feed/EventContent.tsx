import type { EventDetail } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, VIDEO_ASPECT_RATIO } from '../../theme';
import { Banner, PlanBanner, SignedPicture } from '../common';
import { ClipPlayer } from './ClipPlayer';
import { EventActionBar } from './EventActionBar';
import { EventFacts } from './EventFacts';

/** In landscape a full-width picture would be taller than the screen. */
const MAX_MEDIA_HEIGHT_FRACTION = 0.7;

export function EventContent({ event }: { event: EventDetail }): ReactElement {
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
      <EventFacts event={event} />
    </>
  );
}

const styles = StyleSheet.create({
  fullBleed: {
    alignItems: 'center',
    marginHorizontal: -spacing.lg,
    marginBottom: spacing.xs,
  },
  media: { width: '100%' },
});
