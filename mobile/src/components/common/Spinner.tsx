import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorName, useTheme } from '../../theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({
  color = 'primary',
  size,
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading" color={colors[color]} size={size} />
  );
}
