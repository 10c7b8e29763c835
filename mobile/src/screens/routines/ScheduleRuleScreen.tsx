import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ScheduleRuleScreen(): ReactElement {
  return <Screen title="Rule" />;
}
