import { test as base } from '../support/browser/fixtures';
import { createLongNamedHousehold } from './longNamedHousehold';

export const test = base.extend<{
  household: Awaited<ReturnType<typeof createLongNamedHousehold>>;
}>({
  async household({ server }, use) {
    await use(await createLongNamedHousehold(server));
  },

  async openApp({ openApp, page }, use) {
    await use(async options => {
      await openApp(options);
      // The browser's notification banners would cover the top of each screenshot.
      await page.addStyleTag({
        content: 'aside { display: none !important; }',
      });
    });
  },
});
