import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ActivityZonesScreen(): ReactElement {
  return <Screen title="Activity zones" />;
}
