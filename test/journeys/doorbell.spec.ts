import { DAY_MS } from '@lintel/domain';
import type { Page } from '@playwright/test';
import { getDeviceTile } from '../support/browser/dashboard';
import { expect, test } from '../support/browser/fixtures';
import { getNotifications } from '../support/browser/notifications';
import {
  chooseDeviceType,
  connectDiscoveredCamera,
  nameDevice,
  showCodeToCamera,
} from '../support/browser/pairing';
import { createLocation } from '../support/household';

/** Of 16-bit samples. Chromium's test microphone beeps well above it. */
const AUDIBLE_AMPLITUDE = 500;

function isPlayingWithSound(page: Page) {
  return page
    .locator('video')
    .evaluate(
      (video: HTMLVideoElement & { webkitAudioDecodedByteCount: number }) =>
        video.getVideoPlaybackQuality().totalVideoFrames > 0 &&
        video.webkitAudioDecodedByteCount > 0 &&
        !video.muted,
    );
}

test.use({ permissions: ['microphone'] });

for (const { tier, accountAgeMs } of [
  { tier: 'trial', accountAgeMs: 0 },
  { tier: 'none', accountAgeMs: 31 * DAY_MS },
]) {
  test(`pairs a doorbell, watches it, talks and hears it ring with the tier "${tier}"`, async ({
    page,
    server,
    owner,
    homes,
    openApp,
  }) => {
    await server.advanceTime(accountAgeMs);
    expect(await owner.call('getSubscription')).toMatchObject({ tier });
    await createLocation(owner);
    const { hub, camera } = await homes.startUnpairedHub({
      cameras: [{ model: 'reolinkDoorbell' }],
    });
    await openApp({ user: owner, hotspotUrl: hub.network.hotspotUrl });

    await test.step('pair', async () => {
      await showCodeToCamera(page, hub.pairingCode);
      await page.getByRole('button', { name: 'Add device' }).click();
      await chooseDeviceType(page, 'Doorbell');
      await connectDiscoveredCamera(page, camera);
      await nameDevice(page, 'Front Door');
      await page.getByRole('button', { name: 'Done' }).click();
    });

    await test.step('watch', async () => {
      await getDeviceTile(page, 'Front Door').click();
      await expect(page.getByText('Live', { exact: true })).toBeVisible();
      await expect.poll(() => isPlayingWithSound(page)).toBe(true);
    });

    await test.step('talk', async () => {
      await page.getByRole('button', { name: 'Hold to talk' }).hover();
      await page.mouse.down();
      await expect
        .poll(() =>
          camera.state.talkSamples.some(sample => sample > AUDIBLE_AMPLITUDE),
        )
        .toBe(true);
      await page.mouse.up();
      await expect.poll(() => camera.state.talkChannelCount).toBe(0);
    });

    await test.step('ring', async () => {
      await expect
        .poll(() => camera.state.eventSubscriptionCount)
        .toBeGreaterThan(0);
      camera.pressDoorbell();
      await expect(
        getNotifications(page).filter({
          hasText: 'Someone rang at Front Door',
        }),
      ).toBeVisible();
    });
  });
}
