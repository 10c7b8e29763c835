import { type Device, deviceInputSchema, type Placement } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useUpdateDevice } from '../../hooks/devices/useDeviceActions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useZones } from '../../hooks/zones/useZones';
import { PLACEMENT_NAMES } from '../../utils/devices/deviceText';
import { formatList } from '../../utils/text';
import {
  type IconName,
  type Option,
  OptionSheet,
  RenameDialog,
  Row,
} from '../common';

const PLACEMENT_ICONS: Record<Placement, IconName> = {
  indoor: 'chair',
  outdoor: 'park',
};

const PLACEMENT_OPTIONS: Option<Placement>[] = (
  ['outdoor', 'indoor'] as const
).map(placement => ({
  value: placement,
  title: PLACEMENT_NAMES[placement],
  subtitle: `Turns it ${placement === 'outdoor' ? 'on' : 'off'} in Armed Home`,
  icon: PLACEMENT_ICONS[placement],
}));

interface SettingRowProps {
  device: Device;
  canEdit: boolean;
}

export function NameRow({ device, canEdit }: SettingRowProps): ReactElement {
  const updateDevice = useUpdateDevice(device);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        icon="label"
        title="Name"
        subtitle={device.name}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <RenameDialog
          title="Rename device"
          hint="Alerts use this name."
          nameSchema={deviceInputSchema.shape.name}
          currentName={device.name}
          onSave={name => updateDevice({ name })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function PlacementRow({
  device,
  canEdit,
}: SettingRowProps): ReactElement {
  const update = useAsyncAction(
    'Could not change the placement',
    useUpdateDevice(device),
  );
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        icon={PLACEMENT_ICONS[device.placement]}
        title="Placement"
        subtitle={PLACEMENT_NAMES[device.placement]}
        disabled={update.isPending}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <OptionSheet
          title={`Where is ${device.name}?`}
          options={PLACEMENT_OPTIONS}
          selectedValue={device.placement}
          onSelect={placement => update.run({ placement })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function ZonesRow({
  device,
  canEdit,
  isEntitled,
}: SettingRowProps & { isEntitled: boolean }): ReactElement {
  const navigation = useNavigation();
  const zoneNames = useZones(device.id).data?.items.map(({ name }) => name);
  const coverage = zoneNames && (formatList(zoneNames) || 'Whole picture');

  function openZones(): void {
    navigation.navigate('ActivityZones', { deviceId: device.id });
  }

  return (
    <Row
      icon="pentagon"
      title="Activity zones"
      subtitle={isEntitled ? coverage : 'Off without a plan'}
      onPress={canEdit ? openZones : undefined}
    />
  );
}
