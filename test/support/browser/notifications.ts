import type { Page } from '@playwright/test';

export function getNotifications(page: Page) {
  return page
    .getByRole('complementary', { name: 'Notifications' })
    .getByRole('button');
}
