import type { Dashboard } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { UserCaller } from '../access/callers';
import { buildOpenCasesSelect } from '../cases/caseQueries';
import { buildSnoozesSelect } from '../alerts/alertSettingsQueries';
import type { BatchedQuery } from '../core/db/batchedQueries';
import { toJsonArray } from '../core/db/commonQueries';
import type { Database } from '../core/db/database';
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

interface DashboardRow extends Pick<
  Dashboard,
  'locations' | 'missedCount' | 'snoozes' | 'invitations' | 'openCases'
> {
  devices: DeviceRow[];
  latestEvents: EventRow[];
}

interface DashboardInput {
  userId: string;
  email: string;
  now: Date;
}

const USER_ID = sql`input."userId"`;
const NOW = sql`input.now`;

/** One statement, so that the mode and its confirmations come from the same snapshot. */
const DASHBOARD_QUERY: BatchedQuery<DashboardInput, DashboardRow> = {
  inputColumns: sql`"userId" uuid, email text, now timestamptz`,
  select: sql`
    SELECT
      ${toJsonArray(buildLocationsSelect(USER_ID, NOW))} AS locations,
      ${toJsonArray(buildUserDevicesSelect(USER_ID, NOW))} AS devices,
      ${toJsonArray(buildLatestEventsSelect(USER_ID, NOW))} AS "latestEvents",
      (${buildMissedCountSelect(USER_ID, NOW)}) AS "missedCount",
      ${toJsonArray(buildSnoozesSelect(USER_ID, NOW))} AS snoozes,
      ${toJsonArray(buildOpenCasesSelect(USER_ID))} AS "openCases",
      ${toJsonArray(buildInvitationsSelect(sql`input.email`))} AS invitations`,
};

export async function selectDashboard(
  db: Database,
  { userId, email }: UserCaller,
  now: Date,
): Promise<DashboardRow> {
  const row = await db.queryBatched(DASHBOARD_QUERY, { userId, email, now });
  // A SELECT without FROM always has a row.
  return row!;
}
