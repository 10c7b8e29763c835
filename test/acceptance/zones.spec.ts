import { DAY_MS } from '@lintel/domain';
import type { Page } from '@playwright/test';
import { expect, test as base } from '../support/browser/fixtures';
import { getNotifications } from '../support/browser/notifications';
import { openSettings } from '../support/browser/settings';
import type { HomeFactory } from '../support/homeFactory';
import { listDevices, setMode } from '../support/household';

const LEFT_HALF = [
  { x: 0, y: 0 },
  { x: 0.5, y: 0 },
  { x: 0.5, y: 1 },
  { x: 0, y: 1 },
];

function openActivityZones(page: Page) {
  return openSettings(page, 'Maple Street', 'Front Door', 'Activity zones');
}

async function drawLeftHalfZone(page: Page) {
  await page.getByRole('button', { name: 'Add zone' }).click();
  await page.getByRole('button', { name: 'Draw my own' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const picture = page.getByRole('img', { name: 'Zones on the picture' });
  const frame = (await picture.boundingBox())!;
  for (const { x, y } of LEFT_HALF) {
    await page.mouse.click(
      frame.x + x * frame.width,
      frame.y + y * frame.height,
    );
  }
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: 'Activity zones, Zone 1' }),
  ).toBeVisible();
}

const test = base.extend<{
  /** Armed Away, with a zone over the left half that was drawn in the app. */
  zonedHome: Awaited<ReturnType<HomeFactory['startHome']>>;
}>({
  async zonedHome({ page, owner, homes, openApp }, use) {
    const home = await homes.startHome(owner);
    await openApp({ user: owner });
    await openActivityZones(page);
    await drawLeftHalfZone(page);
    await setMode(owner, home.location, 'away');
    await expect
      .poll(() => listDevices(owner, home.location))
      .toMatchObject([{ confirmed: true }]);
    await use(home);
  },
});

test('check 5: after the trial, Activity Zones shows the upsell and no zone can be saved', async ({
  page,
  server,
  owner,
  homes,
  openApp,
}) => {
  await server.advanceTime(31 * DAY_MS);
  expect(await owner.call('getSubscription')).toMatchObject({ tier: 'none' });
  const { deviceId } = await homes.startHome(owner);
  await openApp({ user: owner });

  await openActivityZones(page);

  await expect(page.getByText('Activity zones need a plan')).toBeVisible();
  await expect(page.getByRole('button', { name: /Save|Add zone/ })).toHaveCount(
    0,
  );
  const response = await owner.send('replaceZones', {
    params: { deviceId },
    body: { zones: [{ name: 'Path', polygon: LEFT_HALF }] },
  });
  expect(await response.json()).toMatchObject({
    error: { reason: 'entitlement' },
  });
  expect(await owner.call('listZones', { params: { deviceId } })).toEqual({
    items: [],
  });
});

test('check 6: a person outside the zone is recorded with no notification', async ({
  page,
  zonedHome,
}) => {
  await zonedHome.camera.playAction('personRight');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await page.getByRole('button', { name: 'Person at Front Door' }).click();
  await expect(page.getByText('You were not notified')).toBeVisible();
  await expect(page.getByText('The person stayed outside')).toBeVisible();
  // Not retried: a notification disappears by itself.
  expect(await getNotifications(page).count()).toBe(0);
});

test('check 6: a person inside the zone does notify', async ({
  page,
  zonedHome,
}) => {
  await Promise.all([
    zonedHome.camera.playAction('personLeft'),
    getNotifications(page)
      .filter({ hasText: 'Person detected at Front Door' })
      .click({ timeout: 45_000 }),
  ]);

  await expect(page.getByText('the person was in Zone 1')).toBeVisible();
});
