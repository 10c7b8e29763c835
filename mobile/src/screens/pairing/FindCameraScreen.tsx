import type { ReactElement } from 'react';
import { Button } from '../../components/common';
import { DiscoveredCameraList } from '../../components/pairing/DiscoveredCameraList';
import { SetupStep } from '../../components/pairing/SetupStep';
import type { ScreenProps } from '../../navigation/types';

export function FindCameraScreen({
  navigation,
  route,
}: ScreenProps<'FindCamera'>): ReactElement {
  const { setup, hub } = route.params;
  return (
    <SetupStep
      step="camera"
      heading={`Choose your ${setup.type}`}
      message={`${hub.name} looks for cameras on its network.`}
      footer={
        <Button
          variant="secondary"
          label="Enter an address"
          onPress={() => navigation.navigate('CameraLogin', { setup, hub })}
        />
      }
    >
      <DiscoveredCameraList
        hubId={hub.id}
        onSelect={camera =>
          navigation.navigate('CameraLogin', { setup, hub, camera })
        }
      />
    </SetupStep>
  );
}
