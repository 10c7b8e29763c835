import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function MonitoringScreen(): ReactElement {
  return <Screen title="Monitoring" />;
}
