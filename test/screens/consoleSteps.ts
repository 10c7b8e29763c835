import type { Page } from '@playwright/test';
import {
  startLoopbackReceiver,
  type LoopbackReceiver,
} from '../../dev/receiver/loopbackReceiver';
import { signInToConsole } from '../support/browser/console';
import { signInStaff } from '../support/cases';
import type { TestServer } from '../support/testServer';
import { captureScreen, PHONE_VIEWPORTS } from './captureScreen';
import { test } from './fixtures';
import { LONG_EMAIL, LONGEST_NAMES } from './longNamedHousehold';

const VIEWPORTS = [...PHONE_VIEWPORTS, { width: 1280, height: 800 }];

export const testWithReceiver = test.extend<{ receiver: LoopbackReceiver }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async receiver({}, use) {
    const receiver = await startLoopbackReceiver();
    await use(receiver);
    await receiver.close();
  },
  serverSettings: ({ receiver }, use) => use({ RECEIVER_URL: receiver.url }),
});

/** Waits for `expectedText`, so that the picture shows the intended state. */
export async function captureConsole(
  page: Page,
  screenName: string,
  expectedText: string,
) {
  await page
    .getByText(expectedText)
    .filter({ visible: true })
    .first()
    .waitFor();
  await captureScreen(page, `console-${screenName}`, VIEWPORTS);
}

export async function signInLongNamedStaff(
  page: Page,
  server: TestServer,
  role: 'agent' | 'operator',
) {
  await signInStaff(server, {
    role,
    email: LONG_EMAIL,
    displayName: LONGEST_NAMES.user,
  });
  await signInToConsole(page, server, LONG_EMAIL);
}
