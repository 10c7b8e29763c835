import { DAY_MS } from '@lintel/domain';
import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import {
  createMonitoredHousehold,
  listCases,
} from '../../../test/support/cases';
import { reportEvent } from '../../../test/support/events';
import { createHousehold, setMode } from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer({ settings: { TRIAL_DAYS: '3650' } });

it('keeps history entries for 365 days', async () => {
  const { owner, location, locationId } = await createHousehold(server);
  await server.advanceTime(2 * DAY_MS);
  await setMode(owner, location, 'away');
  await server.advanceTime(364 * DAY_MS);

  const { items } = await owner.call('listHistory', {
    params: { locationId },
    query: {},
  });
  expect(items.map(entry => entry.text)).toEqual(['Set Armed Away']);
});

it('deletes mode changes that were superseded over 365 days ago', async () => {
  const { owner, location, locationId } = await createHousehold(server);
  await setMode(owner, location, 'away');
  await setMode(owner, location, 'home');
  await server.advanceTime(366 * DAY_MS);

  const rows = await server.context.db.query(
    sql`SELECT mode_kind FROM mode_changes WHERE location_id = ${locationId}`,
  );
  expect(rows).toEqual([{ mode_kind: 'home' }]);
});

it('raises an alarm at a location that has been armed for over 365 days', async () => {
  const household = await createMonitoredHousehold(server);
  await server.advanceTime(366 * DAY_MS);
  await reportEvent(household);

  expect(await listCases(household)).toMatchObject([{ type: 'alarm' }]);
});
