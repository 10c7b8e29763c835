import type { Hub } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRemoveHub } from '../../hooks/pairing/useHubs';
import { useDevices } from '../../hooks/useDevices';
import { Card, DEVICE_ICONS, Divider, Row, Spinner } from '../common';
import { HubRow } from './HubRow';

export function HubCard({ hub }: { hub: Hub }): ReactElement {
  const navigation = useNavigation();
  const devices = useDevices().filter(device => device.hubId === hub.id);
  const removal = useRemoveHub(hub);
  return (
    <Card variant="rows">
      <HubRow hub={hub} />
      {devices.length > 0 && <Divider />}
      {devices.map(({ id: deviceId, type, name, model }) => (
        <Row
          key={deviceId}
          icon={DEVICE_ICONS[type]}
          title={name}
          subtitle={model}
          onPress={() => navigation.navigate('DeviceSettings', { deviceId })}
        />
      ))}
      <Divider />
      <Row
        destructive
        icon="delete"
        title="Remove hub"
        aria-label={`Remove ${hub.name}`}
        disabled={removal.isPending}
        trailing={removal.isPending && <Spinner />}
        onPress={removal.run}
      />
    </Card>
  );
}
