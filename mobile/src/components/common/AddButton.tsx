import type { ReactElement } from 'react';
import { Button } from './Button';
import { Text } from './Text';

interface AddButtonProps {
  label: string;
  isAtLimit: boolean;
  /** Shown below the disabled button while `isAtLimit` is true. */
  limitMessage: string;
  onPress(): void;
}

/** Ends a list that has a maximum length. */
export function AddButton({
  isAtLimit,
  limitMessage,
  ...props
}: AddButtonProps): ReactElement {
  return (
    <>
      <Button variant="secondary" icon="add" disabled={isAtLimit} {...props} />
      {isAtLimit && (
        <Text variant="secondary" color="textMuted" align="center">
          {limitMessage}
        </Text>
      )}
    </>
  );
}
