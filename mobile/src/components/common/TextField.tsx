import type { ReactElement } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

/** A labelled text input bound to a field of `useSchemaForm`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChangeText,
  ...inputProps
}: FormFieldProps<Values, Output> & InputProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={label}
        invalid={fieldState.invalid}
        value={field.value ?? ''}
        onBlur={field.onBlur}
        onChangeText={text => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        {...inputProps}
      />
    </Field>
  );
}
