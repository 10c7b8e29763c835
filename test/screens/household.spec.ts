import { chooseLocation, chooseMode } from '../support/browser/dashboard';
import { holdUntilSent, openEmergency } from '../support/browser/emergency';
import { openSettings } from '../support/browser/settings';
import { DISPATCH_INPUT, getLatestCase, signInStaff } from '../support/cases';
import { captureScreen } from './captureScreen';
import { test } from './fixtures';
import { LONGEST_NAMES } from './longNamedHousehold';
import { captureTab, goBack, pressButton, visitScreen } from './screenSteps';

test.beforeEach(async ({ page, household, openApp }) => {
  await openApp({ user: household.owner });
  await chooseLocation(page, LONGEST_NAMES.location);
});

test('dashboard', async ({ page }) => {
  await captureScreen(page, 'dashboard');
  await visitScreen(page, /^Location:/, 'dashboard-locations');
  await visitScreen(page, 'Edit dashboard', 'dashboard-edit');
  await visitScreen(page, 'Snooze alerts', 'dashboard-snooze');
  await visitScreen(page, /^Mode:/, 'mode-picker');
  await chooseLocation(page, 'All locations');
  await captureScreen(page, 'dashboard-all-locations');
  await page.route('**/mode', route => route.abort(), { times: 1 });
  await chooseMode(page, 'Armed Home');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'mode-picker-results');
});

test('feed', async ({ page }) => {
  await captureTab(page, 'Feed', 'feed');
  await visitScreen(page, 'Device filter', 'feed-filter');
  await visitScreen(page, `Ring at ${LONGEST_NAMES.device}`, 'event');
});

test('emergency', async ({ page, server, household }) => {
  await openEmergency(page);
  await captureScreen(page, 'emergency');
  await page.getByRole('radio', { name: 'Police' }).click();
  await holdUntilSent(page);
  await captureScreen(page, 'case-requested');

  const { params } = await getLatestCase(household);
  const agent = await signInStaff(server, { displayName: LONGEST_NAMES.user });
  await agent.call('claimCase', { params });
  await agent.call('dispatchCase', { params, body: DISPATCH_INPUT });
  await page.getByRole('heading', { name: 'dispatched' }).waitFor();
  await captureScreen(page, 'case-dispatched');
  await goBack(page);
  await captureScreen(page, 'dashboard-open-case');

  await chooseLocation(page, 'All locations');
  await openEmergency(page);
  await captureScreen(page, 'emergency-locations');
  await pressButton(page, 'Lake Cabin');
  await captureScreen(page, 'emergency-outside-us');
});

test('routines', async ({ page }) => {
  await captureTab(page, 'Routines', 'schedule');
  await visitScreen(page, /^9:00 AM/, 'schedule-rule');
  await page.getByRole('radio', { name: 'Modes' }).click();
  await captureScreen(page, 'modes');
  await visitScreen(page, LONGEST_NAMES.mode, 'mode-editor');
});

test('account settings', async ({ page }) => {
  await captureTab(page, 'Settings', 'settings');
  await visitScreen(page, LONGEST_NAMES.user, 'settings-name');
  await visitScreen(page, /^Plan/, 'plan');
  await visitScreen(page, 'Passkeys', 'passkeys-empty');
  await visitScreen(page, 'Signed-in phones', 'signed-in-phones');
  await visitScreen(page, 'Delete account', 'delete-account');
});

test('location settings', async ({ page }) => {
  await openSettings(page, LONGEST_NAMES.location);
  await captureScreen(page, 'location');
  await visitScreen(page, 'Edit location', 'location-edit');
  await visitScreen(page, /^History/, 'history');

  await pressButton(page, /^Monitoring/);
  await captureScreen(page, 'monitoring');
  await visitScreen(page, 'Add a contact', 'monitoring-contact');
  await goBack(page);

  await pressButton(page, /^Members/);
  await captureScreen(page, 'members');
  await visitScreen(page, 'sam@example.com', 'members-role');
  await visitScreen(page, 'Invite someone', 'members-invite');
  await goBack(page);

  await pressButton(page, LONGEST_NAMES.device);
  await captureScreen(page, 'device');
  await visitScreen(page, 'Remove device', 'device-remove');
  await pressButton(page, 'Activity zones');
  await captureScreen(page, 'zones');
  await pressButton(page, LONGEST_NAMES.zone);
  await captureScreen(page, 'zones-point');
});
