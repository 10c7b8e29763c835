import { HOUR_MS, routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { getClientAddress } from '../http/clientAddress';
import { purgeChallenges } from './challengeService';
import {
  createPasskey,
  listPasskeys,
  removePasskey,
  startPasskeyRegistration,
} from './passkeyService';
import {
  startPasskeySignIn,
  verifyPasskeySignIn,
} from './passkeySignInService';
import { buildAndroidAssetLinks, buildAppleAssociation } from './relyingParty';

export function registerPasskeys({
  context,
  handleRoute,
  router,
  addSweep,
}: FeatureHost): void {
  handleRoute(routes.startPasskeySignIn, ({ request }) =>
    startPasskeySignIn(context, getClientAddress(request)),
  );
  handleRoute(routes.verifyPasskeySignIn, ({ body }) =>
    verifyPasskeySignIn(context, body),
  );
  handleRoute(routes.listPasskeys, ({ caller }) =>
    listPasskeys(context, caller.userId),
  );
  handleRoute(routes.startPasskeyRegistration, ({ caller }) =>
    startPasskeyRegistration(context, caller),
  );
  handleRoute(routes.createPasskey, ({ caller, body }) =>
    createPasskey(context, caller.userId, body),
  );
  handleRoute(routes.deletePasskey, ({ caller, params }) =>
    removePasskey(context, caller.userId, params.passkeyId),
  );

  router.get(
    '/.well-known/apple-app-site-association',
    (_request, response) => {
      response.json(buildAppleAssociation(context.config));
    },
  );
  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(buildAndroidAssetLinks(context.config));
  });
  addSweep({
    name: 'passkeyChallenges',
    intervalMs: HOUR_MS,
    run: () => purgeChallenges(context),
  });
}
