import { type ReactElement, useState } from 'react';
import type { MonitoringEditor } from '../../hooks/monitoring/useMonitoring';
import { useConfirm } from '../../hooks/useConfirm';
import { Card, Divider, Row, SwitchRow } from '../common';
import { ContactDialog } from './ContactDialog';
import { describeMonitoringStatus } from './monitoringStatusText';

interface MonitoringSwitchProps {
  locationName: string;
  editor: MonitoringEditor;
}

export function MonitoringSwitch({
  locationName,
  editor,
}: MonitoringSwitchProps): ReactElement {
  const { monitoring, change, saveChange } = editor;
  const confirm = useConfirm();
  const [isAskingForContact, setIsAskingForContact] = useState(false);

  async function enableMonitoring(): Promise<void> {
    if (monitoring.contacts.length === 0) {
      setIsAskingForContact(true);
    } else {
      await change.run({ enabled: true });
    }
  }

  async function disableMonitoring(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Turn off monitoring?',
      message: `Agents will not be told about a person at ${locationName}. Your own alerts continue.`,
      confirmLabel: 'Turn off',
      destructive: true,
    });
    if (isConfirmed) {
      await change.run({ enabled: false });
    }
  }

  return (
    <Card variant="rows">
      <SwitchRow
        title={`Monitor ${locationName}`}
        value={monitoring.enabled}
        disabled={change.isPending}
        onValueChange={
          monitoring.enabled ? disableMonitoring : enableMonitoring
        }
      />
      <Divider />
      <Row {...describeMonitoringStatus(monitoring)} />
      {isAskingForContact && (
        <ContactDialog
          title="Who should agents call first?"
          submitLabel="Turn on monitoring"
          onSave={contact => saveChange({ enabled: true, contacts: [contact] })}
          onClose={() => setIsAskingForContact(false)}
        />
      )}
    </Card>
  );
}
