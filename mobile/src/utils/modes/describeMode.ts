import type { Device, Location, Mode } from '@lintel/domain';
import { formatCount } from '../text';

export function findMode(location: Location, modeId: string): Mode | undefined {
  return location.modes.find(({ id }) => id === modeId);
}

/** Summarizes which of `devices` watch for motion under the mode's rules. */
export function describeMode(
  { deviceRules }: Pick<Mode, 'deviceRules'>,
  devices: Device[],
): string {
  if (devices.length === 0) {
    return 'No cameras yet';
  }
  const ruleByDeviceId = new Map(
    deviceRules.map(rule => [rule.deviceId, rule]),
  );
  const isWatching = (device: Device): boolean =>
    ruleByDeviceId.get(device.id)?.motion ?? false;
  const watchingCount = devices.filter(isWatching).length;

  if (watchingCount === devices.length) {
    return 'All cameras';
  }
  if (watchingCount === 0) {
    const doesRing = devices.some(
      ({ id, type }) => type === 'doorbell' && ruleByDeviceId.get(id)?.notify,
    );
    return doesRing ? 'Doorbell rings only' : 'No motion detection';
  }
  if (
    devices.every(
      device => isWatching(device) === (device.placement === 'outdoor'),
    )
  ) {
    return 'Outdoor cameras only';
  }
  return `${watchingCount} of ${formatCount(devices.length, 'camera')}`;
}
