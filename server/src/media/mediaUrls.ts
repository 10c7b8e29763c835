import { buildRoutePath, MINUTE_MS, routes } from '@lintel/domain';
import type { Context } from '../core/context';

const URL_WINDOW_MS = 5 * MINUTE_MS;

export type ImageUrlBuilder = (key: string) => string;

/** Expiry is rounded to a window, so that repeated reads return the same URL and images stay cached. */
export function createImageUrlBuilder(
  { signer, clock, config }: Context,
  sessionId: string,
): ImageUrlBuilder {
  const expiresAt = new Date(
    (Math.floor(clock.now().getTime() / URL_WINDOW_MS) + 2) * URL_WINDOW_MS,
  );
  return key => {
    const signature = signer.signClaims(`media ${key}`, sessionId, expiresAt);
    return (
      config.PUBLIC_URL +
      buildRoutePath(routes.downloadMedia, { params: { signature, key } })
    );
  };
}
