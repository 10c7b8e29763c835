import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import {
  getErrorMessage,
  isApiError,
  reportUnexpectedError,
} from '../utils/errors';
import { showErrorToast } from '../utils/toast';
import { useIsMountedRef } from './useIsMountedRef';
import { useServices } from './useServices';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit(values: Output): Promise<unknown> | void;
}

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** A failure that names no field of the form. `FormError` shows it. */
  submitError: string | undefined;
  /** False during submission, so that `onSubmit` can navigate away. */
  hasUnsavedChanges: boolean;
};

/** A form validated by a domain schema. A failed `onSubmit` keeps the typed values. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const { crashReporter } = useServices();
  const isMountedRef = useIsMountedRef();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  function showSubmitError(error: unknown): void {
    const message = getErrorMessage(error);
    reportUnexpectedError(crashReporter, error);
    if (!isMountedRef.current) {
      // The user left during the submission, and would otherwise assume success.
      showErrorToast('Your last change is not confirmed', error);
    } else if (
      isApiError(error) &&
      error.field &&
      get(form.getValues(), error.field) !== undefined
    ) {
      form.setError(
        error.field as Path<Input>,
        { message },
        { shouldFocus: true },
      );
    } else {
      form.setError('root', { message });
    }
  }

  const validateAndSubmit = form.handleSubmit(async values => {
    const submittedInput = form.getValues();
    try {
      await onSubmit(values);
      form.reset(submittedInput, { keepValues: true });
    } catch (error) {
      showSubmitError(error);
    }
  });

  return {
    ...form,
    // The keyboard's return key stays active while the submit button is busy.
    submit: async () => (isSubmitting ? undefined : validateAndSubmit()),
    isSubmitting,
    submitError: errors.root?.message,
    hasUnsavedChanges: isDirty && !isSubmitting,
  };
}
