import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function AddLocationScreen(): ReactElement {
  return <Screen title="Add location" />;
}
