import type { ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../common';

export function NotificationsOffBanner(): ReactElement | null {
  const { permissions } = useServices();
  const { state, request } = usePermission('notifications');
  const isDenied = state === 'denied';
  const enabling = useAsyncAction('Could not turn on notifications', () =>
    isDenied ? permissions.openSystemSettings() : request(),
  );

  if (state === null || state === 'granted') {
    return null;
  }
  return (
    <Banner
      icon="notifications-off"
      tint="orange"
      title="Notifications are off"
      message="This phone can’t alert you."
      action={{
        label: isDenied ? 'Open settings' : 'Turn on',
        onPress: () => void enabling.run(),
      }}
    />
  );
}
