import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type ViewportSize } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
/** Sheets are animated from JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 400;
const MAX_HEIGHT_PX = 2400;

export const PHONE_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** The app scrolls inside its own views, which `fullPage` does not expand. */
function measureHiddenHeight(page: Page) {
  return page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div, main')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .filter(element => !element.closest('[aria-hidden="true"]'))
        .concat(document.documentElement)
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function checkAccessibility(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(seriousViolations, `axe on ${screenName}`).toEqual([]);
}

async function saveScreenshot(
  page: Page,
  viewport: ViewportSize,
  fileName: string,
) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
}

/**
 * Saves `screenshots/THEME-WIDTH/screenName.png` for each theme and viewport, and runs axe in both
 * themes. Content that scrolls in the first viewport is also saved whole, in `screenshots/full/`.
 */
export async function captureScreen(
  page: Page,
  screenName: string,
  viewports = PHONE_VIEWPORTS,
) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of viewports) {
      await saveScreenshot(
        page,
        viewport,
        `${colorScheme}-${viewport.width}/${screenName}.png`,
      );
      if (colorScheme === 'light' && viewport === viewports[0]) {
        await saveFullScreenshot(page, viewport, screenName);
      }
    }
    await checkAccessibility(page, `${screenName} (${colorScheme})`);
  }
}

async function saveFullScreenshot(
  page: Page,
  { width, height }: ViewportSize,
  screenName: string,
) {
  const fullHeight = Math.min(
    height + (await measureHiddenHeight(page)),
    MAX_HEIGHT_PX,
  );
  if (fullHeight > height) {
    await saveScreenshot(
      page,
      { width, height: fullHeight },
      `full/${screenName}.png`,
    );
  }
}
