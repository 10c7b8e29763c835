import type { Page } from '@playwright/test';
import { buildConsoleIfChanged } from '../../dev/console/consoleBuild';
import { TEST_STAFF } from '../../dev/console/testStaff';
import { signInToConsole } from '../support/browser/console';
import { requestHelp, signInStaff } from '../support/cases';
import { captureScreen, PHONE_VIEWPORTS } from './captureScreen';
import { test } from './fixtures';
import { LONGEST_NAMES } from './longNamedHousehold';
import { pressButton } from './screenSteps';

const VIEWPORTS = [...PHONE_VIEWPORTS, { width: 1280, height: 800 }];

const OPERATOR_PAGES = {
  staff: 'Staff',
  plans: 'Plans',
  receiver: 'Alarm receiver',
};

function captureConsole(page: Page, screenName: string) {
  return captureScreen(page, `console-${screenName}`, VIEWPORTS);
}

test.beforeAll(() => buildConsoleIfChanged());

test('console', async ({ page, server, household }) => {
  await signInStaff(server, { displayName: LONGEST_NAMES.user });
  await household.owner.call('requestUpgrade');
  await page.goto(`${server.url}/console`);
  await captureConsole(page, 'sign-in');
  await signInToConsole(page, server, TEST_STAFF.operator.email);
  await captureConsole(page, 'queue-empty');

  await requestHelp(household, { type: 'medical' });
  await requestHelp(household, { type: 'alarm', practice: true });
  await page.getByRole('button', { name: 'Claim Practice' }).waitFor();
  await captureConsole(page, 'queue');
  await pressButton(page, 'Claim Medical');
  await page.getByLabel('Note to the household').waitFor();
  await captureConsole(page, 'case');
  await pressButton(page, 'Dispatch');
  await captureConsole(page, 'dispatch');
  await page.keyboard.press('Escape');

  for (const [screenName, linkName] of Object.entries(OPERATOR_PAGES)) {
    await page.getByRole('link', { name: linkName }).click();
    await page.getByRole('heading', { name: linkName }).first().waitFor();
    await captureConsole(page, screenName);
  }

  await server.restart(async () => {
    await page.getByText('Connection lost').waitFor();
    await captureConsole(page, 'offline');
  });
});
