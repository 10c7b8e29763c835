import type { Device, Location } from '@lintel/domain';
import { Fragment, type ReactElement } from 'react';
import { useDevice } from '../../hooks/useDevices';
import { useLocation } from '../../hooks/useLocations';
import { NotFoundScreen, NotFoundState } from '../common';

export interface DeviceProps {
  device: Device;
  location: Location;
}

interface DeviceGateProps {
  deviceId: string;
  /** The screen title when the device is gone. */
  title: string;
  children(props: DeviceProps): ReactElement;
}

/** Renders a device's screen for as long as the user has access to that device. */
export function DeviceGate({
  deviceId,
  title,
  children,
}: DeviceGateProps): ReactElement {
  const device = useDevice(deviceId);
  const location = useLocation(device?.locationId);
  if (device && location) {
    // Navigating to the open screen replaces `deviceId` without remounting it.
    return <Fragment key={deviceId}>{children({ device, location })}</Fragment>;
  }
  return (
    <NotFoundScreen title={title}>
      <NotFoundState
        icon="videocam-off"
        title="This device is gone"
        message="It was removed, or it is no longer shared with you."
      />
    </NotFoundScreen>
  );
}
