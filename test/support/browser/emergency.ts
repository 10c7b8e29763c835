import { expect, type Page } from '@playwright/test';

export async function openEmergency(page: Page) {
  await page.getByRole('button', { name: 'Emergency', exact: true }).click();
}

export function getHoldButton(page: Page) {
  return page.getByRole('button', { name: /^Hold to / });
}

/** Keeps the button pressed until Case status replaces the screen. */
export async function holdUntilSent(page: Page) {
  await getHoldButton(page).hover();
  await page.mouse.down();
  await expect(getHoldButton(page)).toBeHidden();
  await page.mouse.up();
}
