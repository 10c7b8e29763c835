import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import { memo, type ReactElement } from 'react';
import { type ColorName, sizes, type Tint, useTheme } from '../../theme';

export type IconName = MaterialIconsIconName;

/** How a mode, label or status is drawn. Spread it into `Row`, `Pill` or `IconSquare`. */
export interface IconAppearance {
  icon: IconName;
  tint: Tint;
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` for an icon on a tinted background. */
  tintColor?: string;
}

/** Decorative: the enclosing control carries the accessibility label. */
export const Icon = memo(function IconContent({
  name,
  size = sizes.icon,
  color = 'text',
  tintColor,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={tintColor ?? colors[color]}
    />
  );
});
