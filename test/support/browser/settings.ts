import type { Page } from '@playwright/test';

/** Opens the Settings tab, then follows the rows whose titles are `rowTitles`. */
export async function openSettings(page: Page, ...rowTitles: string[]) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (const title of rowTitles) {
    await page
      .getByRole('button', { name: new RegExp(`^${title}(,|$)`) })
      .click();
  }
}
