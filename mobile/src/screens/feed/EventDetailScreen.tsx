import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function EventDetailScreen(): ReactElement {
  return <Screen title="Event" />;
}
