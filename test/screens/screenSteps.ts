import type { Page } from '@playwright/test';
import { captureScreen } from './captureScreen';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

export function goBack(page: Page) {
  return pressButton(page, /^Back$/);
}

export function dismissToast(page: Page, name: string) {
  return page.getByRole('status', { name }).click();
}

export async function captureTab(
  page: Page,
  tabName: string,
  screenName: string,
) {
  await page.getByRole('tab', { name: tabName }).click();
  await captureScreen(page, screenName);
}

/** Captures the screen, sheet or dialog that a button opens, then leaves it. */
export async function visitScreen(
  page: Page,
  buttonName: string | RegExp,
  screenName: string,
) {
  await pressButton(page, buttonName);
  await captureScreen(page, screenName);
  await page
    .getByRole('button', { name: /^(Back|Close|Cancel)$/ })
    .last()
    .click();
}
