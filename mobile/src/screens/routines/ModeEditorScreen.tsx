import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ModeEditorScreen(): ReactElement {
  return <Screen title="Mode" />;
}
