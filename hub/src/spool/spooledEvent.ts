import { EventEmitter } from 'node:events';
import PQueue from 'p-queue';
import type { StartTime } from '../recording/eventClock';
import type { DiskMonitor } from './diskMonitor';
import {
  getChunkFileName,
  THUMBNAIL_FILE,
  type EventDirectory,
  type EventRecord,
} from './eventDirectory';

export type StoredReport = EventRecord['report'];

/**
 * An event and its media until the server has them. Its fields change, and `change` is
 * emitted, only after the write to disk, so a revision is never reused after a crash.
 * A report whose write fails is still published: an alert must not depend on the disk.
 */
export class SpooledEvent extends EventEmitter<{ change: [] }> {
  readonly startTime: StartTime;
  report: StoredReport;
  chunkCount = 0;
  /** Zero while there is no thumbnail. */
  thumbnailRevision: number;
  isRemoved = false;

  private appendedChunkCount = 0;
  private isClipRemoved = false;
  // Separate queues keep a report from waiting behind megabytes of video.
  private readonly reportWrites = new PQueue({ concurrency: 1 });
  private readonly mediaWrites = new PQueue({ concurrency: 1 });

  constructor(
    private readonly directory: EventDirectory,
    private readonly disk: DiskMonitor,
    { report, startTime }: EventRecord,
  ) {
    super();
    this.report = report;
    this.startTime = startTime;
    this.thumbnailRevision = directory.hasFile(THUMBNAIL_FILE) ? 1 : 0;
    while (directory.hasFile(getChunkFileName(this.chunkCount))) {
      this.chunkCount++;
    }
  }

  updateReport(changes: Partial<StoredReport>): void {
    this.enqueue(this.reportWrites, async () => {
      const revision = this.report.revision + 1;
      const report = { ...this.report, ...changes, revision };
      try {
        await this.directory.recordFile.write({
          report,
          startTime: this.startTime,
        });
      } finally {
        this.report = report;
      }
    });
  }

  /** Takes the pending image, so that `end` is ordered after it. */
  saveThumbnail(encoding: Promise<Buffer | null>): void {
    const write = async (): Promise<void> => {
      const jpeg = await encoding;
      if (jpeg) {
        await this.directory.writeFile(THUMBNAIL_FILE, jpeg);
        this.thumbnailRevision++;
      }
    };
    this.enqueue(this.mediaWrites, write, { priority: 1 });
  }

  appendChunk(chunk: Buffer): void {
    const index = this.appendedChunkCount++;
    if (!this.disk.reserveBytes(chunk.length)) {
      return;
    }
    this.enqueue(this.mediaWrites, async () => {
      // After a chunk has been lost, the later ones cannot be decoded.
      if (index === this.chunkCount && !this.isClipRemoved) {
        await this.directory.writeFile(getChunkFileName(index), chunk);
        this.chunkCount++;
      }
    });
    // Not through `enqueue`, which skips the writes of a removed event.
    void this.mediaWrites.add(() => this.disk.releaseBytes(chunk.length));
  }

  /** The final report follows the last media write, so `chunkCount` is final once it has ended. */
  end(durationSec: number): void {
    this.enqueue(this.mediaWrites, () => {
      this.updateReport({
        durationSec,
        ended: true,
        hasClip: this.chunkCount > 0,
      });
    });
  }

  readThumbnail(): Promise<Buffer> {
    return this.directory.readFile(THUMBNAIL_FILE);
  }

  readChunk(index: number): Promise<Buffer> {
    return this.directory.readFile(getChunkFileName(index));
  }

  async removeClip(): Promise<void> {
    this.enqueue(this.mediaWrites, async () => {
      this.isClipRemoved = true;
      this.updateReport({ hasClip: false });
      while (this.chunkCount > 0) {
        await this.directory.removeFile(getChunkFileName(--this.chunkCount));
      }
    });
    await this.flushWrites();
  }

  async remove(): Promise<void> {
    this.isRemoved = true;
    this.emit('change');
    await this.flushWrites();
    await this.directory
      .remove()
      .catch((error: unknown) => this.disk.reportWriteError(error));
  }

  async flushWrites(): Promise<void> {
    await this.mediaWrites.onIdle();
    await this.reportWrites.onIdle();
  }

  private enqueue(
    queue: PQueue,
    write: () => Promise<void> | void,
    options?: { priority: number },
  ): void {
    void queue.add(async () => {
      if (this.isRemoved) {
        return;
      }
      try {
        await write();
      } catch (error) {
        this.disk.reportWriteError(error);
      }
      this.emit('change');
    }, options);
  }
}
