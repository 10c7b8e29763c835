import type { Location, Monitoring } from '@lintel/domain';
import type { ReactElement } from 'react';
import {
  useMonitoring,
  useMonitoringEditor,
  useMonitoringStatus,
} from '../../hooks/monitoring/useMonitoring';
import { Card, QueryContent, Row, Section } from '../common';
import { AgentInformation } from './AgentInformation';
import { AlarmOptions } from './AlarmOptions';
import { ContactList } from './ContactList';
import { MonitoredCameras } from './MonitoredCameras';
import { MonitoringSwitch } from './MonitoringSwitch';
import { describeMonitoringStatus } from './monitoringStatusText';

function SettingsSections({
  location,
  monitoring,
}: {
  location: Location;
  monitoring: Monitoring;
}): ReactElement {
  const editor = useMonitoringEditor(location.id, monitoring);
  return (
    <>
      <MonitoringSwitch locationName={location.name} editor={editor} />
      {monitoring.enabled && (
        <>
          <AlarmOptions editor={editor} />
          <MonitoredCameras editor={editor} />
        </>
      )}
      <ContactList editor={editor} />
      <AgentInformation editor={editor} />
    </>
  );
}

function OwnerSettings({ location }: { location: Location }): ReactElement {
  const query = useMonitoring(location.id);
  return (
    <QueryContent query={query} skeletonHeights={[132, 132, 132]} compactError>
      {monitoring => (
        <SettingsSections location={location} monitoring={monitoring} />
      )}
    </QueryContent>
  );
}

function MemberStatus({ location }: { location: Location }): ReactElement {
  const query = useMonitoringStatus(location.id);
  return (
    <Section
      title={location.name}
      footnote="Only an owner can change monitoring."
    >
      <QueryContent query={query} skeletonHeights={[84]} compactError>
        {status => (
          <Card variant="rows">
            <Row {...describeMonitoringStatus(status)} />
          </Card>
        )}
      </QueryContent>
    </Section>
  );
}

export function MonitoringSettings({
  location,
}: {
  location: Location;
}): ReactElement {
  return location.role === 'owner' ? (
    <OwnerSettings location={location} />
  ) : (
    <MemberStatus location={location} />
  );
}
