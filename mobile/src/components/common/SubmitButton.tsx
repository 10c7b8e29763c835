import type { ReactElement } from 'react';
import { Button } from './Button';
import { FormError } from './FormError';

/** Part of the result of `useSchemaForm`. */
export interface SubmittableForm {
  submit(): Promise<void>;
  isSubmitting: boolean;
  submitError?: string;
}

interface SubmitButtonProps {
  label: string;
  form: SubmittableForm;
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
