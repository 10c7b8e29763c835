import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Banner } from './Banner';

/** Shows the `submitError` of `useSchemaForm`. Render it above the submit button. */
export function FormError({
  message,
}: {
  message?: string;
}): ReactElement | null {
  useAnnouncement(message);
  return message ? <Banner icon="error" tint="red" message={message} /> : null;
}
