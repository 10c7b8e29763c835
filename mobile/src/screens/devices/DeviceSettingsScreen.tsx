import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function DeviceSettingsScreen(): ReactElement {
  return <Screen title="Device settings" />;
}
