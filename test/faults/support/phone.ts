import type { PushMessage } from '@lintel/domain';
import type { UserClient } from '../../../dev/api/apiClient';
import { createSocketPushChannel } from '../../../mobile/native/push/socketPushChannel';
import { installPhoneWebSocket } from './phoneWebSocket';

/** The phone app's own push channel, with its reconnects and its record of what it has displayed. */
export async function startPhone(client: UserClient) {
  installPhoneWebSocket();
  const notifications: PushMessage[] = [];
  const storedItems = new Map<string, string>();
  const channel = createSocketPushChannel({
    presenter: {
      async displayNotification(message) {
        notifications.push(message);
        return true;
      },
      async clearNotifications() {},
      setPressHandler() {},
    },
    storage: {
      getItem: async key => storedItems.get(key) ?? null,
      setItem: async (key, value) => void storedItems.set(key, value),
      removeItem: async key => void storedItems.delete(key),
    },
    crashReporter: { reportError: console.error },
  });
  const token = await channel.register(client);
  await client.call('registerPushToken', { body: { token } });

  return {
    notifications,
    /** Has one entry for each time that a notification was displayed. */
    listNotifiedEventIds: () =>
      notifications.flatMap(({ target }) =>
        target.type === 'event' ? target.eventId : [],
      ),
    close: () => channel.unregister(),
  };
}
