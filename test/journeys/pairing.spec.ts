import { HOME_WIFI } from '../../dev/wifi/simulatedWifi';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseDeviceType,
  connectDiscoveredCamera,
  nameDevice,
  showCodeToCamera,
  submitWifiCredentials,
} from '../support/browser/pairing';
import { createLocation } from '../support/household';

test('pairs a doorbell by its QR code after a wrong Wi-Fi password', async ({
  page,
  owner,
  homes,
  openApp,
}) => {
  await createLocation(owner);
  const { hub, camera } = await homes.startUnpairedHub({
    needsWifi: true,
    cameras: [{ model: 'reolinkDoorbell' }],
  });
  await openApp({ user: owner, hotspotUrl: hub.network.hotspotUrl });
  await showCodeToCamera(page, hub.pairingCode);
  const requestBodies: (string | null)[] = [];
  page.on('request', request => requestBodies.push(request.postData()));

  await page.getByRole('button', { name: 'Add device' }).click();
  await chooseDeviceType(page, 'Doorbell');
  await submitWifiCredentials(page, {
    ...HOME_WIFI,
    password: 'not the password',
  });
  await expect(
    page.getByText('Your Wi-Fi refused that password'),
  ).toBeVisible();
  await submitWifiCredentials(page, HOME_WIFI);
  await connectDiscoveredCamera(page, camera);
  await nameDevice(page, 'Front Door');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /^Front Door/ })).toBeVisible();
  expect(requestBodies.join()).not.toContain(HOME_WIFI.password);
  expect(requestBodies.join()).not.toContain(camera.login.password);
});
