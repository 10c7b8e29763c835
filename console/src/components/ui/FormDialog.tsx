import { Dialog } from 'radix-ui';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { toast } from 'sonner';
import { z } from 'zod';
import { Button } from './Button';
import { Form, type FormProps } from './Form';

interface DialogProps {
  /** The button that opens it. An open dialog stays open when this goes away. */
  trigger: ReactNode;
  title: string;
  description: string;
  successMessage: string;
}

export function FormDialog<Input extends FieldValues, Output>({
  trigger,
  title,
  description,
  successMessage,
  onSubmit,
  ...formProps
}: DialogProps & FormProps<Input, Output>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  async function submitAndClose(values: Output): Promise<void> {
    await onSubmit(values);
    setIsOpen(false);
    toast.success(successMessage);
  }

  return (
    <Dialog.Root open={isOpen} onOpenChange={setIsOpen}>
      {trigger && <Dialog.Trigger asChild>{trigger}</Dialog.Trigger>}
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-20 grid grid-cols-1 place-items-center overflow-y-auto bg-scrim p-3">
          <Dialog.Content
            className="w-full max-w-md rounded-[1.25rem] border bg-card p-5 shadow-xl sm:p-6"
            // A stray click must not discard what was typed.
            onInteractOutside={event => event.preventDefault()}
          >
            <Dialog.Title className="text-lg font-semibold">
              {title}
            </Dialog.Title>
            <Dialog.Description className="mt-1 mb-4 text-sm text-muted">
              {description}
            </Dialog.Description>
            <Form
              {...formProps}
              onSubmit={submitAndClose}
              secondaryAction={
                <Button onClick={() => setIsOpen(false)}>Back</Button>
              }
            />
          </Dialog.Content>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}

const noFieldsSchema = z.object({});

export function ConfirmDialog(
  props: DialogProps & { submitLabel: string; onSubmit(): Promise<unknown> },
): ReactNode {
  return (
    <FormDialog {...props} schema={noFieldsSchema} submitVariant="emergency" />
  );
}
