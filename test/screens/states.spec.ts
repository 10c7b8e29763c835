import { revokePlan } from '../../server/src/plans/planService';
import { getModeButton } from '../support/browser/dashboard';
import { openSettings } from '../support/browser/settings';
import { createLocation } from '../support/household';
import { captureScreen } from './captureScreen';
import { test } from './fixtures';
import { LONGEST_NAMES } from './longNamedHousehold';
import { captureTab, pressButton, visitScreen } from './screenSteps';

test('empty', async ({ page, owner, openApp }) => {
  await createLocation(owner, { dispatchAddress: '' });
  await openApp({ user: owner });
  await visitScreen(page, /^Emergency$/, 'emergency-no-address');
  await captureScreen(page, 'dashboard-empty');
  await captureTab(page, 'Feed', 'feed-empty');
  await captureTab(page, 'Routines', 'schedule-empty');
  await openSettings(page, 'Maple Street');
  await visitScreen(page, 'Hubs', 'hubs-empty');
  await visitScreen(page, /^Monitoring/, 'monitoring-off');
});

test('loading and error', async ({ page, server, owner, openApp }) => {
  await createLocation(owner);
  await page.route(`${server.url}/**`, () => {});
  await openApp({ user: owner });
  await captureScreen(page, 'dashboard-loading');

  await page.route(`${server.url}/**`, route =>
    route.fulfill({
      status: 500,
      json: {
        error: {
          reason: 'internal',
          message: 'Something went wrong on the server.',
        },
      },
    }),
  );
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'dashboard-error');
  await captureTab(page, 'Feed', 'feed-error');
  await captureTab(page, 'Settings', 'settings-error');
});

test('offline', async ({ page, context, household, openApp }) => {
  await openApp({ user: household.owner });
  await page.locator('img').first().waitFor({ state: 'attached' });
  await context.setOffline(true);
  await captureScreen(page, 'dashboard-offline');
  await visitScreen(page, /^Driveway/, 'live-offline');
  await visitScreen(page, /^Emergency$/, 'emergency-offline');
  await captureTab(page, 'Feed', 'feed-offline');
  await captureTab(page, 'Routines', 'schedule-offline');
  await captureTab(page, 'Settings', 'settings-offline');
});

test('upsell', async ({ page, server, household, openApp }) => {
  await revokePlan(server.context, household.owner.user.id);
  await openApp({ user: household.owner });
  await visitScreen(page, /^Emergency$/, 'emergency-upsell');
  await captureScreen(page, 'dashboard-upsell');
  await page.getByRole('tab', { name: 'Feed' }).click();
  await visitScreen(page, 'at Driveway', 'event-upsell');
  await openSettings(page);
  await visitScreen(page, /^Plan/, 'plan-upsell');
  await pressButton(page, LONGEST_NAMES.location);
  await visitScreen(page, /^Monitoring/, 'monitoring-upsell');
  await pressButton(page, LONGEST_NAMES.device);
  await visitScreen(page, 'Activity zones', 'zones-upsell');
});

test('member', async ({ page, household, openApp }) => {
  await openApp({ user: household.member });
  await getModeButton(page).waitFor();
  await captureScreen(page, 'dashboard-member');
  await openSettings(page, LONGEST_NAMES.location);
  await captureScreen(page, 'location-member');
  await visitScreen(page, /^Monitoring/, 'monitoring-member');
  await visitScreen(page, /^Driveway/, 'device-member');
});

test('permissions denied', async ({ page, owner, openApp }) => {
  await createLocation(owner);
  await openApp({ user: owner, notificationPermission: 'denied' });
  await captureTab(page, 'Settings', 'settings-notifications-denied');
  await openSettings(page, 'Maple Street', 'Add device', 'Camera');
  await page.getByLabel('Hub code').waitFor();
  await captureScreen(page, 'pairing-camera-denied');
});
