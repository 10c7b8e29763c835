import type { Device } from '../devices/device';
import type { DeviceRule, ModeKind } from './mode';

/** A custom mode starts with a device fully on, so that a new camera is never silently idle. */
export function getDefaultDeviceRule(
  kind: ModeKind,
  device: Pick<Device, 'id' | 'type' | 'placement'>,
): DeviceRule {
  if (kind === 'disarmed') {
    const isDoorbell = device.type === 'doorbell';
    return {
      deviceId: device.id,
      motion: false,
      record: isDoorbell,
      notify: isDoorbell,
    };
  }
  const enabled = kind !== 'home' || device.placement === 'outdoor';
  return {
    deviceId: device.id,
    motion: enabled,
    record: enabled,
    notify: enabled,
  };
}
