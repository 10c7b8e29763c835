import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function MembersScreen(): ReactElement {
  return <Screen title="Members" />;
}
