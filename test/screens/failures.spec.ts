import type { Page, Route } from '@playwright/test';
import { getHoldButton, openEmergency } from '../support/browser/emergency';
import { openSettings } from '../support/browser/settings';
import { requestHelp } from '../support/cases';
import { listEventIds } from '../support/events';
import { createLocation } from '../support/household';
import { captureScreen } from './captureScreen';
import { test } from './fixtures';
import { LONGEST_NAMES } from './longNamedHousehold';
import { captureTab, goBack, pressButton, visitScreen } from './screenSteps';

function sendServerError(route: Route) {
  const message = 'Something went wrong on the server.';
  return route.fulfill({
    status: 500,
    json: { error: { reason: 'internal', message } },
  });
}

/** Visits each screen that loads data, starting at a Dashboard with an open case. */
async function captureFailedScreens(page: Page, state: 'error' | 'offline') {
  await visitScreen(page, /^Police request/, `case-${state}`);
  await visitScreen(page, /^Driveway/, `live-${state}`);
  await visitScreen(page, /^Ring at/, `event-${state}`);
  await captureTab(page, 'Feed', `feed-${state}`);
  await captureTab(page, 'Routines', `schedule-${state}`);
  await captureTab(page, 'Settings', `settings-${state}`);
  await visitScreen(page, /^Plan/, `plan-${state}`);
  await visitScreen(page, 'Passkeys', `passkeys-${state}`);
  await visitScreen(page, 'Signed-in phones', `signed-in-phones-${state}`);
  await visitScreen(page, 'Delete account', `delete-account-${state}`);
  await pressButton(page, LONGEST_NAMES.location);
  await visitScreen(page, 'Add device', `pairing-${state}`);
  await visitScreen(page, 'Hubs', `hubs-${state}`);
  await visitScreen(page, /^Members/, `members-${state}`);
  await visitScreen(page, /^Monitoring/, `monitoring-${state}`);
  await visitScreen(page, /^History/, `history-${state}`);
  await pressButton(page, 'Edit location');
  await visitScreen(page, 'Save', `location-edit-${state}`);
  await pressButton(page, LONGEST_NAMES.device);
  await visitScreen(page, 'Activity zones', `zones-${state}`);
  await visitScreen(page, 'Reconnect camera', `device-reconnect-${state}`);
}

test('first load', async ({ page, server, owner, openApp }) => {
  await createLocation(owner);
  await page.route(`${server.url}/**`, () => {});
  await openApp({ user: owner });
  await captureScreen(page, 'dashboard-loading');

  await page.route(`${server.url}/**`, sendServerError);
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'dashboard-error');
});

test.describe('with a loaded Dashboard', () => {
  test.beforeEach(async ({ page, household, openApp }) => {
    await openApp({ user: household.owner });
    await page.locator('img').first().waitFor({ state: 'attached' });
  });

  test('server errors', async ({ page, server, household }) => {
    await requestHelp(household);
    await page.getByText('Police request').first().waitFor();
    await page.route(`${server.url}/**`, sendServerError);
    await openEmergency(page);
    await getHoldButton(page).hover();
    await page.mouse.down();
    await page.getByText('Help is not confirmed').waitFor();
    await page.mouse.up();
    await captureScreen(page, 'emergency-error');
    await goBack(page);
    await captureFailedScreens(page, 'error');
  });

  test('offline', async ({ page, context, household }) => {
    await requestHelp(household);
    await page.getByText('Police request').first().waitFor();
    await context.setOffline(true);
    await captureScreen(page, 'dashboard-offline');
    await visitScreen(page, /^Emergency$/, 'emergency-offline');
    await captureFailedScreens(page, 'offline');
  });

  test('missing data', async ({ page, household }) => {
    const { owner, locationId, deviceId } = household;
    await page.route('**/files/**', route =>
      route.request().resourceType() === 'image'
        ? route.continue()
        : route.abort(),
    );
    await pressButton(page, /^Ring at/);
    await page.getByText('could not be played').waitFor();
    await captureScreen(page, 'event-clip-error');
    const [eventId] = await listEventIds(owner);
    await owner.call('deleteEvent', { params: { eventId: eventId! } });
    await captureScreen(page, 'event-gone');
    await goBack(page);

    await openSettings(page, LONGEST_NAMES.location, LONGEST_NAMES.device);
    await owner.call('deleteDevice', { params: { deviceId } });
    await captureScreen(page, 'device-gone');
    await goBack(page);
    await owner.call('deleteLocation', { params: { locationId } });
    await captureScreen(page, 'location-gone');
  });

  test('render error', async ({ page }) => {
    await page.route('**/me/sessions', route => route.fulfill({ json: {} }));
    await openSettings(page, 'Signed-in phones');
    await page.getByText('Start again').waitFor();
    await captureScreen(page, 'crash');
  });
});
