import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  Banner,
  Card,
  DestructiveButton,
  DetailRow,
  Row,
  Screen,
  Section,
} from '../../components/common';
import {
  DeviceGate,
  type DeviceProps,
} from '../../components/devices/DeviceGate';
import { DevicePreview } from '../../components/devices/DevicePreview';
import {
  NameRow,
  PlacementRow,
  ZonesRow,
} from '../../components/devices/DeviceSettingRows';
import { DeviceStatus } from '../../components/devices/DeviceStatus';
import { SnoozeRow } from '../../components/snooze/SnoozeRow';
import { useRemoveDevice } from '../../hooks/devices/useDeviceActions';
import type { ScreenProps } from '../../navigation/types';
import {
  describeDeviceKind,
  listDeviceProblems,
} from '../../utils/devices/deviceText';

function DeviceSettings({ device, location }: DeviceProps): ReactElement {
  const navigation = useNavigation();
  const removal = useRemoveDevice(device);
  const deviceId = device.id;
  const canEdit = location.role === 'owner';

  return (
    <Screen title={device.name}>
      {listDeviceProblems(device, location).map(({ title, advice }) => (
        <Banner
          key={title}
          icon="warning"
          tint="orange"
          title={title}
          message={advice}
        />
      ))}
      <DevicePreview device={device} />
      <DeviceStatus device={device} location={location} />
      <Section
        title="Settings"
        footnote={
          canEdit
            ? undefined
            : `Only an owner of ${location.name} can change this device.`
        }
      >
        <Card variant="rows">
          <NameRow device={device} canEdit={canEdit} />
          <PlacementRow device={device} canEdit={canEdit} />
          {device.supportsZones && (
            <ZonesRow
              device={device}
              canEdit={canEdit}
              isEntitled={location.entitled}
            />
          )}
          <SnoozeRow locationId={location.id} deviceId={deviceId} />
          {canEdit && (
            <Row
              icon="sync"
              title="Reconnect camera"
              subtitle="If its address or password changed"
              onPress={() =>
                navigation.navigate('ReconnectCamera', { deviceId })
              }
            />
          )}
        </Card>
      </Section>
      <Section title="About">
        <Card>
          <DetailRow label="Location" value={location.name} />
          <DetailRow label="Type" value={describeDeviceKind(device)} />
          <DetailRow label="Model" value={device.model || 'Unknown'} />
          <DetailRow label="Firmware" value={device.firmware || 'Unknown'} />
        </Card>
      </Section>
      {canEdit && <DestructiveButton label="Remove device" action={removal} />}
    </Screen>
  );
}

export function DeviceSettingsScreen({
  route,
}: ScreenProps<'DeviceSettings'>): ReactElement {
  return (
    <DeviceGate deviceId={route.params.deviceId} title="Device settings">
      {props => <DeviceSettings {...props} />}
    </DeviceGate>
  );
}
