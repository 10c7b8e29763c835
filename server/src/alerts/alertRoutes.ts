import { MINUTE_MS, routes, SECOND_MS } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import {
  endSnooze,
  listNotificationPrefs,
  registerPushToken,
  sendTestAlert,
  setNotificationPref,
  startSnooze,
} from './alertSettingsService';
import { mailUnacknowledgedAlerts } from './mailFallbackService';
import { expireAlerts, pushesPending } from './outboxService';
import { PushDispatcher } from './pushDispatcher';

export function registerAlerts({
  context,
  apps,
  handleRoute,
  addSweep,
}: FeatureHost): void {
  handleRoute(routes.registerPushToken, ({ caller, body }) =>
    registerPushToken(context, caller, body.token),
  );
  handleRoute(routes.sendTestAlert, ({ caller }) =>
    sendTestAlert(context, caller.userId),
  );
  handleRoute(routes.listNotificationPrefs, ({ caller }) =>
    listNotificationPrefs(context, caller.userId),
  );
  handleRoute(routes.setNotificationPref, ({ caller, params, body }) =>
    setNotificationPref(context, { userId: caller.userId, ...params, ...body }),
  );
  handleRoute(routes.startSnooze, ({ caller, body }) =>
    startSnooze(context, caller, body.deviceId ?? null, body.durationMinutes),
  );
  handleRoute(routes.endSnooze, ({ caller, query }) =>
    endSnooze(context, caller, query.deviceId ?? null),
  );

  const dispatcher = new PushDispatcher(context);
  apps.handleMessage('subscribePush', (connection, { pushToken }) =>
    dispatcher.subscribe(connection, pushToken),
  );
  apps.handleMessage('acknowledgePush', (connection, { id }) =>
    dispatcher.acknowledgePush(connection, id),
  );
  context.bus.subscribe(pushesPending, ({ userId }) =>
    dispatcher.schedulePushes(apps.listUserConnections(userId)),
  );

  addSweep({
    name: 'pushRetries',
    intervalMs: 5 * SECOND_MS,
    run: () => dispatcher.retryPushes(apps.listConnections()),
  });
  addSweep({
    name: 'alertMails',
    intervalMs: 2 * SECOND_MS,
    run: () => mailUnacknowledgedAlerts(context),
  });
  addSweep({
    name: 'alertExpiry',
    intervalMs: MINUTE_MS,
    run: () => expireAlerts(context),
  });
}
