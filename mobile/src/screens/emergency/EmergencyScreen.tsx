import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function EmergencyScreen(): ReactElement {
  return <Screen title="Emergency" />;
}
