import { EVENT_RETENTION_DAYS } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  IconButton,
  NotFoundState,
  QueryContent,
  Screen,
} from '../../components/common';
import { EventContent } from '../../components/feed/EventContent';
import { EventFacts } from '../../components/feed/EventFacts';
import { useViewedEvent } from '../../hooks/feed/useViewedEvent';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorReason } from '../../utils/errors';
import { getEventTitle } from '../../utils/feed/eventText';

function EventView({ eventId }: { eventId: string }): ReactElement {
  const navigation = useNavigation();
  const { event, details } = useViewedEvent(eventId);

  if (hasErrorReason(details.error, 'notFound', 'gone')) {
    return (
      <Screen title="Event">
        <NotFoundState
          icon="videocam-off"
          title="This event is gone"
          message={`It was deleted, or it is more than ${EVENT_RETENTION_DAYS} days old.`}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={event ? getEventTitle(event) : 'Event'}
      headerAction={
        event && (
          <IconButton
            icon="videocam"
            color="primary"
            accessibilityLabel="Open live view"
            onPress={() =>
              navigation.navigate('LiveView', { deviceId: event.deviceId })
            }
          />
        )
      }
    >
      {event && <EventContent event={event} />}
      <QueryContent
        query={details}
        compactError={event !== undefined}
        skeletonHeights={event ? [200] : [200, 72, 200]}
      >
        {eventDetail => <EventFacts event={eventDetail} />}
      </QueryContent>
    </Screen>
  );
}

export function EventDetailScreen({
  route,
}: ScreenProps<'EventDetail'>): ReactElement {
  const { eventId } = route.params;
  // A notification tapped on this screen changes the params without remounting it.
  return <EventView key={eventId} eventId={eventId} />;
}
