import notifee, { type DisplayedNotification } from 'react-native-notify-kit';
import { readPushMessage } from './localNotification';

/**
 * Android discards a notification without an error once the app has 24 to 50, depending
 * on the maker. Group summaries and the connection's notifications count too.
 */
const MAX_DISPLAYED_PUSH_COUNT = 15;

/** Removes the oldest pushes, cases last, so that Android accepts the one with `collapseKey`. */
export async function removeExcessNotifications(
  displayed: DisplayedNotification[],
  collapseKey: string,
): Promise<void> {
  const excessIds = displayed
    .flatMap(({ notification }) => readPushMessage(notification) ?? [])
    .filter(message => message.collapseKey !== collapseKey)
    .sort(
      (a, b) =>
        Number(b.category === 'case') - Number(a.category === 'case') ||
        Date.parse(b.createdAt) - Date.parse(a.createdAt),
    )
    .slice(MAX_DISPLAYED_PUSH_COUNT - 1)
    .map(message => message.collapseKey);
  if (excessIds.length > 0) {
    await notifee.cancelDisplayedNotifications(excessIds);
  }
}
