import {
  type Device,
  type DeviceType,
  type Location,
  LOW_BATTERY_PCT,
  type Placement,
} from '@lintel/domain';

export const PLACEMENT_NAMES: Record<Placement, string> = {
  indoor: 'Indoor',
  outdoor: 'Outdoor',
};

const TYPE_NOUNS: Record<DeviceType, string> = {
  camera: 'camera',
  doorbell: 'doorbell',
  floodlight: 'floodlight camera',
};

/** Returns "Outdoor doorbell". */
export function describeDeviceKind({ placement, type }: Device): string {
  return `${PLACEMENT_NAMES[placement]} ${TYPE_NOUNS[type]}`;
}

interface DeviceProblem {
  title: string;
  advice: string;
}

/** Most severe first. An offline device's last report is stale, so only its battery level counts. */
export function listDeviceProblems(
  { online, reported, batteryPct }: Device,
  { entitled }: Location,
): DeviceProblem[] {
  const problems: DeviceProblem[] = [];
  if (!online) {
    problems.push({
      title: 'Offline',
      advice:
        'It can’t alert you. Check the power and network of the camera and its hub.',
    });
  }
  if (online && reported?.recordingFailed) {
    problems.push({
      title: 'Not recording',
      advice:
        'The hub keeps trying. If this lasts, check its free disk space and restart the camera.',
    });
  }
  if (online && entitled && reported?.objectDetectionAvailable === false) {
    problems.push({
      title: 'No object detection',
      advice:
        'The hub can’t run its detection model, so all activity is reported as motion.',
    });
  }
  if (batteryPct !== null && batteryPct <= LOW_BATTERY_PCT) {
    problems.push({
      title: 'Low battery',
      advice: 'Charge or replace the battery soon.',
    });
  }
  return problems;
}
