import { MAX_EXIT_DELAY_SEC } from '@lintel/domain';
import { type ReactElement, useState } from 'react';
import type { MonitoringEditor } from '../../hooks/monitoring/useMonitoring';
import { Card, OptionSheet, Row, Section, SwitchRow } from '../common';

function formatExitDelay(delaySec: number): string {
  return delaySec === 0 ? 'None' : `${delaySec} seconds`;
}

const EXIT_DELAY_OPTIONS = [0, 15, 30, 60, 90, MAX_EXIT_DELAY_SEC].map(
  value => ({ value, title: formatExitDelay(value) }),
);

export function AlarmOptions({
  editor,
}: {
  editor: MonitoringEditor;
}): ReactElement {
  const { monitoring, change } = editor;
  const [isDelaySheetOpen, setIsDelaySheetOpen] = useState(false);

  return (
    <Section title="What opens an alarm">
      <Card variant="rows">
        <Row
          title="Exit delay"
          subtitle="Time to leave after arming"
          value={formatExitDelay(monitoring.exitDelaySec)}
          disabled={change.isPending}
          onPress={() => setIsDelaySheetOpen(true)}
        />
        <SwitchRow
          title="Only inside activity zones"
          subtitle="For cameras that have zones"
          value={monitoring.zonesOnly}
          disabled={change.isPending}
          onValueChange={zonesOnly => change.run({ zonesOnly })}
        />
      </Card>
      {isDelaySheetOpen && (
        <OptionSheet
          title="Exit delay"
          options={EXIT_DELAY_OPTIONS}
          selectedValue={monitoring.exitDelaySec}
          onSelect={exitDelaySec => change.run({ exitDelaySec })}
          onClose={() => setIsDelaySheetOpen(false)}
        />
      )}
    </Section>
  );
}
