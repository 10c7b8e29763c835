import { type MediaUrl, MINUTE_MS, routes } from '@lintel/domain';
import type { Context } from '../core/context';
import { equalsInConstantTime, type Signer } from '../core/signer';

const [DOWNLOAD_PATH_PREFIX] = routes.downloadMedia.path.split('{');

const URL_WINDOW_MS = 5 * MINUTE_MS;
export const MAX_URL_LIFETIME_MS = 2 * URL_WINDOW_MS;

export interface MediaViewer {
  kind: 'user' | 'agent';
  /** The id of the user's or the agent's session. */
  id: string;
}

/** Pins a clip's URL to the bytes that were stored when it was issued. */
export interface ClipVersion {
  kind: 'chunk' | 'clip';
  chunkIndex: number;
}

interface UrlClaims {
  viewer: MediaViewer;
  clipVersion?: ClipVersion;
}

export type ImageUrlBuilder = (key: string) => string;

/** Rounded to a window, so that repeated reads return the same URL and pictures stay cached. */
function getUrlExpiry({ clock }: Context): Date {
  const nowMs = clock.now().getTime();
  return new Date(nowMs - (nowMs % URL_WINDOW_MS) + MAX_URL_LIFETIME_MS);
}

/**
 * A signature is the signed claims, then a MAC that ties them to one key.
 * A response with many URLs thus signs its claims once and pays one MAC per key.
 */
function buildSignature(signer: Signer, token: string, key: string): string {
  return `${token}~${signer.computeMac(`media ${key}`, token)}`;
}

function createUrlBuilder(
  { signer, config }: Context,
  claims: UrlClaims,
  expiresAt: Date,
): (key: string) => string {
  const token = signer.signClaims('media', claims, expiresAt);
  return key =>
    `${config.PUBLIC_URL}${DOWNLOAD_PATH_PREFIX}${buildSignature(signer, token, key)}/${key}`;
}

export function createImageUrlBuilder(
  context: Context,
  sessionId: string,
): ImageUrlBuilder {
  const viewer: MediaViewer = { kind: 'user', id: sessionId };
  return createUrlBuilder(context, { viewer }, getUrlExpiry(context));
}

export function createMediaUrl(
  context: Context,
  key: string,
  claims: UrlClaims,
): MediaUrl {
  const expiresAt = getUrlExpiry(context);
  return {
    url: createUrlBuilder(context, claims, expiresAt)(key),
    expiresAt: expiresAt.toISOString(),
  };
}

/** Returns null when the signature is forged, expired or for another key. */
export function verifyUrlSignature(
  { signer, clock }: Context,
  key: string,
  signature: string,
): UrlClaims | null {
  const [token = ''] = signature.split('~');
  return equalsInConstantTime(signature, buildSignature(signer, token, key))
    ? signer.verifyClaims('media', token, clock.now())
    : null;
}
