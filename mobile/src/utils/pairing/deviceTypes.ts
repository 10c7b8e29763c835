import type { CameraProbe, DeviceType } from '@lintel/domain';

export const DEVICE_TYPE_TEXTS: Record<
  DeviceType,
  { title: string; subtitle: string; suggestedNames: string[] }
> = {
  camera: {
    title: 'Camera',
    subtitle: 'Indoors or outdoors',
    suggestedNames: ['Living Room', 'Back Yard', 'Garage'],
  },
  doorbell: {
    title: 'Doorbell',
    subtitle: 'Tells you when someone rings',
    suggestedNames: ['Front Door', 'Back Door', 'Gate'],
  },
  floodlight: {
    title: 'Floodlight',
    subtitle: 'A camera with a light',
    suggestedNames: ['Driveway', 'Back Yard', 'Garage'],
  },
};

/** What a user would expect of a device of `type` that the probed camera cannot do. */
export function listLimitations(
  type: DeviceType,
  probe: CameraProbe,
): string[] {
  return [
    type === 'doorbell' &&
      !probe.supportsRing &&
      'This camera doesn’t report a doorbell button, so Lintel can’t tell you when someone rings.',
    type === 'floodlight' &&
      !probe.capabilities.light &&
      'Lintel can’t switch this camera’s light.',
    !probe.supportsZones &&
      'This camera can pan and tilt, so it has no activity zones.',
  ].filter(limitation => limitation !== false);
}
