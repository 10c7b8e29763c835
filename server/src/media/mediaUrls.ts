import {
  buildRoutePath,
  type MediaUrl,
  MINUTE_MS,
  routes,
} from '@lintel/domain';
import type { Context } from '../core/context';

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

export interface UrlClaims {
  viewer: MediaViewer;
  clipVersion?: ClipVersion;
}

export type ImageUrlBuilder = (key: string) => string;

/** Rounded to a window, so that repeated reads return the same URL and pictures stay cached. */
function getUrlExpiry({ clock }: Context): Date {
  const nowMs = clock.now().getTime();
  return new Date(nowMs - (nowMs % URL_WINDOW_MS) + MAX_URL_LIFETIME_MS);
}

function signUrl(
  { signer, config }: Context,
  key: string,
  claims: UrlClaims,
  expiresAt: Date,
): string {
  const signature = signer.signClaims(`media ${key}`, claims, expiresAt);
  return (
    config.PUBLIC_URL +
    buildRoutePath(routes.downloadMedia, { params: { signature, key } })
  );
}

export function createImageUrlBuilder(
  context: Context,
  viewerId: string,
  viewerKind: MediaViewer['kind'] = 'user',
): ImageUrlBuilder {
  const claims = { viewer: { kind: viewerKind, id: viewerId } };
  const expiresAt = getUrlExpiry(context);
  return key => signUrl(context, key, claims, expiresAt);
}

export function createMediaUrl(
  context: Context,
  key: string,
  claims: UrlClaims,
): MediaUrl {
  const expiresAt = getUrlExpiry(context);
  return {
    url: signUrl(context, key, claims, expiresAt),
    expiresAt: expiresAt.toISOString(),
  };
}

/** Returns null when the signature is forged, expired or for another key. */
export function verifyUrlSignature(
  { signer, clock }: Context,
  key: string,
  signature: string,
): UrlClaims | null {
  return signer.verifyClaims(`media ${key}`, signature, clock.now());
}
