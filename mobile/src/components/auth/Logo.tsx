import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

export function Logo(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={84} height={84} aria-hidden>
      <Rect width={84} height={84} rx={22} fill={colors.onFill} />
      <Rect x={16} y={22} width={52} height={10} fill={colors.primaryFill} />
      <Rect x={22} y={36} width={9} height={30} fill={colors.primaryFill} />
      <Rect x={53} y={36} width={9} height={30} fill={colors.primaryFill} />
      <Circle cx={42} cy={44} r={5} fill={colors.logoLens} />
    </Svg>
  );
}
