import type { MouseEvent, ReactNode } from 'react';
import { useAction } from '../../lib/hooks/useAction';
import { Button, type ButtonProps } from './Button';

interface ActionButtonProps extends Omit<ButtonProps, 'loading' | 'onClick'> {
  action: () => Promise<unknown>;
  successMessage?: string;
}

/** Runs `action` without asking for confirmation. */
export function ActionButton({
  action,
  successMessage,
  ...buttonProps
}: ActionButtonProps): ReactNode {
  const { mutate, isPending } = useAction(action, successMessage);

  // An action can move another button under the pointer before the second click of a double click.
  function handleClick({ detail: clickCount }: MouseEvent): void {
    if (clickCount < 2) {
      mutate();
    }
  }

  return <Button {...buttonProps} loading={isPending} onClick={handleClick} />;
}
