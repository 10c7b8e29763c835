import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  type FormFieldProps,
  IconButton,
  type InputProps,
  TextField,
} from '../common';

/** For text that the keyboard must not correct, capitalize or complete. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} satisfies InputProps;

export function PasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & InputProps,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      secureTextEntry={!isVisible}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          color="textMuted"
          accessibilityLabel={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
