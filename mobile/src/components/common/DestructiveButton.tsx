import type { ReactElement } from 'react';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { Button } from './Button';
import type { IconName } from './Icon';

interface DestructiveButtonProps {
  label: string;
  icon?: IconName;
  /** The result of `useConfirmedAction`. */
  action: AsyncAction;
}

export function DestructiveButton({
  label,
  icon = 'delete',
  action,
}: DestructiveButtonProps): ReactElement {
  return (
    <Button
      label={label}
      variant="dangerOutline"
      icon={icon}
      loading={action.isPending}
      onPress={action.run}
    />
  );
}
