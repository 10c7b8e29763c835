import type { Location } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDevices } from '../../hooks/useDevices';
import {
  describeDeviceKind,
  listDeviceProblems,
} from '../../utils/devices/deviceText';
import { Card, DEVICE_ICONS, Row, Section } from '../common';

export function DeviceSection({
  location,
}: {
  location: Location;
}): ReactElement {
  const navigation = useNavigation();
  const locationId = location.id;
  const devices = useDevices(locationId);
  const isOwner = location.role === 'owner';

  if (devices.length === 0 && !isOwner) {
    return <Section title="Devices" footnote="No owner has added one yet." />;
  }
  return (
    <Section title="Devices">
      <Card variant="rows">
        {devices.map(device => (
          <Row
            key={device.id}
            icon={DEVICE_ICONS[device.type]}
            title={device.name}
            subtitle={describeDeviceKind(device)}
            warning={listDeviceProblems(device, location)[0]?.title}
            onPress={() =>
              navigation.navigate('DeviceSettings', { deviceId: device.id })
            }
          />
        ))}
        {isOwner && (
          <>
            <Row
              icon="add-a-photo"
              tint="gray"
              title="Add device"
              onPress={() => navigation.navigate('AddDevice', { locationId })}
            />
            <Row
              icon="router"
              tint="gray"
              title="Hubs"
              onPress={() => navigation.navigate('Hubs', { locationId })}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
