import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { SubmitButton, type SubmittableForm } from './SubmitButton';

interface FormDialogProps {
  title: string;
  submitLabel?: string;
  form: SubmittableForm & { hasUnsavedChanges: boolean };
  onClose(): void;
  children: ReactNode;
}

/** A dialog around a short form. Once there is input, only Cancel discards it, not the back button. */
export function FormDialog({
  title,
  submitLabel = 'Save',
  form,
  onClose,
  children,
}: FormDialogProps): ReactElement | null {
  const isFocused = useIsFocused();
  // The dialog would cover a screen that a notification opens. `form` keeps the input.
  if (!isFocused) {
    return null;
  }
  return (
    <Dialog title={title} onClose={() => !form.hasUnsavedChanges && onClose()}>
      {children}
      <SubmitButton label={submitLabel} form={form} />
      <Button
        label="Cancel"
        variant="secondary"
        disabled={form.isSubmitting}
        onPress={onClose}
      />
    </Dialog>
  );
}
