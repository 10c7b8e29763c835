import {
  addMilliseconds,
  buildRoutePath,
  HOUR_MS,
  openLiveStreamCommand,
  routes,
  type HubCommand,
  type LiveOptions,
  type LiveSession,
} from '@lintel/domain';
import type { Context } from '../core/context';
import { ApiError, requireFound } from '../core/errors';
import { findDevice } from '../devices/deviceQueries';
import { type HubHost, sendHubCommand } from '../hubs/hubCommandService';
import type { LiveGrant } from './liveGrant';
import type { LiveRelay } from './liveRelay';
import type { RelayRegistry, StreamReference } from './relayRegistry';
import { createAccessEndedError } from './viewerRegistry';

const TOKEN_PURPOSE = 'liveSession';
const SESSION_DURATION_MS = HOUR_MS;
const JOIN_ATTEMPT_COUNT = 5;
const JOIN_ATTEMPT_TIMEOUT_MS = 3000;

export type LiveClaims = LiveGrant & LiveOptions & StreamReference;

export async function getDeviceHubId(
  { db, clock }: Context,
  deviceId: string,
): Promise<string> {
  return requireFound(await findDevice(db, deviceId, clock.now()), 'device')
    .hubId;
}

export async function sendDeviceCommand<
  Params extends { deviceId: string },
  Result,
>(
  host: HubHost,
  command: HubCommand<Params, Result>,
  params: NoInfer<Params>,
): Promise<Result> {
  const hubId = await getDeviceHubId(host.context, params.deviceId);
  return sendHubCommand(host, hubId, command, params);
}

/**
 * Returns URLs that work until `expiresAt` while `grant` stays valid. The hub starts
 * uploading now, so the first keyframe travels while the player initializes.
 */
export async function issueLiveSession(
  host: HubHost,
  grant: LiveGrant,
  options: LiveOptions,
  expiresAt = addMilliseconds(host.context.clock.now(), SESSION_DURATION_MS),
): Promise<LiveSession> {
  const { signer, config } = host.context;
  const { deviceId } = grant;
  const hubId = await getDeviceHubId(host.context, deviceId);
  const { streamId } = await sendHubCommand(
    host,
    hubId,
    openLiveStreamCommand,
    { deviceId, ...options },
  );

  const claims: LiveClaims = { ...grant, ...options, hubId, streamId };
  const params = { token: signer.signClaims(TOKEN_PURPOSE, claims, expiresAt) };
  return {
    playlistUrl:
      config.PUBLIC_URL + buildRoutePath(routes.getLivePlaylist, { params }),
    snapshotUrl:
      config.PUBLIC_URL + buildRoutePath(routes.getLiveSnapshot, { params }),
    expiresAt: expiresAt.toISOString(),
  };
}

export function verifyLiveToken(
  { signer, clock }: Context,
  token: string,
): LiveClaims {
  const claims = signer.verifyClaims<LiveClaims>(
    TOKEN_PURPOSE,
    token,
    clock.now(),
  );
  if (!claims) {
    throw createAccessEndedError();
  }
  return claims;
}

/** Returns the stream that the session started or, if that one has ended, a new one. */
export async function joinRelay(
  host: HubHost,
  relays: RelayRegistry,
  claims: LiveClaims,
): Promise<LiveRelay> {
  const { hubId, deviceId, supportsH265, quality } = claims;
  const waitForStream = ({
    streamId,
  }: {
    streamId: string;
  }): Promise<LiveRelay | undefined> =>
    relays.waitForRelay({ hubId, deviceId, streamId }, JOIN_ATTEMPT_TIMEOUT_MS);

  // The command is repeated, because the hub can name a stream that is just closing.
  for (let attempt = 0; attempt < JOIN_ATTEMPT_COUNT; attempt++) {
    const relay =
      relays.findRelay(claims) ??
      (await Promise.race([
        waitForStream(claims),
        sendHubCommand(host, hubId, openLiveStreamCommand, {
          deviceId,
          supportsH265,
          quality,
        }).then(waitForStream),
      ]));
    if (relay) {
      relay.recordViewerRequest();
      return relay;
    }
  }
  throw new ApiError('device', 'The camera sent no video. Try again.');
}
