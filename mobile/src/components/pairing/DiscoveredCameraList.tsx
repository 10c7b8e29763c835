import type { DiscoveredCamera } from '@lintel/domain';
import type { ReactElement } from 'react';
import { useDiscoveredCameras } from '../../hooks/pairing/useHubs';
import { joinDetails } from '../../utils/text';
import { Button, Card, EmptyState, ErrorState, Row, Spinner } from '../common';

interface DiscoveredCameraListProps {
  hubId: string;
  onSelect(camera: DiscoveredCamera): void;
}

export function DiscoveredCameraList({
  hubId,
  onSelect,
}: DiscoveredCameraListProps): ReactElement {
  const { data, error, isFetching, refetch } = useDiscoveredCameras(hubId);
  const searchAction = { label: 'Search again', onPress: refetch };

  if (isFetching) {
    return (
      <Card variant="rows">
        <Row
          icon="wifi-find"
          title="Searching the network"
          trailing={<Spinner />}
        />
      </Card>
    );
  }
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!data?.items.length) {
    return (
      <EmptyState
        icon="videocam-off"
        title="No cameras found"
        message="Check that the camera is on the hub’s network, and that ONVIF is turned on in its settings."
        action={searchAction}
      />
    );
  }
  return (
    <>
      <Card variant="rows">
        {data.items.map(camera => (
          <Row
            key={camera.address}
            icon="videocam"
            tint={camera.added ? 'gray' : 'blue'}
            title={camera.name}
            subtitle={joinDetails(camera.host, camera.added && 'Already added')}
            onPress={camera.added ? undefined : () => onSelect(camera)}
          />
        ))}
      </Card>
      <Button variant="text" icon="refresh" {...searchAction} />
    </>
  );
}
