import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function SignInScreen(): ReactElement {
  return <Screen title="Sign in" />;
}
