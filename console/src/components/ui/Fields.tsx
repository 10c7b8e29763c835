import { type ComponentProps, type ReactNode, useId } from 'react';
import { useController } from 'react-hook-form';

export const INPUT_CLASSES =
  'block min-h-11 w-full rounded-xl border border-muted/60 bg-card px-3 py-2 text-base placeholder:text-muted focus-visible:-outline-offset-1 aria-invalid:border-danger aria-invalid:outline-danger';

export function FieldError({
  id,
  message,
}: {
  id?: string;
  message?: string;
}): ReactNode {
  return (
    message && (
      <p id={id} role="alert" className="text-sm font-medium text-danger">
        {message}
      </p>
    )
  );
}

interface TextFieldProps extends Pick<
  ComponentProps<'input'>,
  'type' | 'autoComplete' | 'autoFocus' | 'inputMode' | 'spellCheck'
> {
  name: string;
  label: string;
  hint?: string;
  multiline?: boolean;
}

export function TextField({
  name,
  label,
  hint,
  multiline,
  ...inputProps
}: TextFieldProps): ReactNode {
  const id = useId();
  const { field, fieldState } = useController({ name });
  const Control = multiline ? 'textarea' : 'input';
  return (
    <div className="space-y-1.5">
      <label htmlFor={id} className="block text-sm font-semibold">
        {label}
      </label>
      <Control
        id={id}
        autoComplete="off"
        aria-invalid={fieldState.invalid}
        aria-describedby={`${id}-error ${id}-hint`}
        className={INPUT_CLASSES}
        {...inputProps}
        {...field}
        value={field.value ?? ''}
      />
      <FieldError id={`${id}-error`} message={fieldState.error?.message} />
      {hint && (
        <p id={`${id}-hint`} className="text-sm text-muted">
          {hint}
        </p>
      )}
    </div>
  );
}

interface RadioFieldProps {
  name: string;
  label: string;
  options: { value: string; label: string; hint?: string }[];
}

export function RadioField({
  name,
  label,
  options,
}: RadioFieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <fieldset className="space-y-1.5">
      <legend className="text-sm font-semibold">{label}</legend>
      {options.map(option => (
        <label
          key={option.value}
          className="flex min-h-11 cursor-pointer items-center gap-3 rounded-xl border px-3 py-2 has-checked:border-primary"
        >
          <input
            type="radio"
            className="size-4 shrink-0 accent-button"
            {...field}
            value={option.value}
            checked={field.value === option.value}
          />
          <span>
            {option.label}{' '}
            <span className="block text-sm text-muted">{option.hint}</span>
          </span>
        </label>
      ))}
      <FieldError message={fieldState.error?.message} />
    </fieldset>
  );
}
