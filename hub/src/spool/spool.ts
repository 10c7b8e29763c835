import { EventEmitter } from 'node:events';
import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { StartTime } from '../recording/eventClock';
import { DiskMonitor } from './diskMonitor';
import { EventDirectory } from './eventDirectory';
import { SpooledEvent, type StoredReport } from './spooledEvent';

/** Counted for each event's directory and record, which also bounds the number of events. */
const EVENT_OVERHEAD_BYTES = 64 * 1024;

interface SpoolOptions {
  directory: string;
  maxBytes: number;
  logger: Logger;
}

type NewReport = Omit<StoredReport, 'revision' | 'durationSec' | 'ended'>;

/** Holds events on disk, oldest first, until the server has them. */
export class Spool extends EventEmitter<{
  event: [SpooledEvent];
  writableChange: [];
}> {
  private readonly disk: DiskMonitor;
  private readonly events = new Set<SpooledEvent>();
  private mediaBytes = 0;
  private eviction: Promise<void> | null = null;

  constructor(private readonly options: SpoolOptions) {
    super();
    this.disk = new DiskMonitor(options.directory, options.logger, () =>
      this.emit('writableChange'),
    );
  }

  get isWritable(): boolean {
    return this.disk.isWritable;
  }

  /** Updates `isWritable` with a test write. */
  checkWritable(): Promise<void> {
    return this.disk.checkWritable();
  }

  /** Loads the events of earlier runs, and ends those that a crash interrupted. */
  async load(): Promise<void> {
    const { directory, logger } = this.options;
    await mkdir(directory, { recursive: true, mode: 0o700 });
    const events: SpooledEvent[] = [];
    for (const name of await readdir(directory)) {
      const event = await this.loadEvent(name).catch((error: unknown) => {
        logger.error(
          { err: error, name },
          'Skipping an unreadable spool entry',
        );
      });
      if (event) {
        events.push(event);
      }
    }

    events.sort((a, b) => a.startTime.epochMs - b.startTime.epochMs);
    for (const event of events) {
      this.events.add(event);
      if (!event.report.ended) {
        event.end(event.report.durationSec);
      }
    }
  }

  listEvents(): SpooledEvent[] {
    return [...this.events];
  }

  addEvent(report: NewReport, startTime: StartTime): SpooledEvent {
    const event = new SpooledEvent(this.openDirectory(report.id), this.disk, {
      report: { ...report, revision: 0, durationSec: 0, ended: false },
      startTime,
    });
    event.updateReport({});
    this.events.add(event);
    this.emit('event', event);
    this.enforceSizeLimit();
    return event;
  }

  async removeEvent(event: SpooledEvent): Promise<void> {
    await event.remove();
    this.events.delete(event);
  }

  async close(): Promise<void> {
    await Promise.all(this.listEvents().map(event => event.flushWrites()));
    await this.eviction;
    await this.disk.close();
  }

  private async loadEvent(name: string): Promise<SpooledEvent | null> {
    const directory = this.openDirectory(name);
    const record = await directory.recordFile.read();
    if (!record) {
      await directory.remove();
      return null;
    }
    await directory.scanMediaFiles();
    return new SpooledEvent(directory, this.disk, record);
  }

  private openDirectory(name: string): EventDirectory {
    return new EventDirectory(
      join(this.options.directory, name),
      deltaBytes => {
        this.mediaBytes += deltaBytes;
        this.enforceSizeLimit();
      },
    );
  }

  private isOverLimit(): boolean {
    const overheadBytes = this.events.size * EVENT_OVERHEAD_BYTES;
    return this.mediaBytes + overheadBytes > this.options.maxBytes;
  }

  private enforceSizeLimit(): void {
    if (this.isOverLimit()) {
      this.eviction ??= this.evictOldest().finally(() => {
        this.eviction = null;
      });
    }
  }

  /** Reports and thumbnails are small, so every clip is evicted before any event is. */
  private async evictOldest(): Promise<void> {
    while (this.isOverLimit()) {
      const events = this.listEvents();
      const removedEvent = events.find(({ isRemoved }) => isRemoved);
      if (removedEvent) {
        // Its space is about to be freed, which may be enough.
        await this.removeEvent(removedEvent);
        continue;
      }
      // A running event stays: on a read-only disk no space is freed, and its alert must still be sent.
      const event =
        events.find(({ chunkCount }) => chunkCount > 0) ??
        events.find(({ report }) => report.ended);
      if (!event) {
        return;
      }
      const eventId = event.report.id;
      this.options.logger.warn({ eventId }, 'Evicting from the full spool');
      await (event.chunkCount > 0
        ? event.removeClip()
        : this.removeEvent(event));
    }
  }
}
