import { Temporal } from 'temporal-polyfill';
import { getModeButton } from '../support/browser/dashboard';
import { expect, test } from '../support/browser/fixtures';

/** Differs from the browser's time zone, so that only the location's can pass the check. */
const TIME_ZONE = 'America/Los_Angeles';

function getNextMonday() {
  const today = Temporal.Now.plainDateISO(TIME_ZONE);
  return today.add({ days: 8 - today.dayOfWeek });
}

function convertToInstant(date: Temporal.PlainDate, plainTime: string) {
  return new Date(
    date.toZonedDateTime({ timeZone: TIME_ZONE, plainTime }).epochMilliseconds,
  );
}

test('check 4: a rule for Monday 22:00 sets Armed Home at 22:00 local time', async ({
  page,
  server,
  owner,
  homes,
  openApp,
}) => {
  const monday = getNextMonday();
  server.clock.setTime(convertToInstant(monday, '21:55'));
  await homes.startHome(owner, { location: { timeZone: TIME_ZONE } });
  await openApp({ user: owner });

  await page.getByRole('tab', { name: 'Routines' }).click();
  await page.getByRole('button', { name: 'Add rule' }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByLabel('Start time').fill('22:00');
  await page.getByRole('radio', { name: 'Armed Home' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: '10:00 PM · Armed Home, Monday' }),
  ).toBeVisible();

  await server.runSweeps();
  await page.getByRole('tab', { name: 'Home' }).click();
  const modeButton = getModeButton(page);
  await expect(modeButton).toHaveAccessibleName(/^Mode: Disarmed/);

  server.clock.setTime(convertToInstant(monday, '22:00'));

  await expect(modeButton).toHaveAccessibleName(/^Mode: Armed Home/);
  await expect
    .poll(async () => (await owner.call('getDashboard')).devices)
    .toMatchObject([{ confirmed: true, reported: { motion: true } }]);
});
