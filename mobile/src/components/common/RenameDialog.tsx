import type { ReactElement } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormDialog } from './FormDialog';
import { TextField } from './TextField';

interface RenameDialogProps {
  title: string;
  hint?: string;
  nameSchema: z.ZodString;
  currentName: string;
  /** The dialog stays open and shows the error if it rejects. */
  onSave(name: string): Promise<unknown> | void;
  onClose(): void;
}

export function RenameDialog({
  title,
  hint,
  nameSchema,
  currentName,
  onSave,
  onClose,
}: RenameDialogProps): ReactElement {
  const form = useSchemaForm({
    schema: z.object({ name: nameSchema }),
    defaultValues: { name: currentName },
    async onSubmit({ name }) {
      await onSave(name);
      onClose();
    },
  });
  return (
    <FormDialog
      title={title}
      submitLabel="Rename"
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint={hint}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
