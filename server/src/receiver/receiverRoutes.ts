import { HOUR_MS, routes, SECOND_MS } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { recordCancelCall } from './cancelCallService';
import { deliverDueSignals, purgeSignals } from './deliveryService';
import { sendHeartbeats } from './linkService';
import {
  getReceiverHealth,
  listReceiverAccounts,
  setReceiverAccount,
} from './receiverService';

export function registerReceiver({
  context,
  handleRoute,
  addSweep,
}: FeatureHost): void {
  handleRoute(routes.recordCancelCall, ({ caller, params }) =>
    recordCancelCall(context, caller, params.caseId),
  );
  handleRoute(routes.getReceiverHealth, () => getReceiverHealth(context));
  handleRoute(routes.listReceiverAccounts, ({ query }) =>
    listReceiverAccounts(context, query),
  );
  handleRoute(routes.setReceiverAccount, ({ params, body }) =>
    setReceiverAccount(context, params.locationId, body.accountNumber),
  );
  addSweep({
    name: 'receiverSignals',
    // Without a receiver, only signals from before its removal remain to be failed.
    intervalMs: context.config.RECEIVER_URL ? 250 : 10 * SECOND_MS,
    run: () => deliverDueSignals(context),
  });
  addSweep({
    name: 'receiverHeartbeats',
    intervalMs: SECOND_MS,
    run: () => sendHeartbeats(context),
  });
  addSweep({
    name: 'orphanedSignals',
    intervalMs: HOUR_MS,
    run: () => purgeSignals(context),
  });
}
