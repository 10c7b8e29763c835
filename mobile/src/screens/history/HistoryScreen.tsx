import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function HistoryScreen(): ReactElement {
  return <Screen title="History" />;
}
