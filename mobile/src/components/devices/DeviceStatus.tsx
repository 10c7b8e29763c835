import type { ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { findMode } from '../../utils/modes/describeMode';
import { joinDetails } from '../../utils/text';
import { Card, DetailRow, Pill, Section } from '../common';
import type { DeviceProps } from './DeviceGate';

/** Shows what the hub reports, which can differ from what the mode asks for. */
export function DeviceStatus({ device, location }: DeviceProps): ReactElement {
  const { formatDayAndTime } = useTimeFormat();
  const { online, batteryPct, confirmed, reported } = device;
  const mode = findMode(location, location.currentModeId);
  const recordingSetting = reported?.record ? 'On' : 'Off';

  return (
    <Section title="Status">
      <Card>
        <DetailRow
          label="Connection"
          value={
            <Pill
              label={online ? 'Online' : 'Offline'}
              tint={online ? 'green' : 'gray'}
            />
          }
        />
        {!online && (
          <DetailRow
            label="Last seen"
            value={formatDayAndTime(device.lastSeenAt)}
          />
        )}
        {batteryPct !== null && (
          <DetailRow label="Battery" value={`${batteryPct}%`} />
        )}
        <DetailRow
          label="Mode"
          value={joinDetails(
            mode?.name,
            confirmed ? 'confirmed' : 'not confirmed',
          )}
        />
        {online && reported && (
          <>
            <DetailRow
              label="Motion detection"
              value={reported.motion ? 'On' : 'Off'}
            />
            <DetailRow
              label="Recording"
              value={
                reported.recordingFailed ? (
                  <Pill label="Failed" tint="red" />
                ) : (
                  recordingSetting
                )
              }
            />
          </>
        )}
      </Card>
    </Section>
  );
}
