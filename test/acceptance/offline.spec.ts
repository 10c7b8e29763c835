import type { Page } from '@playwright/test';
import { getDeviceTile, getModeButton } from '../support/browser/dashboard';
import { expect, test } from '../support/browser/fixtures';

async function expectTilePicture(page: Page) {
  await expect(
    getDeviceTile(page, 'Front Door').locator('img'),
  ).not.toHaveJSProperty('naturalWidth', 0);
}

async function expectCachedDashboard(page: Page) {
  await expect(page.getByText(/Last updated: .*\d:\d\d/)).toBeVisible();
  await expect(getModeButton(page)).toBeDisabled();
  await expectTilePicture(page);
}

test('check 11: offline, the Dashboard shows cached tiles and disables the mode button', async ({
  page,
  context,
  server,
  owner,
  homes,
  openApp,
}) => {
  await homes.startHome(owner);
  await openApp({ user: owner });
  await expectTilePicture(page);

  await context.setOffline(true);
  await expectCachedDashboard(page);

  // Unlike a phone, the browser needs a network to load the app, so the restart blocks only the server.
  await page.route(`${server.url}/**`, route => route.abort());
  await page.routeWebSocket(/.*/, socket => socket.close());
  await context.setOffline(false);
  await page.reload();
  await expectCachedDashboard(page);
});
