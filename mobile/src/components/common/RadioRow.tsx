import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface RadioRowProps extends RowProps {
  selected: boolean;
  onPress(): void;
}

export function RadioRow({ selected, ...props }: RadioRowProps): ReactElement {
  return (
    <Row
      role="radio"
      aria-checked={selected}
      trailing={selected && <Icon name="check-circle" color="primary" />}
      {...props}
    />
  );
}
