import { test as base, type Page } from '@playwright/test';
import type { UserClient } from '../../../dev/api/apiClient';
import {
  type BrowserConfig,
  createAppUrl,
} from '../../../dev/browser/browserConfig';
import type { DetectionEngine } from '../../../hub/src/detection';
import { startTestDetectionEngine } from '../detectionEngine';
import { createHomeFactory, type HomeFactory } from '../homeFactory';
import { startTestServer, type TestServer } from '../testServer';

export { expect } from '@playwright/test';

interface OpenAppOptions extends BrowserConfig {
  /** Starts with this user's session. Without it the app opens at Sign in. */
  user?: UserClient;
  /** A page of another browser context, for a second phone. */
  page?: Page;
}

interface TestFixtures {
  serverSettings: Record<string, string>;
  server: TestServer;
  owner: UserClient;
  homes: HomeFactory;
  openApp(options?: OpenAppOptions): Promise<void>;
}

interface WorkerFixtures {
  appOrigin: string;
  detection: DetectionEngine;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  appOrigin: [({}, use) => use(process.env.APP_ORIGIN!), { scope: 'worker' }],

  detection: [
    async ({}, use) => {
      const engine = await startTestDetectionEngine();
      await use(engine);
      await engine.close();
    },
    { scope: 'worker' },
  ],

  serverSettings: {},

  async server({ appOrigin, serverSettings }, use) {
    const server = await startTestServer({
      settings: { PASSKEY_ORIGINS: appOrigin, ...serverSettings },
    });
    await use(server);
    await server.close();
  },

  async owner({ server }, use) {
    await use(await server.signIn('owner@example.com'));
  },

  async homes({ server, detection }, use) {
    const homes = createHomeFactory(server.url, detection);
    await use(homes);
    await homes.close();
  },

  async openApp({ server, appOrigin, page: defaultPage }, use) {
    const uncaughtErrors: Error[] = [];
    await use(async ({ user, page = defaultPage, ...config } = {}) => {
      page.on('pageerror', error => uncaughtErrors.push(error));
      if (user) {
        // Only on the first load, so that a reload after signing out stays signed out.
        await page.addInitScript(
          session => {
            if (!sessionStorage.getItem('isSessionSeeded')) {
              sessionStorage.setItem('isSessionSeeded', 'true');
              localStorage.setItem('session', JSON.stringify(session));
            }
          },
          { serverUrl: config.serverUrl ?? user.serverUrl, token: user.token },
        );
      }
      await page.goto(
        createAppUrl(appOrigin, { serverUrl: server.url, ...config }),
      );
    });
    base.expect(uncaughtErrors).toEqual([]);
  },
});
