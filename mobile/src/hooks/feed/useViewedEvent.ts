import type { CameraEvent, EventDetail } from '@lintel/domain';
import { useEffect, useEffectEvent } from 'react';
import { eventService } from '../../api/services/eventService';
import type { RootState } from '../../store/store';
import { type QueryResult, useApiCall } from '../useApiCall';
import { useAppSelector } from '../useStore';

const { endpoints, util } = eventService;

interface ViewedEvent {
  /** A list's copy until `details` has loaded, so that the clip does not wait for that request. */
  event: CameraEvent | undefined;
  details: QueryResult<EventDetail>;
}

function selectListedEvent(
  state: RootState,
  eventId: string,
): CameraEvent | undefined {
  const feedEvents = util
    .selectCachedArgsForQuery(state, 'listEvents')
    .flatMap(
      filters => endpoints.listEvents.select(filters)(state).data?.pages ?? [],
    )
    .flatMap(page => page.items);
  const latestEvents = state.dashboard.data?.latestEvents ?? [];
  return [...latestEvents, ...feedEvents].find(({ id }) => id === eventId);
}

/** Loads an event for viewing, which marks it as reviewed. */
export function useViewedEvent(eventId: string): ViewedEvent {
  const params = { eventId };
  const details = eventService.useGetEventQuery({ params });
  const event = useAppSelector(
    state => details.data ?? selectListedEvent(state, eventId),
  );
  const setEventReviewed = useApiCall(endpoints.setEventReviewed);
  const isLoaded = details.data !== undefined;

  const markReviewed = useEffectEvent(() => {
    if (!event?.reviewed) {
      // After a failure the event stays unreviewed, and its button offers to mark it.
      setEventReviewed({ params, body: { reviewed: true } }).catch(
        () => undefined,
      );
    }
  });
  useEffect(() => {
    if (isLoaded) {
      markReviewed();
    }
  }, [isLoaded]);

  return { event, details };
}
