import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function HubsScreen(): ReactElement {
  return <Screen title="Hubs" />;
}
