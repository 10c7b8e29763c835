import {
  chooseLocation,
  chooseMode,
  getModeButton,
} from '../support/browser/dashboard';
import { expect, test } from '../support/browser/fixtures';
import { listDevices } from '../support/household';

test('check 2: Armed Away shows within 3 s and both cameras report motion on', async ({
  page,
  owner,
  homes,
  openApp,
}) => {
  const { location } = await homes.startHome(owner, {
    cameras: [{ name: 'Front Door' }, { name: 'Driveway' }],
  });
  await openApp({ user: owner });
  await expect(getModeButton(page)).toContainText('Disarmed');

  await chooseMode(page, 'Armed Away');

  await expect(getModeButton(page)).toContainText('Armed Away', {
    timeout: 3000,
  });
  await expect(getModeButton(page)).toContainText('2 of 2 cameras confirmed');
  const devices = await listDevices(owner, location);
  expect(devices.map(device => device.reported?.motion)).toEqual([true, true]);
});

test('check 3: arming all locations with one blocked gives a success and a failure with Retry', async ({
  page,
  owner,
  homes,
  openApp,
}) => {
  const [, cabin] = await Promise.all([
    homes.startHome(owner),
    homes.startHome(owner, { location: { name: 'Lake Cabin' } }),
  ]);
  await page.route(`**/locations/${cabin.locationId}/mode`, route =>
    route.abort(),
  );
  await openApp({ user: owner });

  await chooseLocation(page, 'All locations');
  await chooseMode(page, 'Armed Away');

  const mapleResult = page
    .getByRole('listitem')
    .filter({ hasText: 'Maple Street' });
  const cabinResult = page
    .getByRole('listitem')
    .filter({ hasText: 'Lake Cabin' });
  await expect(mapleResult).toContainText('Armed.');
  await expect(cabinResult).toContainText('No answer. Not confirmed.');
  // By label, because the open sheet hides the Dashboard from role queries.
  await expect(page.getByLabel(/^Mode: /)).toContainText('Mixed');

  await page.unrouteAll();
  await cabinResult.getByRole('button', { name: 'Retry' }).click();
  await expect(cabinResult).toContainText('Armed.');
});
