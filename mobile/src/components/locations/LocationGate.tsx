import type { Location } from '@lintel/domain';
import { Fragment, type ReactElement } from 'react';
import { useLocation } from '../../hooks/useLocations';
import { NotFoundScreen, NotFoundState } from '../common';

interface LocationGateProps {
  locationId: string;
  /** The screen title when the location is gone. */
  title: string;
  children(location: Location): ReactElement;
}

/** Renders a location's screen for as long as the user has access to that location. */
export function LocationGate({
  locationId,
  title,
  children,
}: LocationGateProps): ReactElement {
  const location = useLocation(locationId);
  if (location) {
    // Navigating to the open screen replaces `locationId` without remounting it.
    return <Fragment key={locationId}>{children(location)}</Fragment>;
  }
  return (
    <NotFoundScreen title={title}>
      <NotFoundState
        icon="location-off"
        title="This location is gone"
        message="It was deleted, or it is no longer shared with you."
      />
    </NotFoundScreen>
  );
}
