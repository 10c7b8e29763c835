import {
  addMilliseconds,
  type CaseClip,
  type LiveOptions,
  type LiveSession,
  MINUTE_MS,
} from '@lintel/domain';
import type { StaffCaller } from '../access/callers';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { ApiError, createNotFoundError } from '../core/errors';
import { recordHistory } from '../history/historyService';
import type { HubHost } from '../hubs/hubCommandService';
import { issueLiveSession } from '../live/liveService';
import { buildClipKey, buildThumbnailKey } from '../media/mediaKeys';
import type { MediaViewer } from '../media/mediaUrls';
import { issueMediaUrl } from '../media/mediaUrlService';
import { requireOwnOpenCase } from './agentService';
import type { CaseRow } from './caseQueries';
import { runCaseTransaction } from './caseStepService';
import {
  findArmedCamera,
  findLiveGrant,
  findViewableEvent,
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
  host: HubHost,
  caller: StaffCaller,
  { caseId, deviceId }: { caseId: string; deviceId: string },
  { reconnect, ...options }: LiveOptions & { reconnect: boolean },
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
      if (reconnect) {
        throw new ApiError('gone', 'Live access has ended.');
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

/** Null when there is no clip yet, or none at all. The picture is still worth showing then. */
async function findClipUrl(
  context: Context,
  eventId: string,
  viewer: MediaViewer,
): Promise<string | null> {
  try {
    return (await issueMediaUrl(context, buildClipKey(eventId), viewer)).url;
  } catch (error) {
    if (error instanceof ApiError) {
      return null;
    }
    throw error;
  }
}

export async function openCaseClip(
  context: Context,
  caller: StaffCaller,
  { caseId, eventId }: { caseId: string; eventId: string },
): Promise<CaseClip> {
  const { thumbnailVersion, clipState } = await runCaseTransaction(
    context,
    caseId,
    async (tx, row, now) => {
      requireOwnOpenCase(row, caller);
      const event = await findViewableEvent(tx, caller.sessionId, eventId, now);
      if (event?.caseId !== caseId) {
        throw createNotFoundError('event');
      }
      await recordVideoAccess(
        tx,
        caller,
        row,
        `Viewed a clip from ${event.deviceName}`,
        now,
      );
      return event;
    },
  );
  const viewer: MediaViewer = { kind: 'agent', id: caller.sessionId };
  const thumbnail = await issueMediaUrl(
    context,
    buildThumbnailKey(eventId, thumbnailVersion),
    viewer,
  );
  return {
    thumbUrl: thumbnail.url,
    clipUrl:
      clipState === 'none' ? null : await findClipUrl(context, eventId, viewer),
    uploading: clipState === 'uploading',
  };
}
