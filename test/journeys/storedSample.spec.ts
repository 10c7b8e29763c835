import { listSamples } from '../formats/sample';
import { getDeviceTile, getModeButton } from '../support/browser/dashboard';
import { expect, test } from '../support/browser/fixtures';
import { openSettings } from '../support/browser/settings';

for (const { name, appStorage } of listSamples()) {
  test(`the app opens offline with the cache of sample ${name}`, async ({
    page,
    appOrigin,
    owner,
    openApp,
  }) => {
    await page.addInitScript(
      items => Object.assign(localStorage, items),
      appStorage,
    );
    await page.route(
      url => url.origin !== appOrigin,
      route => route.abort(),
    );
    await page.routeWebSocket(/.*/, socket => socket.close());

    await openApp({ user: owner });

    await expect(getModeButton(page)).toContainText('Armed Away');
    await expect(getDeviceTile(page, 'Front Door')).toBeVisible();
    await openSettings(page);
    await expect(page.getByRole('button', { name: /^Theme/ })).toContainText(
      'Dark',
    );
  });
}
