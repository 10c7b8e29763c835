import type { Snooze } from '@lintel/domain';
import type { ReactElement } from 'react';
import { useSnoozeActions } from '../../hooks/snooze/useSnoozes';
import { useDevice } from '../../hooks/useDevices';
import { useLocation } from '../../hooks/useLocations';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Banner } from '../common';

export function SnoozeBanner({ snooze }: { snooze: Snooze }): ReactElement {
  const { formatUpcomingTime } = useTimeFormat();
  const deviceId = snooze.deviceId ?? undefined;
  const device = useDevice(deviceId);
  const location = useLocation(snooze.locationId);
  const { end } = useSnoozeActions({ locationId: snooze.locationId, deviceId });
  return (
    <Banner
      icon="notifications-paused"
      tint="blue"
      message={`Alerts from ${(device ?? location)?.name} are snoozed until ${formatUpcomingTime(snooze.until)}.`}
      action={{
        label: 'Resume',
        disabled: end.isPending,
        onPress: () => void end.run(),
      }}
    />
  );
}
