import { MINUTE_MS, routes, SECOND_MS } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { storeEventReport } from './eventReportService';
import { getEvent, removeEvent, setEventReviewed } from './eventService';
import { listEvents, reviewMissedEvents } from './feedService';
import { ReportLimiter } from './reportLimiter';
import { expireEvents, purgeEvents } from './retentionService';
import { sendDueSummary } from './summaryService';

export function registerEvents({
  context,
  hubs,
  handleRoute,
  addSweep,
}: FeatureHost): void {
  const reportLimiter = new ReportLimiter();
  hubs.handleMessage('event', async (connection, { event }) => {
    // Without an acknowledgement, the hub keeps the report and sends it again.
    if (!(await reportLimiter.tryConsume(connection.hubId, event))) {
      return;
    }
    const isStored = await storeEventReport(context, connection.hubId, event);
    connection.sendMessage({
      type: 'eventAck',
      eventId: event.id,
      revision: event.revision,
      discard: !isStored,
    });
  });

  handleRoute(routes.listEvents, ({ caller, query }) =>
    listEvents(context, caller, query),
  );
  handleRoute(routes.reviewMissedEvents, ({ caller }) =>
    reviewMissedEvents(context, caller.userId),
  );
  handleRoute(routes.getEvent, ({ caller, params }) =>
    getEvent(context, caller, params.eventId),
  );
  handleRoute(routes.setEventReviewed, ({ caller, params, body }) =>
    setEventReviewed(context, caller, params.eventId, body.reviewed),
  );
  handleRoute(routes.deleteEvent, ({ caller, params }) =>
    removeEvent(context, caller, params.eventId),
  );

  addSweep({
    name: 'lateEventSummaries',
    intervalMs: 2 * SECOND_MS,
    run: () => sendDueSummary(context),
  });
  addSweep({
    name: 'eventExpiry',
    intervalMs: MINUTE_MS,
    run: () => expireEvents(context),
  });
  addSweep({
    name: 'eventPurges',
    intervalMs: 5 * SECOND_MS,
    run: () => purgeEvents(context),
  });
}
