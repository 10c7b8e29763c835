import { HOUR_MS } from '@lintel/domain';
import type { Page } from '@playwright/test';
import { SAMPLE_HOMES } from '../../dev/seed/sampleHousehold';
import { seedEvent } from '../../dev/seed/seedEvents';
import { openEmergency } from '../support/browser/emergency';
import { createArmedHousehold } from '../support/events';
import type { TestServer } from '../support/testServer';
import { saveScreenshot, setColorScheme } from './captureScreen';
import { test } from './fixtures';
import { goBack, pressButton } from './screenSteps';
import { seedActiveSchedule, seedSnapshot } from './seedSteps';

const MAX_MISSED_AGE_HOURS = 2;
const PANEL_GAP_PX = 16;
/** Long enough for the pictures to load, and for the clip's person to walk into view. */
const RENDER_DELAY_MS = 2500;

async function createSampleHousehold(server: TestServer) {
  const { cameras } = SAMPLE_HOMES[0]!;
  const household = await createArmedHousehold(server, {
    devices: cameras.map(({ name, type, placement }) => ({
      name,
      type,
      placement,
    })),
  });
  const { owner, devices, hub } = household;
  for (const { name, scene, events } of cameras) {
    const device = devices.find(candidate => candidate.name === name)!;
    for (const event of events) {
      server.clock.setTime(new Date(Date.now() - event.hoursAgo * HOUR_MS));
      const eventId = await seedEvent(server.context, {
        ...event,
        scene,
        device,
        hubClient: hub.api,
      });
      if (event.hoursAgo > MAX_MISSED_AGE_HOURS) {
        await owner.call('setEventReviewed', {
          params: { eventId },
          body: { reviewed: true },
        });
      }
    }
    server.clock.setTime(new Date());
    await seedSnapshot(
      household,
      device.id,
      scene,
      events[0]?.action ?? 'animal',
    );
  }
  await seedActiveSchedule(household);
  return household;
}

async function capturePanel(page: Page, colorScheme: 'light' | 'dark') {
  await setColorScheme(page, colorScheme);
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot();
}

async function savePanels(page: Page, panels: Buffer[]) {
  const { width, height } = page.viewportSize()!;
  const images = panels.map(
    panel => `<img src="data:image/png;base64,${panel.toString('base64')}">`,
  );
  await page.setViewportSize({
    width: panels.length * (width + PANEL_GAP_PX) + PANEL_GAP_PX,
    height: height + 2 * PANEL_GAP_PX,
  });
  await page.setContent(`
    <style>
      body { display: flex; gap: ${PANEL_GAP_PX}px; margin: ${PANEL_GAP_PX}px; background: #cbd5e1; }
      img { border-radius: 16px; }
    </style>
    ${images.join('')}`);
  await saveScreenshot(page, 'overview.png');
}

test('overview for the README', async ({ page, context, server, openApp }) => {
  const { owner } = await createSampleHousehold(server);
  await page.route('**/emergency/availability', route =>
    route.fulfill({ json: { agentOnDuty: true, receiverAvailable: false } }),
  );
  await openApp({ user: owner });

  const dashboard = await capturePanel(page, 'light');
  await openEmergency(page);
  const emergency = await capturePanel(page, 'light');
  await goBack(page);
  await page.getByRole('tab', { name: 'Routines' }).click();
  const schedule = await capturePanel(page, 'dark');
  await page.getByRole('tab', { name: 'Feed' }).click();
  const feed = await capturePanel(page, 'dark');
  await pressButton(page, 'Person at Front Door');
  const event = await capturePanel(page, 'light');

  await savePanels(await context.newPage(), [
    dashboard,
    feed,
    event,
    schedule,
    emergency,
  ]);
});
