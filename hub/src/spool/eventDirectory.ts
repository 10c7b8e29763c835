import { readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { eventReportSchema } from '@lintel/domain';
import { z } from 'zod';
import { startTimeSchema } from '../recording/eventClock';
import { createJsonFile, type JsonFile } from '../storage/jsonFile';
import { writePrivateFile } from '../storage/privateFile';

const RECORD_FILE = 'event.json';
export const THUMBNAIL_FILE = 'thumbnail.jpg';

const eventRecordSchema = z.object({
  report: eventReportSchema.omit({ ageMs: true }),
  startTime: startTimeSchema,
});
export type EventRecord = z.infer<typeof eventRecordSchema>;

export function getChunkFileName(index: number): string {
  return `chunk-${index}.m4s`;
}

/** The files of one spooled event. */
export class EventDirectory {
  readonly recordFile: JsonFile<EventRecord>;
  private readonly fileSizes = new Map<string, number>();

  constructor(
    private readonly path: string,
    private readonly onSizeChange: (deltaBytes: number) => void,
  ) {
    this.recordFile = createJsonFile({
      path: join(path, RECORD_FILE),
      version: 1,
      schema: eventRecordSchema,
    });
  }

  async scanMediaFiles(): Promise<void> {
    for (const name of await readdir(this.path)) {
      if (name !== RECORD_FILE) {
        this.setFileSize(name, (await stat(join(this.path, name))).size);
      }
    }
  }

  hasFile(name: string): boolean {
    return this.fileSizes.has(name);
  }

  readFile(name: string): Promise<Buffer> {
    return readFile(join(this.path, name));
  }

  async writeFile(name: string, content: Buffer): Promise<void> {
    await writePrivateFile(join(this.path, name), content);
    this.setFileSize(name, content.length);
  }

  async removeFile(name: string): Promise<void> {
    await rm(join(this.path, name), { force: true });
    this.setFileSize(name, 0);
    this.fileSizes.delete(name);
  }

  async remove(): Promise<void> {
    // Without its record, a partly removed directory is not mistaken for an event.
    await this.recordFile.remove();
    await rm(this.path, { recursive: true, force: true });
    this.fileSizes.forEach(size => this.onSizeChange(-size));
    this.fileSizes.clear();
  }

  private setFileSize(name: string, size: number): void {
    const previousSize = this.fileSizes.get(name) ?? 0;
    this.fileSizes.set(name, size);
    this.onSizeChange(size - previousSize);
  }
}
