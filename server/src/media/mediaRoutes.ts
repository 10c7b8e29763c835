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
import { UploadReceiver } from './uploadReceiver';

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

  const uploads = new UploadReceiver(context);
  handleRoute(routes.uploadSnapshot, ({ caller, params, request }) =>
    uploads.receiveUpload(routes.uploadSnapshot, caller, request, jpeg =>
      storeSnapshot(context, caller.hubId, params.deviceId, jpeg),
    ),
  );
  handleRoute(routes.uploadThumbnail, ({ caller, params, request }) =>
    uploads.receiveUpload(routes.uploadThumbnail, caller, request, jpeg =>
      storeThumbnail(context, caller.hubId, params.eventId, jpeg),
    ),
  );
  handleRoute(routes.uploadClipChunk, ({ caller, params, request }) =>
    uploads.receiveUpload(routes.uploadClipChunk, caller, request, chunk =>
      storeClipChunk(context, caller.hubId, params, chunk),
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
