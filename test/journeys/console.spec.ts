import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { buildConsoleIfChanged } from '../../dev/console/consoleBuild';
import { TEST_STAFF } from '../../dev/console/testStaff';
import { startLoopbackReceiver } from '../../dev/receiver/loopbackReceiver';
import { signInToConsole } from '../support/browser/console';
import { expect, test as base } from '../support/browser/fixtures';
import { getPlaybackPositionSec } from '../support/browser/playback';
import { enableMonitoring, requestHelp } from '../support/cases';
import { createLocation, LOCATION_INPUT, setMode } from '../support/household';

const BUILD_TIMEOUT_MS = 240_000;

const test = base.extend<{ consolePage: Page }>({
  async consolePage({ context }, use) {
    const page = await context.newPage();
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        errors.push(message.text());
      }
    });
    await page.setViewportSize({ width: 1280, height: 800 });
    await use(page);
    expect(errors).toEqual([]);
  },
});

// One worker runs this file, so that the console is built once.
test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  await buildConsoleIfChanged();
});

async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations).toEqual([]);
}

test('a person walks in, an agent watches and dispatches, and the app shows each step', async ({
  page,
  consolePage,
  server,
  owner,
  homes,
  openApp,
}) => {
  test.slow();
  const { location, locationId, camera } = await homes.startHome(owner);
  await enableMonitoring({ owner, locationId });
  await setMode(owner, location, 'away');
  await openApp({ user: owner });
  await signInToConsole(consolePage, server, TEST_STAFF.agent.email);
  const cancelButton = page.getByRole('button', { name: 'Cancel alarm' });

  await test.step('the case opens', async () => {
    await camera.playAction('personLeft');
    await page
      .getByRole('button', { name: /Maple Street, Waiting for an agent$/ })
      .click();
    await expect(
      page.getByRole('heading', { name: 'Waiting for an agent' }),
    ).toBeVisible();
  });

  await test.step('the agent claims it', async () => {
    await consolePage
      .getByRole('button', { name: 'Claim Alarm at Maple Street' })
      .click();
    await expect(
      consolePage.getByText(LOCATION_INPUT.dispatchAddress),
    ).toBeVisible();
    await expect(
      page.getByRole('heading', { name: 'An agent is reviewing' }),
    ).toBeVisible();
    await expect(cancelButton).toBeVisible();
    await expectNoAxeViolations(consolePage);
  });

  await test.step('the agent watches the clip and live video', async () => {
    await consolePage
      .getByRole('button', { name: 'Front Door Clip' })
      .first()
      .click();
    await expect
      .poll(() => getPlaybackPositionSec(consolePage))
      .toBeGreaterThan(0.2);
    await consolePage
      .getByRole('button', { name: 'Front Door Watch live' })
      .click();
    await expect(consolePage.getByText('Live', { exact: true })).toBeVisible();
  });

  await test.step('the agent sends a note', async () => {
    await consolePage
      .getByLabel('Note to the household')
      .fill('Someone is on your porch.');
    await consolePage.getByRole('button', { name: 'Send note' }).click();
    await expect(
      page.getByText('Someone is on your porch.').first(),
    ).toBeVisible();
  });

  await test.step('the agent dispatches', async () => {
    await consolePage.getByRole('button', { name: 'Dispatch' }).click();
    await consolePage.getByLabel('Agency').fill('Springfield Police');
    await consolePage.getByLabel('Reference').fill('SP-2041');
    await consolePage.getByRole('button', { name: 'Record dispatch' }).click();
    await expect(
      page.getByRole('heading', { name: 'Help has been dispatched' }),
    ).toBeVisible();
    await expect(cancelButton).toBeHidden();
  });
});

test('the console reports a lost connection, and shows new cases once the server is back', async ({
  consolePage,
  server,
  owner,
}) => {
  const { id: locationId } = await createLocation(owner);
  await signInToConsole(consolePage, server, TEST_STAFF.agent.email);
  const banner = consolePage.getByText('Connection lost');

  await server.restart(async () => {
    await expect(banner).toBeVisible();
    await expect(consolePage.getByText('No open cases')).toBeHidden();
  });
  await requestHelp({ owner, locationId }, { type: 'fire' });

  await expect(
    consolePage.getByRole('button', { name: 'Claim Fire request' }),
  ).toBeVisible();
  await expect(banner).toBeHidden();
});

test('an operator grants an upgrade request', async ({
  consolePage,
  server,
  owner,
}) => {
  await owner.call('requestUpgrade');
  await signInToConsole(consolePage, server, TEST_STAFF.operator.email);

  await consolePage.getByRole('link', { name: 'Plans' }).click();
  await consolePage.getByRole('button', { name: 'Grant plan' }).click();

  await expect(consolePage.getByRole('cell', { name: 'Paid' })).toBeVisible();
  expect((await owner.call('getSubscription')).tier).toBe('paid');
});

test('the second click of a double click does not act on the next account', async ({
  consolePage,
  server,
  owner,
}) => {
  const neighbor = await server.signIn();
  await owner.call('requestUpgrade');
  await neighbor.call('requestUpgrade');
  await signInToConsole(consolePage, server, TEST_STAFF.operator.email);
  await consolePage.getByRole('link', { name: 'Plans' }).click();
  const grantButtons = consolePage.getByRole('button', { name: 'Grant plan' });

  await grantButtons.first().click();
  await expect(grantButtons).toHaveCount(1);
  await grantButtons.dispatchEvent('click', { detail: 2 });
  await consolePage.getByRole('button', { name: 'Decline' }).click();

  await expect(consolePage.getByText('Request declined')).toBeVisible();
  expect((await neighbor.call('getSubscription')).tier).toBe('trial');
});

test('a link to no case leads back to the queue', async ({
  consolePage,
  server,
}) => {
  await signInToConsole(consolePage, server, TEST_STAFF.agent.email);

  for (const queryString of ['', `?id=${randomUUID()}`]) {
    await consolePage.goto(`${server.url}/console/case/${queryString}`);
    await expect(
      consolePage.getByRole('link', { name: 'Back to the queue' }),
    ).toBeVisible();
  }
});

test('the dispatch form says when the household has cancelled', async ({
  consolePage,
  server,
  owner,
}) => {
  const { id: locationId } = await createLocation(owner);
  await signInToConsole(consolePage, server, TEST_STAFF.agent.email);
  const { params } = await requestHelp({ owner, locationId });
  await consolePage.getByRole('button', { name: 'Claim Police' }).click();
  await consolePage.getByRole('button', { name: 'Dispatch' }).click();

  await owner.call('cancelCase', { params });

  await expect(consolePage.getByRole('dialog')).toContainText(
    'The household cancelled this case',
  );
});

test.describe('with an alarm receiver that does not answer', () => {
  test.use({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async serverSettings({}, use) {
      const receiver = await startLoopbackReceiver();
      receiver.response = 'disconnect';
      await use({ RECEIVER_URL: receiver.url });
      await receiver.close();
    },
  });

  test('an agent phones a cancellation through', async ({
    consolePage,
    server,
    owner,
  }) => {
    const { id: locationId } = await createLocation(owner);
    await signInToConsole(consolePage, server, TEST_STAFF.agent.email);
    const { params } = await requestHelp({ owner, locationId });
    await server.runSweeps();
    await owner.call('cancelCase', { params });

    await consolePage.getByRole('link', { name: 'Open Police' }).click();
    await consolePage
      .getByRole('button', { name: 'I have phoned them' })
      .click();
    await consolePage.getByRole('button', { name: 'Record call' }).click();

    await expect(
      consolePage.getByText('The alarm centre has received the cancellation'),
    ).toBeVisible();
  });
});
