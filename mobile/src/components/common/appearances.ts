import type { DeviceType, Label, ModeKind } from '@lintel/domain';
import type { IconAppearance, IconName } from './Icon';

export const MODE_APPEARANCES: Record<ModeKind, IconAppearance> = {
  away: { icon: 'shield', tint: 'blue' },
  home: { icon: 'night-shelter', tint: 'green' },
  disarmed: { icon: 'lock-open', tint: 'gray' },
  custom: { icon: 'tune', tint: 'orange' },
};

export const LABEL_APPEARANCES: Record<Label, IconAppearance> = {
  ring: { icon: 'doorbell', tint: 'blue' },
  person: { icon: 'person', tint: 'blue' },
  package: { icon: 'inventory-2', tint: 'orange' },
  vehicle: { icon: 'directions-car', tint: 'green' },
  animal: { icon: 'pets', tint: 'orange' },
  motion: { icon: 'sensors', tint: 'gray' },
};

export const DEVICE_ICONS: Record<DeviceType, IconName> = {
  camera: 'videocam',
  doorbell: 'doorbell',
  floodlight: 'highlight',
};
