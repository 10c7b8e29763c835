import { afterAll, describe, test } from 'vitest';
import { startTestDetectionEngine } from '../support/detectionEngine';
import { connectPhone } from '../support/events';
import { createHomeFactory } from '../support/homeFactory';
import { listDevices, setMode } from '../support/household';
import { useTestServer } from '../support/useTestServer';
import { waitUntil } from '../support/waitUntil';

const ALERT_TIMEOUT_MS = 25_000;
const CAMERAS = [
  {
    name: 'Front Door',
    scene: 'porch',
    action: 'personLeft',
    titles: ['Person detected at Front Door'],
  },
  {
    name: 'Driveway',
    scene: 'driveway',
    action: 'vehicle',
    titles: ['Vehicle detected at Driveway'],
  },
  {
    name: 'Back Yard',
    scene: 'backYard',
    action: 'animal',
    titles: ['Animal detected at Back Yard'],
  },
  {
    name: 'Porch',
    scene: 'porch',
    action: 'package',
    titles: ['Person detected at Porch', 'Package detected at Porch'],
  },
] as const;

const server = await useTestServer();
const detection = await startTestDetectionEngine();
const homes = createHomeFactory(server.url, detection);
afterAll(async () => {
  await homes.close();
  await detection.close();
});

const owner = await server.signIn();
const home = await homes.startHome(owner, { cameras: [...CAMERAS] });
// Rendering during another camera's action would compete with its detection.
await Promise.all(
  CAMERAS.map(({ action }, index) =>
    home.cameras[index]!.prepareAction(action),
  ),
);
const phone = await connectPhone(owner);
await setMode(owner, home.location, 'away');
await waitUntil('the cameras confirm the mode', async () =>
  (await listDevices(owner, home.location)).every(device => device.confirmed),
);

function listPushTitles(cameraName: string) {
  const titles = phone.app
    .listMessages('push')
    .map(({ message }) => message.title);
  return [...new Set(titles)].filter(title => title.endsWith(cameraName));
}

describe.concurrent(
  'from camera to push',
  { timeout: 2 * ALERT_TIMEOUT_MS },
  () => {
    for (const [index, { name, action, titles }] of CAMERAS.entries()) {
      test(`the ${action} action sends "${titles.at(-1)}"`, async ({
        expect,
      }) => {
        await home.cameras[index]!.playAction(action);
        await expect
          .poll(() => listPushTitles(name), { timeout: ALERT_TIMEOUT_MS })
          .toEqual(titles);
      });
    }
  },
);
