import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function PlanScreen(): ReactElement {
  return <Screen title="Plan" />;
}
