import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function LiveViewScreen(): ReactElement {
  return <Screen title="Live view" />;
}
