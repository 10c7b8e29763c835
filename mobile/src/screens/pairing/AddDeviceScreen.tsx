import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function AddDeviceScreen(): ReactElement {
  return <Screen title="Add device" />;
}
