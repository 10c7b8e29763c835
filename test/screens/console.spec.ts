import { MINUTE_MS } from '@lintel/domain';
import { buildConsoleIfChanged } from '../../dev/console/consoleBuild';
import { seedEvent } from '../../dev/seed/seedEvents';
import { getLatestCase, requestHelp, signInStaff } from '../support/cases';
import { captureScreen } from './captureScreen';
import {
  captureConsole,
  signInLongNamedStaff,
  testWithReceiver,
} from './consoleSteps';
import { test } from './fixtures';
import { LONG_EMAIL, LONGEST_NAMES } from './longNamedHousehold';
import { goBack, pressButton } from './screenSteps';

// One worker runs this file, so that the console is built once.
test.describe.configure({ mode: 'default' });
test.beforeAll(() => buildConsoleIfChanged());

test('console sign-in', async ({ page, server }) => {
  await page.goto(server.url);
  await captureConsole(page, 'landing', 'This is a Lintel server');
  await page.getByRole('link', { name: 'the console' }).click();
  await captureConsole(page, 'sign-in', 'Work email');
  await page.getByLabel('Work email').fill(LONG_EMAIL);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Code').fill('00000000');
  await pressButton(page, 'Sign in');
  await captureConsole(page, 'sign-in-error', 'That code is wrong');
});

test('console navigation', async ({ page, server }) => {
  await signInLongNamedStaff(page, server, 'agent');
  await pressButton(page, 'Open the menu');
  await captureScreen(page, 'console-menu');
  await pressButton(page, 'Close');
  await captureConsole(page, 'queue-empty', 'No open cases');
  await server.restart(() =>
    captureConsole(page, 'queue-offline', 'Connection lost'),
  );
  await page.goto(`${server.url}/console/plans/`);
  await captureConsole(page, 'operators-only', 'For operators only');
  await page.goto(`${server.url}/console/case/`);
  await captureConsole(page, 'case-not-found', 'Case not found');
  await pressButton(page, 'Account');
  await captureConsole(page, 'account', 'Sign out');
});

testWithReceiver(
  'console case',
  async ({ page, server, household, receiver }) => {
    const { owner, locationId, devices, hub } = household;
    await owner.call('setSafeWord', {
      params: { locationId },
      body: { safeWord: 'marigold' },
    });
    await signInLongNamedStaff(page, server, 'agent');
    await seedEvent(server.context, {
      scene: 'porch',
      device: devices[0]!,
      hubClient: hub.api,
      hoursAgo: 0,
      action: 'personLeft',
      labels: ['person'],
    });
    await pressButton(page, 'Claim Alarm');
    await pressButton(page, 'Clip');
    await page.getByLabel('What the contact said').fill('daisy');
    await pressButton(page, 'Check');
    await page.getByRole('heading', { level: 1 }).scrollIntoViewIfNeeded();
    await captureConsole(page, 'case', 'That is not the safe word');

    await pressButton(page, 'Confirm alarm');
    await captureConsole(page, 'confirm', 'Confirm this alarm?');
    await pressButton(page, 'Confirm alarm');
    await pressButton(page, 'Close case');
    await captureConsole(page, 'close', 'Also cancels it');
    await goBack(page);
    await pressButton(page, 'Dispatch');
    await captureConsole(page, 'dispatch', 'Record the dispatch');

    receiver.response = 'disconnect';
    const { params } = await getLatestCase(household);
    await owner.call('cancelCase', { params });
    await captureConsole(page, 'dispatch-cancelled', 'The household cancelled');
    await goBack(page);
    await captureConsole(page, 'case-cancelled', 'I have phoned them');
    await server.restart(() =>
      captureConsole(page, 'case-offline', 'Connection lost'),
    );
  },
);

testWithReceiver(
  'console with a failing receiver',
  async ({ page, server, household, receiver }) => {
    await signInLongNamedStaff(page, server, 'operator');
    const { params } = await requestHelp(household, { type: 'fire' });
    await server.runSweeps();
    receiver.response = 'disconnect';
    await requestHelp(household, { type: 'medical' });
    await server.advanceTime(2 * MINUTE_MS);
    await requestHelp(household, { type: 'alarm', practice: true });
    const colleague = await signInStaff(server, {
      displayName: LONGEST_NAMES.user,
    });
    await colleague.call('claimCase', { params });
    await captureConsole(page, 'queue', 'Agent reviewing');
    await page.getByRole('link', { name: 'Open Fire request' }).click();
    await captureConsole(page, 'case-taken', 'has this case');
    await page.getByRole('link', { name: 'Alarm receiver' }).click();
    await captureConsole(page, 'receiver', 'Not delivered');
    await pressButton(page, 'Change number');
    await captureConsole(page, 'account-number', 'It must match');
  },
);

test('console staff and plans', async ({ page, server, household }) => {
  await household.owner.call('requestUpgrade');
  await signInLongNamedStaff(page, server, 'operator');
  await page.goto(`${server.url}/console/staff/`);
  await captureConsole(page, 'staff', 'This is you');
  await pressButton(page, 'Add staff member');
  await pressButton(page, /^Add$/);
  await captureConsole(page, 'add-staff-error', 'Enter a name');
  await page.goto(`${server.url}/console/plans/`);
  await captureConsole(page, 'plans', 'Decline');
  await pressButton(page, 'Grant plan');
  await page
    .getByRole('row', { name: LONG_EMAIL })
    .getByText('End plan')
    .click();
  await captureConsole(page, 'end-plan', 'End the plan of');
});

test('console without data', async ({ page, server }) => {
  await signInLongNamedStaff(page, server, 'operator');
  await page.goto(`${server.url}/console/plans/`);
  await captureConsole(page, 'plans-empty', 'No accounts yet');
  await page.goto(`${server.url}/console/receiver/`);
  await captureConsole(page, 'receiver-empty', 'No locations yet');

  await page.route(`${server.url}/operator/**`, route => route.abort());
  for (const pageName of ['staff', 'plans', 'receiver']) {
    await page.goto(`${server.url}/console/${pageName}/`);
    await captureConsole(page, `${pageName}-error`, 'Could not load this');
  }
});
