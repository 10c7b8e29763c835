import type { PushMessage } from '@lintel/domain';
import { openAppSocket, type AppSocket } from '../../src/api/appSocket';
import type {
  CrashReporter,
  KeyValueStorage,
  PushChannel,
  StoredSession,
} from '../../src/services';
import { createTaskQueue } from '../taskQueue';
import type { NotificationPresenter } from './notificationPresenter';
import {
  deletePushRegistration,
  loadPushRegistration,
  type PushRegistration,
} from './pushRegistration';

export type PushStatus = 'connecting' | 'connected' | 'stopped';

type MessageHandler = (message: PushMessage, isDisplayed: boolean) => void;
type OpenHandler = (message: PushMessage) => void;

interface SocketPushDependencies {
  presenter: NotificationPresenter;
  storage: KeyValueStorage;
  crashReporter: CrashReporter;
  /** Also repeats the status after each heartbeat and each failed attempt. */
  onStatus?(status: PushStatus): void;
}

interface SocketPushChannel extends PushChannel {
  reconnect(): void;
}

interface Subscription {
  sessionToken: string;
  registration: PushRegistration;
  socket: AppSocket;
  /** Pushes that the system refused to display. The server keeps resending them. */
  undisplayedIds: Set<string>;
}

/** Receives pushes over the server's socket and displays them as local notifications. */
export function createSocketPushChannel({
  presenter,
  storage,
  crashReporter,
  onStatus,
}: SocketPushDependencies): SocketPushChannel {
  const messageHandlers = new Set<MessageHandler>();
  const openHandlers = new Set<OpenHandler>();
  // Keeps updates of one notification in order, and a sign-out after a display in progress.
  const enqueueTask = createTaskQueue();
  let subscription: Subscription | null = null;
  let unhandledPress: PushMessage | null = null;

  presenter.setPressHandler(message => {
    unhandledPress = openHandlers.size === 0 ? message : null;
    openHandlers.forEach(handler => handler(message));
  });

  function runInBackground(task: () => Promise<void>): void {
    enqueueTask(task).catch(error => crashReporter.reportError(error));
  }

  async function handlePush(message: PushMessage): Promise<void> {
    if (!subscription) {
      return;
    }
    const { registration, socket, undisplayedIds } = subscription;
    const acknowledgement = {
      type: 'acknowledgePush',
      id: message.id,
    } as const;
    if (registration.wasDisplayed(message.id)) {
      socket.send(acknowledgement);
      return;
    }
    const isDisplayed = await presenter.displayNotification(message);
    if (!undisplayedIds.has(message.id)) {
      messageHandlers.forEach(handler => handler(message, isDisplayed));
    }
    if (isDisplayed) {
      socket.send(acknowledgement);
      await registration.markDisplayed(message.id);
    } else {
      // Without an acknowledgement the server falls back to e-mail.
      undisplayedIds.add(message.id);
    }
  }

  async function startSubscription(session: StoredSession): Promise<string> {
    if (subscription?.sessionToken === session.token) {
      return subscription.registration.token;
    }
    const registration = await loadPushRegistration(storage);
    subscription?.socket.close();
    const socket = openAppSocket(
      session,
      {
        onConnect() {
          socket.send({ type: 'subscribePush', pushToken: registration.token });
          onStatus?.('connected');
        },
        onMessage(received) {
          if (received.type === 'push') {
            runInBackground(() => handlePush(received.message));
          }
        },
        onHeartbeat: () => onStatus?.('connected'),
        onDisconnect: () => onStatus?.('connecting'),
        onUnauthenticated: () => runInBackground(stopSubscription),
      },
      { lowPower: true },
    );
    subscription = {
      sessionToken: session.token,
      registration,
      socket,
      undisplayedIds: new Set(),
    };
    onStatus?.('connecting');
    return registration.token;
  }

  async function stopSubscription(): Promise<void> {
    subscription?.socket.close();
    subscription = null;
    unhandledPress = null;
    onStatus?.('stopped');
    await presenter.clearNotifications();
    await deletePushRegistration(storage);
  }

  return {
    register: session => enqueueTask(() => startSubscription(session)),
    unregister: () => enqueueTask(stopSubscription),
    reconnect: () => subscription?.socket.reconnect(),
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => messageHandlers.delete(handler);
    },
    onOpen(handler) {
      openHandlers.add(handler);
      const message = unhandledPress;
      unhandledPress = null;
      if (message) {
        handler(message);
      }
      return () => openHandlers.delete(handler);
    },
    // This channel issues its own token, which changes only between sessions.
    onTokenChange: () => () => {},
  };
}
