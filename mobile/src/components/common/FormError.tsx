import type { ReactElement } from 'react';
import { Banner } from './Banner';

/** Shows the `submitError` of `useSchemaForm`. Render it above the submit button. */
export function FormError({
  message,
}: {
  message?: string;
}): ReactElement | null {
  return message ? <Banner icon="error" tint="red" message={message} /> : null;
}
