import {
  HUB_PING_INTERVAL_MS,
  PART_ID_BYTES,
  SECOND_MS,
  type HubToRelayMessage,
  type RelayToHubMessage,
  type StreamDescription,
} from '@lintel/domain';
import type { WebSocket } from 'ws';
import { ApiError, createNotFoundError } from '../core/errors';
import { sendJson } from '../http/socketQueue';
import { PartCache, type CacheUsage } from './partCache';
import { buildLowLatencyPlaylist } from './playlists';
import { SegmentIndex } from './segmentIndex';
import { WaitList } from './waitList';

const MIN_TIMEOUT_MS = 6000;
const SNAPSHOT_TIMEOUT_MS = 15_000;

export function createStreamEndedError(): ApiError {
  return new ApiError('gone', 'The live stream has ended.');
}

/** One stream from a hub, shared by all its viewers. It closes when nobody requests it. */
export class LiveRelay {
  readonly index: SegmentIndex;
  private readonly cache: PartCache;
  private readonly waiters = new WaitList();
  /** Parts whose bytes the hub is already sending. */
  private readonly expectedPartIds: Set<number>;
  private readonly idleTimer: NodeJS.Timeout;
  private playlist: string | null = null;
  private snapshotRequest: { jpeg?: Buffer | null } | null = null;

  constructor(
    private readonly socket: WebSocket,
    readonly description: StreamDescription,
    cacheUsage: CacheUsage,
    now: Date,
  ) {
    const { parts, firstPushedPartId } = description;
    this.index = new SegmentIndex(parts, now);
    this.cache = new PartCache(cacheUsage);
    this.expectedPartIds = new Set(
      parts.map(({ id }) => id).filter(id => id >= firstPushedPartId),
    );
    this.idleTimer = setTimeout(() => socket.terminate(), this.timeoutMs);
    const pingTimer = setInterval(() => socket.ping(), HUB_PING_INTERVAL_MS);
    socket.on('close', () => {
      clearTimeout(this.idleTimer);
      clearInterval(pingTimer);
      this.cache.removePartsBefore(Infinity);
      this.waiters.close(createStreamEndedError());
    });
  }

  /** HLS allows a blocked request three target durations. */
  private get timeoutMs(): number {
    return Math.max(
      3 * this.index.targetDurationSec * SECOND_MS,
      MIN_TIMEOUT_MS,
    );
  }

  /** Throws when `message` violates the protocol. */
  receiveMessage(message: HubToRelayMessage): void {
    if (message.type === 'part') {
      this.index.addPart(message.part);
      this.cache.removePartsBefore(this.index.firstPartId);
      this.playlist = null;
    } else if (message.type === 'snapshot' && this.snapshotRequest) {
      this.snapshotRequest.jpeg = message.jpeg
        ? Buffer.from(message.jpeg, 'base64')
        : null;
      this.snapshotRequest = null;
    }
    this.waiters.notify();
  }

  receivePartBytes(message: Buffer): void {
    const partId = message.readUInt32BE(0);
    this.expectedPartIds.delete(partId);
    if (this.isRequestable(partId)) {
      this.cache.addPart(partId, message.subarray(PART_ID_BYTES));
      this.waiters.notify();
    }
  }

  recordViewerRequest(): void {
    this.idleTimer.refresh();
  }

  getLowLatencyPlaylist(): string {
    this.playlist ??= buildLowLatencyPlaylist(
      this.index,
      this.description.partTargetSec,
    );
    return this.playlist;
  }

  async waitForIndex(isReady: () => boolean): Promise<void> {
    await this.waitFor(() => isReady() || undefined);
  }

  /** Also accepts the hinted part, which does not exist yet. */
  async readPart(partId: number): Promise<Buffer> {
    if (!this.isRequestable(partId)) {
      throw createNotFoundError('part');
    }
    const isMissing =
      partId <= this.index.lastPartId && !this.cache.getPart(partId);
    if (isMissing && !this.expectedPartIds.has(partId)) {
      this.expectedPartIds.add(partId);
      this.sendRequest({ type: 'requestPart', partId });
    }
    return this.waitFor(() => this.cache.getPart(partId));
  }

  /** Concurrent callers share one request, so the hub decodes one snapshot at a time. */
  async takeSnapshot(): Promise<Buffer> {
    if (!this.snapshotRequest) {
      this.snapshotRequest = {};
      this.sendRequest({ type: 'requestSnapshot' });
    }
    const request = this.snapshotRequest;
    const jpeg = await this.waitFor(() => request.jpeg, SNAPSHOT_TIMEOUT_MS);
    if (!jpeg) {
      throw new ApiError('device', 'The camera sent no picture. Try again.');
    }
    return jpeg;
  }

  private isRequestable(partId: number): boolean {
    return (
      partId >= this.index.firstPartId && partId <= this.index.lastPartId + 1
    );
  }

  private async waitFor<Value>(
    read: () => Value | undefined,
    timeoutMs = this.timeoutMs,
  ): Promise<Value> {
    const value = await this.waiters.waitFor(read, timeoutMs);
    if (value === undefined) {
      throw new ApiError(
        'unavailable',
        'The camera has stopped sending video.',
      );
    }
    return value;
  }

  private sendRequest(request: RelayToHubMessage): void {
    sendJson(this.socket, request);
  }
}
