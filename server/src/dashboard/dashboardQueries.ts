import type { Dashboard } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { UserCaller } from '../access/callers';
import { buildOpenCasesSelect } from '../cases/caseQueries';
import { buildSnoozesSelect } from '../alerts/alertSettingsQueries';
import { toJsonArray } from '../core/db/commonQueries';
import type { Queryable } from '../core/db/database';
import {
  buildUserDevicesSelect,
  type DeviceRow,
} from '../devices/deviceQueries';
import type { EventRow } from '../events/eventQueries';
import {
  buildLatestEventsSelect,
  buildMissedCountSelect,
} from '../events/feedQueries';
import { buildLocationsSelect } from '../locations/locationQueries';
import { buildInvitationsSelect } from '../members/memberQueries';

export interface DashboardRow extends Pick<
  Dashboard,
  'locations' | 'missedCount' | 'snoozes' | 'invitations' | 'openCases'
> {
  devices: DeviceRow[];
  latestEvents: EventRow[];
}

/** One statement, so that the mode and its confirmations come from the same snapshot. */
export function selectDashboard(
  db: Queryable,
  { userId, email }: UserCaller,
  now: Date,
): Promise<DashboardRow> {
  return db.queryOne(sql`
    SELECT
      ${toJsonArray(buildLocationsSelect(userId, now))} AS locations,
      ${toJsonArray(buildUserDevicesSelect(userId, now))} AS devices,
      ${toJsonArray(buildLatestEventsSelect(userId, now))} AS "latestEvents",
      (${buildMissedCountSelect(userId, now)}) AS "missedCount",
      ${toJsonArray(buildSnoozesSelect(userId, now))} AS snoozes,
      ${toJsonArray(buildOpenCasesSelect(userId))} AS "openCases",
      ${toJsonArray(buildInvitationsSelect(email))} AS invitations`);
}
