import { type ReactElement, useState } from 'react';
import {
  type SnoozeTarget,
  useActiveSnoozes,
  useSnoozeActions,
} from '../../hooks/snooze/useSnoozes';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Button, Row } from '../common';
import { SnoozeSheet } from './SnoozeSheet';

export function SnoozeRow(target: SnoozeTarget): ReactElement {
  const { formatUpcomingTime } = useTimeFormat();
  const { end } = useSnoozeActions(target);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const snooze = useActiveSnoozes().find(
    ({ locationId, deviceId }) =>
      locationId === target.locationId &&
      deviceId === (target.deviceId ?? null),
  );

  if (snooze) {
    return (
      <Row
        icon="notifications-paused"
        tint="orange"
        title="Alerts snoozed"
        subtitle={`Until ${formatUpcomingTime(snooze.until)}`}
        trailing={
          <Button
            label="Resume"
            variant="text"
            compact
            disabled={end.isPending}
            onPress={end.run}
          />
        }
      />
    );
  }
  return (
    <>
      <Row
        icon="snooze"
        title="Snooze alerts"
        subtitle="For you only"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SnoozeSheet {...target} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
