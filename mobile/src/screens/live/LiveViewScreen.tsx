import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components/common';
import { LiveView } from '../../components/live/LiveView';
import { useDevice } from '../../hooks/useDevices';
import type { ScreenProps } from '../../navigation/types';
import { darkTheme, ThemeContext } from '../../theme';

export function LiveViewScreen({
  route,
  navigation,
}: ScreenProps<'LiveView'>): ReactElement {
  const device = useDevice(route.params.deviceId);

  if (!device) {
    return (
      <Screen title="Live view">
        <EmptyState
          icon="videocam-off"
          title="Camera not found"
          message="It was removed, or you no longer have access to it."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <ThemeContext value={darkTheme}>
      {/* A notification can change the route's device while the screen is open. */}
      <LiveView key={device.id} device={device} />
    </ThemeContext>
  );
}
