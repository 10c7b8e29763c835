import type { ReactElement } from 'react';
import { Button } from './Button';
import { FormError } from './FormError';

interface SubmitButtonProps {
  label: string;
  /** The result of `useSchemaForm`. */
  form: {
    submit(): Promise<void>;
    isSubmitting: boolean;
    submitError?: string;
  };
}

/** A form's submit button, below the error of its last submission. */
export function SubmitButton({ label, form }: SubmitButtonProps): ReactElement {
  return (
    <>
      <FormError message={form.submitError} />
      <Button label={label} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
