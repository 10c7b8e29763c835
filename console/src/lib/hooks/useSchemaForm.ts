import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { BaseSyntheticEvent } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../apiClient';

export interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues?: DefaultValues<Input>;
  onSubmit(values: Output): Promise<unknown>;
}

/** The form is cleared after a success. After a failure it keeps its values and shows the error on its field. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>): {
  form: UseFormReturn<Input, unknown, Output>;
  submit: (event: BaseSyntheticEvent) => Promise<void>;
} {
  const queryClient = useQueryClient();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  const submit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
      form.reset();
    } catch (error) {
      const field = error instanceof ApiError ? error.details.field : undefined;
      form.setError((field as Path<Input> | undefined) ?? 'root', {
        message: (error as Error).message,
      });
    }
    void queryClient.invalidateQueries();
  });

  return { form, submit };
}
