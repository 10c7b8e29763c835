import type { PushMessage } from '@lintel/domain';
import type { StoredSession } from './storage';

/** Each `on…` method returns its unsubscribe function. */
export interface PushChannel {
  /** Starts delivery for the session and returns the token for `POST /devices/push-token`. */
  register(session: StoredSession): Promise<string>;
  /** Stops delivery and removes displayed notifications. */
  unregister(): Promise<void>;
  /** `isDisplayed` is false when the system did not show the message as a notification. */
  onMessage(
    handler: (message: PushMessage, isDisplayed: boolean) => void,
  ): () => void;
  /** Fires when a notification is tapped, including the tap that launched the app. */
  onOpen(handler: (message: PushMessage) => void): () => void;
  onTokenChange(handler: (token: string) => void): () => void;
}
