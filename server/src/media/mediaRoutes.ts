import { MINUTE_MS, routes, SECOND_MS } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { finalizeTimedOutClip } from './clipRemuxService';
import { completeClip, storeClipChunk } from './clipUploadService';
import { downloadMedia } from './downloadService';
import { deleteTombstonedFiles, expireFiles } from './fileService';
import {
  sendSnapshot,
  snapshotStored,
  storeSnapshot,
  storeThumbnail,
} from './imageService';
import { issueMediaUrl } from './mediaUrlService';
import { recheckMissingClip } from './missingClipService';
import { reportFullStorage } from './storageFullService';

export function registerMedia({
  context,
  apps,
  handleRoute,
  addSweep,
}: FeatureHost): void {
  handleRoute(routes.downloadMedia, ({ params, request, response }) =>
    downloadMedia(context, params, request, response),
  );
  handleRoute(routes.getMediaUrl, ({ caller, params }) =>
    issueMediaUrl(context, params.key, { kind: 'user', id: caller.sessionId }),
  );
  handleRoute(routes.uploadSnapshot, ({ caller, params, binaryBody }) =>
    reportFullStorage(
      context,
      caller.hubId,
      storeSnapshot(context, caller.hubId, params.deviceId, binaryBody),
    ),
  );
  handleRoute(routes.uploadThumbnail, ({ caller, params, binaryBody }) =>
    reportFullStorage(
      context,
      caller.hubId,
      storeThumbnail(context, caller.hubId, params.eventId, binaryBody),
    ),
  );
  handleRoute(routes.uploadClipChunk, ({ caller, params, binaryBody }) =>
    reportFullStorage(
      context,
      caller.hubId,
      storeClipChunk(context, caller.hubId, params, binaryBody),
    ),
  );
  handleRoute(routes.completeClip, ({ caller, params, body }) =>
    reportFullStorage(
      context,
      caller.hubId,
      completeClip(context, caller.hubId, { ...params, ...body }),
    ),
  );
  context.bus.subscribe(snapshotStored, snapshot =>
    sendSnapshot(
      context,
      apps.listLocationConnections(snapshot.locationId),
      snapshot,
    ),
  );

  addSweep({
    name: 'timedOutClips',
    intervalMs: 5 * SECOND_MS,
    run: () => finalizeTimedOutClip(context),
  });
  addSweep({
    name: 'missingClips',
    intervalMs: MINUTE_MS,
    run: () => recheckMissingClip(context),
  });
  addSweep({
    name: 'fileExpiry',
    intervalMs: MINUTE_MS,
    run: () => expireFiles(context),
  });
  addSweep({
    name: 'tombstones',
    intervalMs: 2 * SECOND_MS,
    run: () => deleteTombstonedFiles(context),
  });
}
