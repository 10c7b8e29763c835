import {
  addMilliseconds,
  type LiveOptions,
  type LiveSession,
  MINUTE_MS,
} from '@lintel/domain';
import type { StaffCaller } from '../access/callers';
import type { Transaction } from '../core/db/database';
import { ApiError } from '../core/errors';
import { recordHistory } from '../history/historyService';
import { issueLiveSession, type LiveHost } from '../live/liveService';
import { requireOwnOpenCase } from './agentService';
import type { CaseRow } from './caseQueries';
import { runCaseTransaction } from './caseStepService';
import {
  findArmedCamera,
  findLiveGrant,
  insertLiveGrant,
} from './videoAccessQueries';

const LIVE_GRANT_DURATION_MS = 20 * MINUTE_MS;

function recordVideoAccess(
  tx: Transaction,
  caller: StaffCaller,
  row: CaseRow,
  text: string,
  now: Date,
): Promise<void> {
  const actor = {
    locationId: row.locationId,
    displayName: `${caller.displayName} (agent)`,
  };
  return recordHistory(
    tx,
    actor,
    'monitoring',
    row.practice ? `${text} in a practice run` : text,
    now,
  );
}

/** A player that reconnects within the grant's 20 minutes continues the same grant. */
export async function startAgentLiveSession(
  host: LiveHost,
  caller: StaffCaller,
  { caseId, deviceId }: { caseId: string; deviceId: string },
  options: LiveOptions,
): Promise<LiveSession> {
  const grant = await runCaseTransaction(
    host.context,
    caseId,
    async (tx, row, now) => {
      requireOwnOpenCase(row, caller);
      const camera = await findArmedCamera(tx, row.locationId, deviceId);
      if (!camera) {
        throw new ApiError(
          'forbidden',
          "Agents can watch only this home's armed cameras.",
        );
      }
      const scope = { caseId, deviceId, sessionId: caller.sessionId };
      const currentGrant = await findLiveGrant(tx, scope, now);
      if (currentGrant) {
        return currentGrant;
      }
      await recordVideoAccess(
        tx,
        caller,
        row,
        `Watched live video from ${camera.name}`,
        now,
      );
      return insertLiveGrant(
        tx,
        scope,
        addMilliseconds(now, LIVE_GRANT_DURATION_MS),
      );
    },
  );
  return issueLiveSession(
    host,
    { kind: 'agent', grantId: grant.id, deviceId },
    options,
    new Date(grant.expiresAt),
  );
}
