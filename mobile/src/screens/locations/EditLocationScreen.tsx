import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function EditLocationScreen(): ReactElement {
  return <Screen title="Edit location" />;
}
