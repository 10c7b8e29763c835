import { HOUR_MS, routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { getClientAddress } from '../http/clientAddress';
import {
  purgeSignInCodes,
  sendSignInCode,
  verifySignInCode,
} from './authService';

export function registerAuth({
  context,
  handleRoute,
  addSweep,
}: FeatureHost): void {
  handleRoute(routes.requestSignInCode, ({ body, request }) =>
    sendSignInCode(context, {
      ...body,
      clientAddress: getClientAddress(request),
    }),
  );
  handleRoute(routes.verifySignInCode, ({ body, request }) =>
    verifySignInCode(context, {
      ...body,
      clientAddress: getClientAddress(request),
    }),
  );
  addSweep({
    name: 'signInCodes',
    intervalMs: HOUR_MS,
    run: () => purgeSignInCodes(context),
  });
}
