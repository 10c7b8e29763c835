import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function CaseStatusScreen(): ReactElement {
  return <Screen title="Case" />;
}
