import type { PushMessage } from '@lintel/domain';
import type { StoredSession } from './storage';

/** Each `on…` method returns its unsubscribe function. */
export interface PushChannel {
  /** Starts delivery for the session and returns the token for `POST /devices/push-token`. */
  register(session: StoredSession): Promise<string>;
  /** Stops delivery and removes displayed notifications. */
  unregister(): Promise<void>;
  /** Fires after the channel has displayed a message as a system notification, or tried to. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Fires when a notification is tapped, including the tap that launched the app. */
  onOpen(handler: (message: PushMessage) => void): () => void;
  onTokenChange(handler: (token: string) => void): () => void;
}
