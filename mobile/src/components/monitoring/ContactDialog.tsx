import {
  type VerificationContact,
  verificationContactSchema,
} from '@lintel/domain';
import type { ReactElement, ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormDialog, TextField } from '../common';

interface ContactDialogProps {
  title: string;
  submitLabel?: string;
  contact?: VerificationContact;
  onSave(contact: VerificationContact): Promise<void>;
  onClose(): void;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function ContactDialog({
  contact,
  onSave,
  children,
  ...dialogProps
}: ContactDialogProps): ReactElement {
  const form = useSchemaForm({
    schema: verificationContactSchema,
    defaultValues: contact ?? { name: '', phone: '' },
    onSubmit: values => onSave(values).then(dialogProps.onClose),
  });
  return (
    <FormDialog form={form} {...dialogProps}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        label="Phone number"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submit}
      />
      {children}
    </FormDialog>
  );
}
