import type { EventDetail } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Banner, PlanBanner, SignedPicture } from '../common';
import { ClipPlayer } from './ClipPlayer';
import { EventActionBar } from './EventActionBar';
import { EventFacts } from './EventFacts';

export function EventContent({ event }: { event: EventDetail }): ReactElement {
  return (
    <>
      <View style={styles.media}>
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
  media: { marginHorizontal: -spacing.lg, marginBottom: spacing.xs },
});
