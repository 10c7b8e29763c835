import type { EventDetail } from '@lintel/domain';
import { useEffect } from 'react';
import { eventService } from '../../api/services/eventService';
import { type QueryResult, useApiCall } from '../useApiCall';

/** Loads an event for viewing, which marks it as reviewed. */
export function useViewedEvent(eventId: string): QueryResult<EventDetail> {
  const query = eventService.useGetEventQuery({ params: { eventId } });
  const setEventReviewed = useApiCall(eventService.endpoints.setEventReviewed);
  const isLoaded = query.data !== undefined;

  useEffect(() => {
    if (isLoaded) {
      // After a failure the event stays unreviewed, and its button offers to mark it.
      setEventReviewed({ params: { eventId }, body: { reviewed: true } }).catch(
        () => undefined,
      );
    }
  }, [eventId, isLoaded, setEventReviewed]);

  return query;
}
