import type { ReactElement } from 'react';
import {
  type TestAlertStatus,
  useTestAlert,
} from '../../hooks/settings/useTestAlert';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type IconAppearance, Row, Spinner } from '../common';

const STATUS_ROWS: Record<
  TestAlertStatus,
  IconAppearance & { subtitle: string }
> = {
  idle: {
    icon: 'notifications-active',
    tint: 'blue',
    subtitle: 'Check that alerts reach this phone',
  },
  waiting: {
    icon: 'notifications-active',
    tint: 'blue',
    subtitle: 'Waiting for it to arrive…',
  },
  arrived: {
    icon: 'check-circle',
    tint: 'green',
    subtitle: 'It arrived on this phone',
  },
  blocked: {
    icon: 'notifications-off',
    tint: 'orange',
    subtitle: 'This phone could not show it, because notifications are off',
  },
  timedOut: {
    icon: 'error',
    tint: 'red',
    subtitle:
      'It has not reached this phone. Check your connection and try again.',
  },
};

export function TestAlertRow(): ReactElement {
  const { status, sendAlert } = useTestAlert();

  useAnnouncement(status === 'idle' ? undefined : STATUS_ROWS[status].subtitle);

  return (
    <Row
      {...STATUS_ROWS[status]}
      title="Send a test alert"
      trailing={status === 'waiting' && <Spinner />}
      disabled={status === 'waiting'}
      onPress={sendAlert}
    />
  );
}
