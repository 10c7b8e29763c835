import { DAY_MS } from '@lintel/domain';
import { expect, test } from '../support/browser/fixtures';
import { getNotifications } from '../support/browser/notifications';
import { getPlaybackPositionSec } from '../support/browser/playback';
import {
  buildDetections,
  createArmedHousehold,
  reportEvent,
} from '../support/events';
import { setMode } from '../support/household';

test('check 7: a person event sends a push that opens the playing clip', async ({
  page,
  owner,
  homes,
  openApp,
}) => {
  const { location, camera } = await homes.startHome(owner);
  await setMode(owner, location, 'away');
  await Promise.all([
    openApp({ user: owner }),
    camera.prepareAction('personLeft'),
  ]);

  void camera.playAction('personLeft');
  await getNotifications(page)
    .getByText('Person detected at Front Door', { exact: true })
    .click({ timeout: 30_000 });

  await expect(
    page.getByRole('heading', { name: 'Person at Front Door' }),
  ).toBeVisible();
  await expect.poll(() => getPlaybackPositionSec(page)).toBeGreaterThan(0.5);
});

test('check 8: an event aged 31 days is not in the Feed', async ({
  page,
  server,
  openApp,
}) => {
  const household = await createArmedHousehold(server);
  const endedEvent = { ended: true, hasClip: false, durationSec: 10 };
  await reportEvent(household, {
    ...endedEvent,
    detections: buildDetections('person'),
  });
  await server.advanceTime(2 * DAY_MS);
  await reportEvent(household, {
    ...endedEvent,
    detections: buildDetections('vehicle'),
  });
  await server.advanceTime(29 * DAY_MS);

  await openApp({ user: household.owner, notificationPermission: 'denied' });
  await page.getByRole('tab', { name: 'Feed' }).click();

  await expect(
    page.getByRole('button', { name: /^Vehicle at Front Door.*Maple Street/ }),
  ).toBeVisible();
  await expect(page.getByText('Person at Front Door')).toHaveCount(0);
});
