import type { PushMessage } from '@lintel/domain';
import notifee, {
  AndroidImportance,
  type AndroidChannel,
} from 'react-native-notify-kit';

export const NOTIFICATION_ICON = 'ic_notification';

export type ChannelId = PushMessage['category'] | 'quiet' | 'connection';

const URGENT = { importance: AndroidImportance.HIGH, sound: 'default' };
const SILENT = { importance: AndroidImportance.LOW, vibration: false };

// Android fixes a channel's importance and sound at creation. Changing them needs a new id.
const CHANNELS: Record<ChannelId, Omit<AndroidChannel, 'id'>> = {
  case: { name: 'Alarms and emergencies', ...URGENT },
  ring: { name: 'Doorbell', ...URGENT },
  event: { name: 'Camera activity', ...URGENT },
  health: { name: 'Camera problems', ...URGENT },
  account: { name: 'Account and test alerts', ...URGENT },
  quiet: { name: 'Continued activity', ...SILENT },
  connection: { name: 'Connection to your server', ...SILENT, badge: false },
};

/** Idempotent, and without effect on iOS. */
export async function ensureChannel(id: ChannelId): Promise<void> {
  await notifee.createChannel({ id, ...CHANNELS[id] });
}
