import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { writePrivateFile } from '../storage/privateFile';

const CHECK_INTERVAL_MS = 5_000;
const CHECK_BYTES = 1024 * 1024;
/** Bounds the memory that clip chunks take while they wait for a slow disk. */
export const MAX_PENDING_BYTES = 256 * 1024 * 1024;

/** Tracks whether `directory` accepts writes. After a failure it repeats a test write until one succeeds. */
export class DiskMonitor {
  isWritable = true;
  private checkTimer: NodeJS.Timeout | undefined;
  private pendingBytes = 0;
  private pendingCheck: Promise<void> | null = null;

  constructor(
    private readonly directory: string,
    private readonly logger: Logger,
    private readonly onChange: () => void,
  ) {}

  reportWriteError(error: unknown): void {
    if (this.isWritable) {
      this.logger.error({ err: error }, 'Cannot write to the spool');
      this.isWritable = false;
      this.checkTimer = setInterval(
        () => void this.checkWritable(),
        CHECK_INTERVAL_MS,
      ).unref();
      this.onChange();
    }
  }

  /** Counts a queued write. Returns false, and reports a write error, when too much is queued. */
  reserveBytes(byteCount: number): boolean {
    if (this.pendingBytes + byteCount > MAX_PENDING_BYTES) {
      this.reportWriteError(
        new Error(`Pending writes exceed ${MAX_PENDING_BYTES} bytes.`),
      );
      return false;
    }
    this.pendingBytes += byteCount;
    return true;
  }

  releaseBytes(byteCount: number): void {
    this.pendingBytes -= byteCount;
  }

  checkWritable(): Promise<void> {
    this.pendingCheck ??= this.writeTestFile()
      .then(
        () => this.reportRecovery(),
        (error: unknown) => this.reportWriteError(error),
      )
      .finally(() => {
        this.pendingCheck = null;
      });
    return this.pendingCheck;
  }

  async close(): Promise<void> {
    await this.pendingCheck;
    clearInterval(this.checkTimer);
  }

  private reportRecovery(): void {
    if (!this.isWritable) {
      this.isWritable = true;
      clearInterval(this.checkTimer);
      this.onChange();
    }
  }

  private async writeTestFile(): Promise<void> {
    const directory = join(this.directory, 'write-check');
    await writePrivateFile(join(directory, 'data'), Buffer.alloc(CHECK_BYTES));
    await rm(directory, { recursive: true });
  }
}
