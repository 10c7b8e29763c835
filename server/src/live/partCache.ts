const MAX_STREAM_BYTES = 48 * 1024 * 1024;
const MAX_SERVER_BYTES = 1024 * 1024 * 1024;

/** Shared by the caches of one server. */
export interface CacheUsage {
  byteCount: number;
}

/** The bytes of one stream's parts. An evicted part can be requested from the hub again. */
export class PartCache {
  private readonly parts = new Map<number, Buffer>();
  private byteCount = 0;

  constructor(private readonly serverUsage: CacheUsage) {}

  getPart(partId: number): Buffer | undefined {
    return this.parts.get(partId);
  }

  addPart(partId: number, bytes: Buffer): void {
    this.removePart(partId);
    for (const cachedId of this.parts.keys()) {
      if (
        this.byteCount < MAX_STREAM_BYTES &&
        this.serverUsage.byteCount < MAX_SERVER_BYTES
      ) {
        break;
      }
      this.removePart(cachedId);
    }
    this.parts.set(partId, bytes);
    this.addUsage(bytes.length);
  }

  removePartsBefore(firstRetainedId: number): void {
    for (const partId of this.parts.keys()) {
      if (partId < firstRetainedId) {
        this.removePart(partId);
      }
    }
  }

  private removePart(partId: number): void {
    this.addUsage(-(this.parts.get(partId)?.length ?? 0));
    this.parts.delete(partId);
  }

  private addUsage(byteCount: number): void {
    this.byteCount += byteCount;
    this.serverUsage.byteCount += byteCount;
  }
}
