/** Formats an ISO timestamp for text that users read: "Jan 8, 3:04 PM EST". */
export function formatLocalTime(timestamp: string, timeZone: string): string {
  return new Date(timestamp).toLocaleString('en-US', {
    timeZone,
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}
