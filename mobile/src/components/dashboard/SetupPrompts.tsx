import type { ReactElement } from 'react';
import { useCreatePasskey } from '../../hooks/auth/useCreatePasskey';
import { useHasDevices } from '../../hooks/useDevices';
import { usePermission } from '../../hooks/usePermission';
import { usePreference } from '../../hooks/usePreference';
import { PromptCard } from '../common';

/** Asks for notifications once there is a camera to send them, when the reason is evident. */
export function NotificationPrompt(): ReactElement | null {
  const hasDevices = useHasDevices();
  const permission = usePermission('notifications');
  const [shouldOffer, setShouldOffer] = usePreference(
    'shouldOfferNotifications',
  );

  if (!shouldOffer || !hasDevices || permission.state !== 'requestable') {
    return null;
  }
  return (
    <PromptCard
      icon="notifications-active"
      title="Turn on notifications"
      message="Without them, this phone can’t tell you when someone is at your door."
      accept={{
        label: 'Turn on',
        onPress: () =>
          void permission.request().then(() => setShouldOffer(false)),
      }}
      dismiss={{ label: 'Not now', onPress: () => setShouldOffer(false) }}
    />
  );
}

export function PasskeyPrompt(): ReactElement | null {
  const [shouldOffer, setShouldOffer] = usePreference('shouldOfferPasskey');
  const createPasskey = useCreatePasskey();

  if (!shouldOffer) {
    return null;
  }
  return (
    <PromptCard
      icon="fingerprint"
      title="Sign in faster next time"
      message="A passkey uses your face, fingerprint or screen lock in place of a code."
      accept={{
        label: 'Add passkey',
        loading: createPasskey.isPending,
        onPress: () => void createPasskey.run(),
      }}
      dismiss={{ label: 'Not now', onPress: () => setShouldOffer(false) }}
    />
  );
}
