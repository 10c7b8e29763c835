import { MINUTE_MS } from '@lintel/domain';
import { chooseLocation } from '../support/browser/dashboard';
import { holdUntilSent, openEmergency } from '../support/browser/emergency';
import { openSettings } from '../support/browser/settings';
import { DISPATCH_INPUT, getLatestCase, signInStaff } from '../support/cases';
import { reportEvent } from '../support/events';
import { captureScreen } from './captureScreen';
import { test } from './fixtures';
import { LONGEST_NAMES } from './longNamedHousehold';
import { goBack, pressButton } from './screenSteps';

test.beforeEach(async ({ page, household, openApp }) => {
  await openApp({ user: household.owner });
  await chooseLocation(page, LONGEST_NAMES.location);
});

test('request for help', async ({ page, server, household }) => {
  await openEmergency(page);
  await page.getByRole('radio', { name: 'Medical' }).click();
  await captureScreen(page, 'emergency');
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

test('alarm and practice', async ({ page, server, household }) => {
  await reportEvent(household);
  await pressButton(page, 'Waiting for an agent');
  await server.advanceTime(MINUTE_MS);
  await page.getByText('Call 911 if').first().waitFor();
  await captureScreen(page, 'case-unanswered');
  await pressButton(page, 'Cancel alarm');
  await pressButton(page, 'Yes, cancel it');
  await captureScreen(page, 'case-cancelled');
  await goBack(page);

  await openSettings(
    page,
    LONGEST_NAMES.location,
    'Monitoring',
    'Practice asking for help',
  );
  await captureScreen(page, 'emergency-practice');
  await holdUntilSent(page);
  await captureScreen(page, 'case-practice');
  await goBack(page);

  await captureScreen(page, 'monitoring-cases');
});
