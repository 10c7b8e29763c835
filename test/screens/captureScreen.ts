import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type ViewportSize } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
/** Sheets are animated from JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 600;
const MAX_HEIGHT_PX = 2400;

export const PHONE_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

export const LANDSCAPE_VIEWPORTS = PHONE_VIEWPORTS.map(({ width, height }) => ({
  width: height,
  height: width,
}));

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

async function resizeViewport(page: Page, viewport: ViewportSize) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

export async function setColorScheme(
  page: Page,
  colorScheme: 'light' | 'dark',
) {
  await page.emulateMedia({ colorScheme });
  // The page learns of the change in one frame, and renders it before it is next idle.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: 1000 }),
    );
  });
}

export function saveScreenshot(page: Page, fileName: string) {
  return page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, fileName),
    animations: 'disabled',
  });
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
    await resizeViewport(page, { width, height: fullHeight });
    await saveScreenshot(page, `full/${screenName}.png`);
  }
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
  for (const viewport of viewports) {
    await resizeViewport(page, viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(page, colorScheme);
      await saveScreenshot(
        page,
        `${colorScheme}-${viewport.width}/${screenName}.png`,
      );
      if (viewport === viewports.at(-1)) {
        await checkAccessibility(page, `${screenName} (${colorScheme})`);
      }
    }
    if (viewport === viewports[0]) {
      await saveFullScreenshot(page, viewport, screenName);
    }
  }
}
