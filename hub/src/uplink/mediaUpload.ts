import { ERROR_STATUS } from '@lintel/domain';
import type { Logger } from 'pino';
import type { SpooledEvent } from '../spool/spooledEvent';
import { hasUploadStatus, type MediaClient } from './mediaClient';

const PERMANENT_STATUSES = [
  ERROR_STATUS.validation,
  ERROR_STATUS.gone,
  ERROR_STATUS.tooLarge,
  ERROR_STATUS.unprocessable,
];

function isPermanentFailure(error: unknown): boolean {
  return (
    hasUploadStatus(error, PERMANENT_STATUSES) ||
    (error as NodeJS.ErrnoException).code === 'ENOENT'
  );
}

/**
 * The upload progress of one event. It is not stored: uploads are idempotent, so after a
 * restart they begin again.
 */
export class MediaUpload {
  private thumbnailRevision = 0;
  private chunkCount = 0;
  private isClipSettled = false;

  constructor(
    private readonly event: SpooledEvent,
    private readonly client: MediaClient,
    private readonly logger: Logger,
  ) {}

  hasPendingThumbnail(): boolean {
    return this.thumbnailRevision < this.event.thumbnailRevision;
  }

  hasPendingMedia(): boolean {
    const { report, chunkCount, isRemoved } = this.event;
    const hasPendingClip =
      report.hasClip &&
      !this.isClipSettled &&
      (report.ended || this.chunkCount < chunkCount);
    return !isRemoved && (this.hasPendingThumbnail() || hasPendingClip);
  }

  /** Makes one request. Throws when it should be retried. */
  async uploadNext(): Promise<void> {
    if (this.hasPendingThumbnail()) {
      const { thumbnailRevision } = this.event;
      await this.uploadThumbnail().catch(error => this.handleFailure(error));
      this.thumbnailRevision = thumbnailRevision;
    } else if (this.hasPendingMedia()) {
      await this.continueClip().catch(error => {
        this.handleFailure(error);
        this.isClipSettled = true;
      });
    }
  }

  private async uploadThumbnail(): Promise<void> {
    const jpeg = await this.event.readThumbnail();
    await this.client.uploadThumbnail(this.event.report.id, jpeg);
  }

  private async continueClip(): Promise<void> {
    const eventId = this.event.report.id;
    if (this.chunkCount < this.event.chunkCount) {
      const chunk = await this.event.readChunk(this.chunkCount);
      await this.client.uploadClipChunk(eventId, this.chunkCount, chunk);
      this.chunkCount++;
    } else {
      await this.client.completeClip(eventId, this.chunkCount);
      this.isClipSettled = true;
    }
  }

  /** Rethrows `error` unless a retry cannot succeed. */
  private handleFailure(error: unknown): void {
    if (
      hasUploadStatus(error, [ERROR_STATUS.notFound, ERROR_STATUS.conflict])
    ) {
      // The server lacks the event or an earlier chunk, as after a restore from backup.
      this.thumbnailRevision = 0;
      this.chunkCount = 0;
    }
    if (!isPermanentFailure(error)) {
      throw error;
    }
    const eventId = this.event.report.id;
    this.logger.warn({ err: error, eventId }, 'Discarding an upload');
  }
}
