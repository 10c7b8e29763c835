import { signInUser } from '../../server/src/accounts/sessionService';
import { grantPaidPlan } from '../../server/src/plans/planService';
import { chooseLocation, chooseMode } from '../support/browser/dashboard';
import { addVirtualAuthenticator } from '../support/browser/passkeys';
import { openSettings } from '../support/browser/settings';
import { captureScreen, LANDSCAPE_VIEWPORTS } from './captureScreen';
import { test } from './fixtures';
import { LONG_EMAIL, LONGEST_NAMES } from './longNamedHousehold';
import {
  captureTab,
  dismissToast,
  goBack,
  pressButton,
  visitScreen,
} from './screenSteps';

test.beforeEach(async ({ page, household, openApp }) => {
  await openApp({ user: household.owner });
  await chooseLocation(page, LONGEST_NAMES.location);
});

test('dashboard', async ({ page }) => {
  await captureScreen(page, 'dashboard');
  await visitScreen(page, /^Location:/, 'dashboard-locations');
  await visitScreen(page, 'Edit dashboard', 'dashboard-edit');
  await pressButton(page, 'Snooze alerts');
  await captureScreen(page, 'dashboard-snooze');
  await pressButton(page, '24 hours');
  await captureScreen(page, 'dashboard-snoozed');
  await pressButton(page, 'Resume');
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
  await pressButton(page, 'Location filter');
  await page.getByRole('radio', { name: 'Lake Cabin' }).click();
  await captureScreen(page, 'feed-no-matches');
  await pressButton(page, 'Clear filters');
  await pressButton(page, `Ring at ${LONGEST_NAMES.device}`);
  await captureScreen(page, 'event');
  await captureScreen(page, 'event-landscape', LANDSCAPE_VIEWPORTS);
});

test('routines', async ({ page }) => {
  await captureTab(page, 'Routines', 'schedule');
  await visitScreen(page, /^9:00 AM/, 'schedule-rule');
  await pressButton(page, 'Add rule');
  await captureScreen(page, 'schedule-rule-new');
  await goBack(page);
  await page.getByRole('switch', { name: 'Follow schedule' }).click();
  await captureScreen(page, 'schedule-paused');
  await page.getByRole('radio', { name: 'Modes' }).click();
  await captureScreen(page, 'modes');
  await visitScreen(page, LONGEST_NAMES.mode, 'mode-editor');
});

test('plan', async ({ page, server, household }) => {
  await openSettings(page, 'Plan');
  await captureScreen(page, 'plan');
  await household.owner.call('requestUpgrade');
  await page.getByText('Withdraw request').waitFor();
  await captureScreen(page, 'plan-requested');
  await grantPaidPlan(server.context, household.owner.user.id);
  await page.getByText('Cancel plan').waitFor();
  await captureScreen(page, 'plan-paid');
});

test('account settings', async ({ page, server }) => {
  await captureTab(page, 'Settings', 'settings');
  await visitScreen(page, LONGEST_NAMES.user, 'settings-name');
  await visitScreen(page, /^Theme/, 'settings-theme');
  await signInUser(server.context, LONG_EMAIL, LONGEST_NAMES.phone);
  await visitScreen(page, 'Signed-in phones', 'signed-in-phones');
  await visitScreen(page, 'Delete account', 'delete-account');
  await pressButton(page, 'Passkeys');
  await captureScreen(page, 'passkeys-empty');
  await addVirtualAuthenticator(page);
  await pressButton(page, 'Add a passkey');
  await dismissToast(page, 'Passkey added');
  await captureScreen(page, 'passkeys');
});

test('location settings', async ({ page }) => {
  await openSettings(page, LONGEST_NAMES.location);
  await captureScreen(page, 'location');
  await visitScreen(page, 'Edit location', 'location-edit');
  await visitScreen(page, /^History/, 'history');

  await pressButton(page, /^Monitoring/);
  await captureScreen(page, 'monitoring');
  await visitScreen(page, 'Add a contact', 'monitoring-contact');
  await visitScreen(page, /^2\. Sam/, 'monitoring-contact-edit');
  await visitScreen(page, /^Exit delay/, 'monitoring-exit-delay');
  await visitScreen(page, /^Entry notes/, 'monitoring-entry-notes');
  await visitScreen(page, /^Safe word/, 'monitoring-safe-word');
  await goBack(page);

  await pressButton(page, /^Members/);
  await captureScreen(page, 'members');
  await visitScreen(page, 'sam@example.com', 'members-role');
  await visitScreen(page, 'Invite someone', 'members-invite');
});

test('device settings', async ({ page }) => {
  await openSettings(
    page,
    LONGEST_NAMES.location,
    'Driveway',
    'Activity zones',
  );
  await captureScreen(page, 'zones-empty');
  await pressButton(page, 'Add zone');
  await captureScreen(page, 'zones-add');
  await pressButton(page, 'Draw my own');
  await captureScreen(page, 'zones-drawing');
  await pressButton(page, 'Cancel');
  await goBack(page);
  await goBack(page);

  await pressButton(page, LONGEST_NAMES.device);
  await captureScreen(page, 'device');
  await visitScreen(page, /^Placement/, 'device-placement');
  await visitScreen(page, 'Remove device', 'device-remove');
  await pressButton(page, 'Activity zones');
  await captureScreen(page, 'zones');
  await pressButton(page, LONGEST_NAMES.zone);
  await captureScreen(page, 'zones-point');
});
