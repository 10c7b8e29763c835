import type { Page } from '@playwright/test';

export function getModeButton(page: Page) {
  return page.getByRole('button', { name: /^Mode: / });
}

export function getDeviceTile(page: Page, deviceName: string) {
  return page.getByRole('button', {
    name: new RegExp(`^${deviceName}, (online|offline)`),
  });
}

export async function chooseMode(page: Page, modeName: string) {
  await getModeButton(page).click();
  await page
    .getByRole('dialog', { name: /^Set mode/ })
    .getByRole('radio', { name: modeName })
    .click();
}

export async function chooseLocation(page: Page, locationName: string) {
  await page.getByRole('button', { name: /^Location: / }).click();
  await page.getByRole('radio', { name: locationName }).click();
}
