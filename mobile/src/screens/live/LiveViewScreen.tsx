import type { ReactElement } from 'react';
import { DeviceGate } from '../../components/devices/DeviceGate';
import { LiveView } from '../../components/live/LiveView';
import type { ScreenProps } from '../../navigation/types';
import { darkTheme, ThemeContext } from '../../theme';

export function LiveViewScreen({
  route,
}: ScreenProps<'LiveView'>): ReactElement {
  return (
    <DeviceGate deviceId={route.params.deviceId} title="Live view">
      {({ device }) => (
        <ThemeContext value={darkTheme}>
          <LiveView device={device} />
        </ThemeContext>
      )}
    </DeviceGate>
  );
}
