import sql from 'sql-template-tag';
import { HOME_WIFI } from '../../dev/wifi/simulatedWifi';
import { getDeviceTile } from '../support/browser/dashboard';
import {
  chooseDeviceType,
  connectDiscoveredCamera,
  nameDevice,
  submitWifiCredentials,
} from '../support/browser/pairing';
import { openSettings } from '../support/browser/settings';
import { createLocation } from '../support/household';
import { captureScreen, LANDSCAPE_VIEWPORTS } from './captureScreen';
import { test } from './fixtures';
import { LONG_EMAIL, LONGEST_NAMES } from './longNamedHousehold';
import { goBack, pressButton, visitScreen } from './screenSteps';

test('sign-in', async ({ page, server, openApp }) => {
  await openApp({ serverUrl: undefined });
  await captureScreen(page, 'sign-in-no-server');
  await openApp();
  await captureScreen(page, 'sign-in');
  await visitScreen(page, /^Server/, 'sign-in-server');
  await page.getByRole('textbox', { name: 'Email' }).fill(LONG_EMAIL);
  await page.context().setOffline(true);
  await pressButton(page, 'Email me a code');
  await captureScreen(page, 'sign-in-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Email me a code');
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.fill('123');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-code-error');
  await codeField.fill(server.mail.getSignInCode(LONG_EMAIL));
  await pressButton(page, 'Save');
  await captureScreen(page, 'location-add-error');
  await visitScreen(page, 'Time zone', 'location-time-zone');
});

test('invitation', async ({ page, server, owner, openApp }) => {
  const { id: locationId } = await createLocation(owner, {
    name: LONGEST_NAMES.location,
  });
  await owner.call('updateProfile', {
    body: { displayName: LONGEST_NAMES.user },
  });
  const guest = await server.signIn();
  await owner.call('inviteMember', {
    params: { locationId },
    body: { email: guest.user.email, role: 'member' },
  });
  await openApp({ user: guest });
  await page.getByText('Accept').waitFor();
  await captureScreen(page, 'invitation');
});

test('add device and live view', async ({
  page,
  server,
  owner,
  homes,
  openApp,
}) => {
  await createLocation(owner, { name: LONGEST_NAMES.location });
  const { hub, camera } = await homes.startUnpairedHub({
    needsWifi: true,
    cameras: [{ model: 'reolinkFloodlight', scene: 'driveway' }],
  });
  await page.context().grantPermissions(['camera', 'microphone']);
  await openApp({ user: owner, hotspotUrl: hub.network.hotspotUrl });

  await pressButton(page, 'Add device');
  await captureScreen(page, 'pairing-1-type');
  await chooseDeviceType(page, 'Floodlight');
  await captureScreen(page, 'pairing-2-scan');
  await pressButton(page, 'Type the code');
  await page.getByLabel('Hub code').fill(hub.pairingCode);
  await captureScreen(page, 'pairing-3-code');
  await pressButton(page, 'Continue');
  await submitWifiCredentials(page, { ...HOME_WIFI, password: 'incorrect' });
  await page.getByText('refused that password').waitFor();
  await captureScreen(page, 'pairing-4-wifi-error');
  await page.route(`${hub.network.hotspotUrl}/**`, route => route.abort());
  await submitWifiCredentials(page, HOME_WIFI);
  await captureScreen(page, 'pairing-5-progress');
  await page.unrouteAll();
  await page.getByRole('button', { name: camera.model.model }).waitFor();
  await captureScreen(page, 'pairing-6-cameras');
  await page.route(
    '**/discovered-cameras',
    route => route.fulfill({ json: { items: [] } }),
    { times: 1 },
  );
  await pressButton(page, 'Search again');
  await captureScreen(page, 'pairing-6-cameras-empty');
  await pressButton(page, 'Search again');
  await visitScreen(page, 'Enter an address', 'pairing-7-login');
  await connectDiscoveredCamera(page, camera);
  await page.getByLabel('Name', { exact: true }).waitFor();
  await captureScreen(page, 'pairing-8-name');
  await nameDevice(page, LONGEST_NAMES.device);
  await captureScreen(page, 'pairing-9-done');
  await pressButton(page, 'Done');

  await getDeviceTile(page, LONGEST_NAMES.device).click();
  await page.getByText('Live', { exact: true }).waitFor();
  await captureScreen(page, 'live-landscape', LANDSCAPE_VIEWPORTS);
  await captureScreen(page, 'live');
  camera.setPluggedIn(false);
  await page.getByText('Camera offline').waitFor();
  await captureScreen(page, 'live-camera-offline');
  await pressButton(page, 'Device settings');
  await captureScreen(page, 'device-offline');
  await visitScreen(page, 'Reconnect camera', 'device-reconnect');
  await goBack(page);
  await goBack(page);

  await server.context.db.query(
    sql`UPDATE hub_registrations SET name = ${LONGEST_NAMES.hub}`,
  );
  await page.reload();
  await openSettings(page, LONGEST_NAMES.location);
  await visitScreen(page, 'Hubs', 'hubs');
  await pressButton(page, 'Add device');
  await chooseDeviceType(page, 'Camera');
  await captureScreen(page, 'pairing-choose-hub');
});
