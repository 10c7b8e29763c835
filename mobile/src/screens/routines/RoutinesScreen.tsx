import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function RoutinesScreen(): ReactElement {
  return <Screen title="Routines" />;
}
