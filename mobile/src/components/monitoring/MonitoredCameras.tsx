import type { ReactElement } from 'react';
import type { MonitoringEditor } from '../../hooks/monitoring/useMonitoring';
import { useDevices } from '../../hooks/useDevices';
import { Card, DEVICE_ICONS, Section, SwitchRow } from '../common';

export function MonitoredCameras({
  editor,
}: {
  editor: MonitoringEditor;
}): ReactElement | null {
  const { locationId, monitoring, change } = editor;
  const devices = useDevices(locationId);

  function setDeviceMonitored(deviceId: string, isMonitored: boolean): void {
    const otherIds = monitoring.excludedDeviceIds.filter(id => id !== deviceId);
    void change.run({
      excludedDeviceIds: isMonitored ? otherIds : [...otherIds, deviceId],
    });
  }

  if (devices.length === 0) {
    return null;
  }
  return (
    <Section
      title="Monitored cameras"
      footnote="A camera that is off here opens no alarm. Its recording and your own alerts don’t change."
    >
      <Card variant="rows">
        {devices.map(({ id, name, type }) => (
          <SwitchRow
            key={id}
            icon={DEVICE_ICONS[type]}
            title={name}
            value={!monitoring.excludedDeviceIds.includes(id)}
            disabled={change.isPending}
            onValueChange={isMonitored => setDeviceMonitored(id, isMonitored)}
          />
        ))}
      </Card>
    </Section>
  );
}
