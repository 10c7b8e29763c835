import { revokePlan } from '../../server/src/plans/planService';
import { getModeButton } from '../support/browser/dashboard';
import { openSettings } from '../support/browser/settings';
import { createLocation } from '../support/household';
import { captureScreen } from './captureScreen';
import { test } from './fixtures';
import { LONGEST_NAMES } from './longNamedHousehold';
import {
  captureTab,
  dismissToast,
  goBack,
  pressButton,
  visitScreen,
} from './screenSteps';

test('empty', async ({ page, owner, openApp }) => {
  await createLocation(owner, { dispatchAddress: '' });
  await openApp({ user: owner });
  await visitScreen(page, /^Emergency$/, 'emergency-no-address');
  await captureScreen(page, 'dashboard-empty');
  await captureTab(page, 'Feed', 'feed-empty');
  await captureTab(page, 'Routines', 'schedule-empty');
  await page.getByRole('radio', { name: 'Modes' }).click();
  await visitScreen(page, 'Add custom mode', 'mode-editor-empty');
  await openSettings(page);
  await visitScreen(page, 'Add location', 'location-add');
  await pressButton(page, 'Maple Street');
  await page.route('**/history*', route =>
    route.fulfill({ json: { items: [] } }),
  );
  await visitScreen(page, /^History/, 'history-empty');
  await visitScreen(page, 'Hubs', 'hubs-empty');
  await visitScreen(page, /^Monitoring/, 'monitoring-off');
});

test('upsell', async ({ page, server, household, openApp }) => {
  await revokePlan(server.context, household.owner.user.id);
  await openApp({ user: household.owner });
  await visitScreen(page, /^Emergency$/, 'emergency-upsell');
  await captureScreen(page, 'dashboard-upsell');
  await page.getByRole('tab', { name: 'Feed' }).click();
  await pressButton(page, 'at Driveway');
  await captureScreen(page, 'event-upsell');
  await pressButton(page, 'Learn more');
  await captureScreen(page, 'upsell');
  await pressButton(page, 'Not now');
  await goBack(page);
  await openSettings(page);
  await visitScreen(page, /^Plan/, 'plan-upsell');
  await pressButton(page, /^Lake Cabin/);
  await visitScreen(page, /^Monitoring/, 'monitoring-upsell');
  await goBack(page);
  await pressButton(page, LONGEST_NAMES.location);
  await visitScreen(page, /^Monitoring/, 'monitoring-paused');
  await pressButton(page, LONGEST_NAMES.device);
  await visitScreen(page, 'Activity zones', 'zones-upsell');
});

test('member', async ({ page, server, household, openApp }) => {
  await openApp({ user: household.member });
  await getModeButton(page).waitFor();
  await captureScreen(page, 'dashboard-member');
  await openSettings(page, LONGEST_NAMES.location);
  await captureScreen(page, 'location-member');
  await visitScreen(page, /^Monitoring/, 'monitoring-member');
  await visitScreen(page, /^Driveway/, 'device-member');
  await revokePlan(server.context, household.owner.user.id);
  await pressButton(page, /^Monitoring/);
  await pressButton(page, 'Learn more');
  await captureScreen(page, 'upsell-member');
});

test('notices', async ({ page, household, openApp }) => {
  for (const device of household.devices) {
    household.hub.setDeviceStatus(device.id, {
      objectDetectionAvailable: false,
    });
  }
  await openApp({
    user: household.owner,
    notificationPermission: 'requestable',
  });
  await page.getByText('Object detection unavailable').waitFor();
  await dismissToast(page, 'Someone rang');
  await captureScreen(page, 'dashboard-notices');
});

test('permissions denied', async ({ page, owner, openApp }) => {
  await createLocation(owner);
  await openApp({ user: owner, notificationPermission: 'denied' });
  await captureTab(page, 'Settings', 'settings-notifications-denied');
  await openSettings(page, 'Maple Street', 'Add device', 'Camera');
  await page.getByLabel('Hub code').waitFor();
  await captureScreen(page, 'pairing-camera-denied');
});
