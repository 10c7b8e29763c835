import { type CameraEvent, MINUTE_MS } from '@lintel/domain';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useCachedImage } from '../../hooks/useCachedImage';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { joinDetails } from '../../utils/text';
import { formatDuration } from '../../utils/time';
import { Picture } from '../common';
import { EventCard } from '../feed/EventCard';

interface LatestEventCardProps {
  event: CameraEvent;
  showsLocation: boolean;
}

/** An event card whose thumbnail is available offline. */
export function LatestEventCard({
  event,
  showsLocation,
}: LatestEventCardProps): ReactElement {
  const { formatTime, formatDayAndTime } = useTimeFormat();
  const isToday = isSameDay(event.startedAt, useNow(MINUTE_MS));
  const { uri } = useCachedImage(event.id, {
    mediaKey: event.thumbKey,
    url: event.thumbUrl,
    version: event.thumbKey,
  });
  const details = joinDetails(
    isToday ? formatTime(event.startedAt) : formatDayAndTime(event.startedAt),
    showsLocation
      ? event.locationName
      : event.durationSec > 0 && formatDuration(event.durationSec),
  );
  return (
    <EventCard
      event={event}
      details={details}
      thumbnail={<Picture uri={uri} />}
    />
  );
}
