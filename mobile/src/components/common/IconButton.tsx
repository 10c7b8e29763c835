import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  color,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} style={styles.button} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
