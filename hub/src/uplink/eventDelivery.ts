import { ERROR_STATUS, MINUTE_MS } from '@lintel/domain';
import PQueue from 'p-queue';
import type { Logger } from 'pino';
import { waitBeforeRetry } from '../backoff';
import type { EventClock } from '../recording/eventClock';
import type { Spool } from '../spool/spool';
import type { SpooledEvent } from '../spool/spooledEvent';
import { EventAnnouncer } from './eventAnnouncer';
import { hasUploadStatus, type MediaClient } from './mediaClient';
import { MediaUpload } from './mediaUpload';
import type { Uplink } from './uplink';

const BACKLOG_CONCURRENCY = 2;
const RECENT_EVENT_AGE_MS = 5 * MINUTE_MS;
const UPLOAD_BACKOFF = { initialDelayMs: 500, maxDelayMs: 10_000 };

interface EventDeliveryOptions {
  spool: Spool;
  uplink: Uplink;
  mediaClient: MediaClient;
  eventClock: EventClock;
  logger: Logger;
  signal: AbortSignal;
}

interface Delivery {
  upload: MediaUpload;
  isUploading: boolean;
  failureCount: number;
}

/** Announces spooled events, uploads their media, and removes each once the server has all of it. */
export function startEventDelivery({
  spool,
  uplink,
  mediaClient,
  eventClock,
  logger,
  signal,
}: EventDeliveryOptions): void {
  const announcer = new EventAnnouncer(uplink, eventClock);
  const backlog = new PQueue({ concurrency: BACKLOG_CONCURRENCY });
  const deliveries = new WeakMap<SpooledEvent, Delivery>();

  /** Recent events go first, then thumbnails. An upload that keeps failing yields to the others. */
  function getPriority(event: SpooledEvent, delivery: Delivery): number {
    const isRecent = eventClock.getAgeMs(event.startTime) < RECENT_EVENT_AGE_MS;
    const isThumbnail = delivery.upload.hasPendingThumbnail();
    return (isRecent ? 2 : 0) + (isThumbnail ? 1 : 0) - delivery.failureCount;
  }

  async function uploadNext(
    event: SpooledEvent,
    delivery: Delivery,
  ): Promise<void> {
    try {
      if (uplink.isConnected) {
        await delivery.upload.uploadNext();
        delivery.failureCount = 0;
      }
    } catch (error) {
      if (delivery.failureCount === 0 && !signal.aborted) {
        logger.warn({ err: error, eventId: event.report.id }, 'Upload failed');
      }
      if (hasUploadStatus(error, [ERROR_STATUS.notFound])) {
        announcer.announceAgain(event);
      }
      await waitBeforeRetry(delivery.failureCount++, UPLOAD_BACKOFF, signal);
    }
    delivery.isUploading = false;
    continueDelivery(event);
  }

  function continueDelivery(event: SpooledEvent): void {
    const delivery = deliveries.get(event);
    const acknowledgedRevision = announcer.getAcknowledgedRevision(event);
    const canUpload =
      uplink.isConnected && acknowledgedRevision > 0 && !signal.aborted;
    if (!delivery || delivery.isUploading || event.isRemoved || !canUpload) {
      return;
    }

    const { ended, revision } = event.report;
    if (delivery.upload.hasPendingMedia()) {
      delivery.isUploading = true;
      const upload = (): Promise<void> => uploadNext(event, delivery);
      const priority = getPriority(event, delivery);
      // A running event bypasses the backlog: its hub could be destroyed at any moment.
      void (ended ? backlog.add(upload, { priority }) : upload());
    } else if (ended && acknowledgedRevision >= revision) {
      void spool.removeEvent(event);
    }
  }

  function startDelivery(event: SpooledEvent): void {
    const upload = new MediaUpload(event, mediaClient, logger);
    deliveries.set(event, { upload, isUploading: false, failureCount: 0 });
    event.on('change', () => {
      announcer.announce(event);
      continueDelivery(event);
    });
    announcer.announce(event);
  }

  announcer.on('acknowledge', continueDelivery);
  announcer.on('discard', event => void spool.removeEvent(event));
  uplink.on('connect', () => spool.listEvents().forEach(continueDelivery));
  spool.on('event', startDelivery);
  spool.listEvents().forEach(startDelivery);
}
