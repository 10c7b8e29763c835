import { expect, test } from '../support/browser/fixtures';
import { getPlaybackPositionSec } from '../support/browser/playback';
import { encodeClipChunks, uploadChunks, uploadClip } from '../support/clips';
import { createArmedHousehold, reportEvent } from '../support/events';

test('Event Detail plays the uploaded part of a clip, then the rest as it arrives', async ({
  page,
  server,
  openApp,
}) => {
  const household = await createArmedHousehold(server);
  const chunks = await encodeClipChunks(3);
  await openApp({ user: household.owner });
  const { eventId } = await reportEvent(household);
  await page.getByRole('button', { name: /^Person at Front Door/ }).click();

  await uploadChunks(household.hub.api, eventId, chunks.slice(0, 1));
  await expect.poll(() => getPlaybackPositionSec(page)).toBeGreaterThan(0.5);

  await uploadClip(household.hub.api, eventId, chunks);
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
  expect(await getPlaybackPositionSec(page)).toBeGreaterThan(2.5);
});
