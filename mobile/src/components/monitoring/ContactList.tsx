import { MAX_VERIFICATION_CONTACTS } from '@lintel/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MonitoringEditor } from '../../hooks/monitoring/useMonitoring';
import { moveItem } from '../../utils/lists';
import { Button, Card, ReorderButtons, Row, Section } from '../common';
import { ContactDialog } from './ContactDialog';

export function ContactList({
  editor,
}: {
  editor: MonitoringEditor;
}): ReactElement {
  const { monitoring, change, saveChange } = editor;
  const { contacts } = monitoring;
  const [dialog, setDialog] = useState<'new' | { index: number } | null>(null);
  const closeDialog = (): void => setDialog(null);
  const hasSeveralContacts = contacts.length > 1;

  function removeContact(removedIndex: number): void {
    closeDialog();
    void change.run({
      contacts: contacts.filter((_, index) => index !== removedIndex),
    });
  }

  return (
    <Section
      title="Who agents call"
      footnote="Agents call in this order to verify an alarm."
    >
      <Card variant="rows">
        {contacts.map(({ name, phone }, index) => (
          <View key={index} style={styles.contact}>
            <View style={styles.details}>
              <Row
                title={`${index + 1}. ${name}`}
                subtitle={phone}
                trailing={hasSeveralContacts ? null : undefined}
                disabled={change.isPending}
                onPress={() => setDialog({ index })}
              />
            </View>
            {hasSeveralContacts && (
              <ReorderButtons
                name={name}
                index={index}
                itemCount={contacts.length}
                disabled={change.isPending}
                onMove={toIndex =>
                  change.run({ contacts: moveItem(contacts, index, toIndex) })
                }
              />
            )}
          </View>
        ))}
        {contacts.length < MAX_VERIFICATION_CONTACTS && (
          <Row
            icon="person-add"
            title="Add a contact"
            disabled={change.isPending}
            onPress={() => setDialog('new')}
          />
        )}
      </Card>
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
          {(hasSeveralContacts || !monitoring.enabled) && (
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

const styles = StyleSheet.create({
  contact: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
});
