import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import {
  type SchemaFormOptions,
  useSchemaForm,
} from '../../lib/hooks/useSchemaForm';
import { Button, type ButtonProps } from './Button';
import { FieldError } from './Fields';

export interface FormProps<Input extends FieldValues, Output>
  extends PropsWithChildren, SchemaFormOptions<Input, Output> {
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  secondaryAction?: ReactNode;
}

export function Form<Input extends FieldValues, Output>({
  submitLabel,
  submitVariant = 'primary',
  secondaryAction,
  children,
  ...options
}: FormProps<Input, Output>): ReactNode {
  const { form, submit } = useSchemaForm(options);
  const { errors, isSubmitting } = form.formState;
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit} className="space-y-4">
        {children}
        <FieldError message={errors.root?.message} />
        <div className="flex flex-wrap gap-2 *:grow">
          {secondaryAction}
          <Button type="submit" variant={submitVariant} loading={isSubmitting}>
            {submitLabel}
          </Button>
        </div>
      </form>
    </FormProvider>
  );
}
