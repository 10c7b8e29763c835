import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function FeedScreen(): ReactElement {
  return <Screen title="Feed" />;
}
