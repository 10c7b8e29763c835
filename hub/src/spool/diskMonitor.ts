import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { writePrivateFile } from '../storage/privateFile';

const CHECK_INTERVAL_MS = 5_000;
const CHECK_BYTES = 1024 * 1024;

/** Tracks whether `directory` accepts writes. After a failure it repeats a test write until one succeeds. */
export class DiskMonitor {
  isWritable = true;
  private checkTimer: NodeJS.Timeout | undefined;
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
