import { MAX_VERIFICATION_CONTACTS } from '@lintel/domain';
import { type ReactElement, useState } from 'react';
import type { MonitoringEditor } from '../../hooks/monitoring/useMonitoring';
import { useConfirm } from '../../hooks/useConfirm';
import { AddButton, Button, Card, Section } from '../common';
import { ContactDialog } from './ContactDialog';
import { ContactRow } from './ContactRow';

export function ContactList({
  editor,
}: {
  editor: MonitoringEditor;
}): ReactElement {
  const { monitoring, change, saveChange } = editor;
  const { contacts } = monitoring;
  const confirm = useConfirm();
  const [dialog, setDialog] = useState<'new' | { index: number } | null>(null);
  const closeDialog = (): void => setDialog(null);

  async function removeContact(removedIndex: number): Promise<void> {
    closeDialog();
    const isConfirmed = await confirm({
      title: `Remove ${contacts[removedIndex]?.name}?`,
      message: 'Agents will no longer call this number.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) {
      await change.run({
        contacts: contacts.filter((_, index) => index !== removedIndex),
      });
    }
  }

  return (
    <Section
      title="Who agents call"
      footnote="Agents call in this order to verify an alarm."
    >
      {contacts.length > 0 && (
        <Card variant="rows">
          {contacts.map((contact, index) => (
            <ContactRow
              key={index}
              editor={editor}
              contact={contact}
              index={index}
              onPress={() => setDialog({ index })}
            />
          ))}
        </Card>
      )}
      <AddButton
        label="Add a contact"
        isAtLimit={contacts.length >= MAX_VERIFICATION_CONTACTS}
        limitMessage={`A location can have at most ${MAX_VERIFICATION_CONTACTS} contacts.`}
        onPress={() => setDialog('new')}
      />
      {dialog === 'new' && (
        <ContactDialog
          title="Add a contact"
          onSave={contact => saveChange({ contacts: [...contacts, contact] })}
          onClose={closeDialog}
        />
      )}
      {dialog && dialog !== 'new' && (
        <ContactDialog
          title="Edit contact"
          contact={contacts[dialog.index]}
          onSave={edited =>
            saveChange({
              contacts: contacts.map((contact, index) =>
                index === dialog.index ? edited : contact,
              ),
            })
          }
          onClose={closeDialog}
        >
          {(contacts.length > 1 || !monitoring.enabled) && (
            <Button
              label="Remove contact"
              variant="dangerOutline"
              onPress={() => removeContact(dialog.index)}
            />
          )}
        </ContactDialog>
      )}
    </Section>
  );
}
