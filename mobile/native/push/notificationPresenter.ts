import type { PushMessage } from '@lintel/domain';

/** The platform's notification system, as the socket push channel uses it. */
export interface NotificationPresenter {
  /** Resolves to false when the system does not display it, as when notifications are denied. */
  displayNotification(message: PushMessage): Promise<boolean>;
  clearNotifications(): Promise<void>;
  /** Called once. `handler` receives every tap, including the one that launched the app. */
  setPressHandler(handler: (message: PushMessage) => void): void;
}
