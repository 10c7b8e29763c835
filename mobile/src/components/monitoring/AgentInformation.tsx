import { monitoringSchema, safeWordInputSchema } from '@lintel/domain';
import { type ReactElement, useState } from 'react';
import type { MonitoringEditor } from '../../hooks/monitoring/useMonitoring';
import { useSafeWord } from '../../hooks/monitoring/useSafeWord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Card, FormDialog, Row, Section, TextField } from '../common';

const entryNotesSchema = monitoringSchema.pick({ entryNotes: true });

interface EditorDialogProps {
  editor: MonitoringEditor;
  onClose(): void;
}

function SafeWordDialog({ editor, onClose }: EditorDialogProps): ReactElement {
  const { saveSafeWord } = useSafeWord(editor.locationId);
  const form = useSchemaForm({
    schema: safeWordInputSchema,
    defaultValues: { safeWord: '' },
    onSubmit: values => saveSafeWord(values).then(onClose),
  });
  return (
    <FormDialog title="Set a safe word" form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="safeWord"
        label="Safe word"
        hint="Tell your contacts. Once saved, it can’t be shown again."
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

function EntryNotesDialog({
  editor,
  onClose,
}: EditorDialogProps): ReactElement {
  const form = useSchemaForm({
    schema: entryNotesSchema,
    defaultValues: { entryNotes: editor.monitoring.entryNotes },
    onSubmit: values => editor.saveChange(values).then(onClose),
  });
  return (
    <FormDialog title="Help responders get in" form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="entryNotes"
        label="Entry notes"
        hint="Agents see these during a case."
        multiline
      />
    </FormDialog>
  );
}

export function AgentInformation({
  editor,
}: {
  editor: MonitoringEditor;
}): ReactElement {
  const { hasSafeWord, entryNotes } = editor.monitoring;
  const { removal } = useSafeWord(editor.locationId);
  const [dialog, setDialog] = useState<'safeWord' | 'entryNotes' | null>(null);
  const dialogProps = { editor, onClose: () => setDialog(null) };
  return (
    <Section title="For agents and responders">
      <Card variant="rows">
        <Row
          icon="sticky-note-2"
          title="Entry notes"
          subtitle={entryNotes || 'Gate code, pets, spare key'}
          onPress={() => setDialog('entryNotes')}
        />
        <Row
          icon="password"
          title="Safe word"
          subtitle="Proves it’s you"
          value={hasSafeWord ? 'Set' : 'Not set'}
          onPress={() => setDialog('safeWord')}
        />
        {hasSafeWord && (
          <Row
            icon="delete"
            title="Remove safe word"
            destructive
            trailing={null}
            disabled={removal.isPending}
            onPress={removal.run}
          />
        )}
      </Card>
      {dialog === 'safeWord' && <SafeWordDialog {...dialogProps} />}
      {dialog === 'entryNotes' && <EntryNotesDialog {...dialogProps} />}
    </Section>
  );
}
