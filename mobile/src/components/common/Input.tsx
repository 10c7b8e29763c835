import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import { useControlStyles } from './Field';
import { Icon, type IconName } from './Icon';

export interface InputProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A control inside the outline, after the text. */
  trailing?: ReactNode;
  invalid?: boolean;
  onBlur?(): void;
}

export function Input({
  icon,
  trailing,
  invalid = false,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        controlStyles.control,
        isFocused && controlStyles.focused,
        invalid && controlStyles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color="textMuted" />}
      <TextInput
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[styles.input, props.multiline && styles.multiline]}
        // On iOS a text view that scrolls itself leaves the caret behind the keyboard.
        scrollEnabled={!props.multiline}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...props}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.text,
    // The enclosing outline shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailing: { marginRight: -spacing.md },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
