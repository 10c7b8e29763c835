import type { Device, Location } from '@lintel/domain';
import type { ReactElement } from 'react';
import { useActiveSnoozes } from '../../hooks/snooze/useSnoozes';
import { useDevices } from '../../hooks/useDevices';
import { useLocations } from '../../hooks/useLocations';
import { useAppSelector } from '../../hooks/useStore';
import { formatList } from '../../utils/text';
import { Banner } from '../common';
import { OpenCaseCard } from '../emergency/OpenCaseCard';
import { InvitationCard } from '../locations/InvitationCard';
import { MonitoringBanner } from '../monitoring/MonitoringBanner';
import { SnoozeBanner } from '../snooze/SnoozeBanner';
import { NotificationPrompt } from './SetupPrompts';

interface DashboardNoticesProps {
  /** Undefined for all locations. */
  locationId?: string;
}

function lacksObjectDetection(location: Location, devices: Device[]): boolean {
  return (
    location.entitled &&
    devices.some(
      ({ locationId, online, reported }) =>
        locationId === location.id &&
        online &&
        reported?.objectDetectionAvailable === false,
    )
  );
}

/** Conditions that need attention. They stay above the widgets and cannot be hidden. */
export function DashboardNotices({
  locationId,
}: DashboardNoticesProps): ReactElement {
  const locations = useLocations(locationId);
  const devices = useDevices(locationId);
  // Not filtered by `locations`: an emergency at any home must be seen.
  const openCases = useAppSelector(state => state.dashboard.data?.openCases);
  const invitations = useAppSelector(
    state => state.dashboard.data?.invitations,
  );
  const snoozes = useActiveSnoozes().filter(snooze =>
    locations.some(({ id }) => id === snooze.locationId),
  );
  const motionOnlyNames = locations
    .filter(location => lacksObjectDetection(location, devices))
    .map(({ name }) => name);

  return (
    <>
      {openCases?.map(caseSummary => (
        <OpenCaseCard key={caseSummary.id} caseSummary={caseSummary} />
      ))}
      {locations
        .filter(location => location.monitoringEnabled)
        .map(location => (
          <MonitoringBanner key={location.id} location={location} />
        ))}
      {motionOnlyNames.length > 0 && (
        <Banner
          icon="warning"
          tint="orange"
          title="Object detection unavailable"
          message={`Cameras at ${formatList(motionOnlyNames)} report plain motion until the hub has loaded its detection model.`}
        />
      )}
      {snoozes.map(snooze => (
        <SnoozeBanner
          key={snooze.deviceId ?? snooze.locationId}
          snooze={snooze}
        />
      ))}
      {invitations?.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <NotificationPrompt />
    </>
  );
}
