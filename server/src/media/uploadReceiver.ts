import { MAX_CLIP_CHUNK_BYTES, MAX_IMAGE_BYTES } from '@lintel/domain';
import type { Request } from 'express';
import type { HubCaller } from '../access/callers';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import { readBinaryBody } from '../http/requestBody';
import { reportFullStorage } from './storageFullService';

const MAX_BODY_BYTES = {
  'image/jpeg': MAX_IMAGE_BYTES,
  'video/mp4': MAX_CLIP_CHUNK_BYTES,
};

/** One second of video from 100 cameras at 20 Mbit/s. */
export const MAX_BUFFERED_BYTES_PER_OWNER = 256 * 1024 * 1024;

/** Reads hubs' uploads, and bounds the memory that one account's hubs can occupy. */
export class UploadReceiver {
  /** Unclaimed hubs share the key null. */
  private readonly reservedBytesByOwner = new Map<string | null, number>();

  constructor(private readonly context: Context) {}

  async receiveUpload(
    { binaryBody: contentType }: { binaryBody: keyof typeof MAX_BODY_BYTES },
    { hubId, ownerId }: HubCaller,
    request: Request,
    storeContent: (content: Buffer) => Promise<void>,
  ): Promise<void> {
    const maxBytes = MAX_BODY_BYTES[contentType];
    const byteCount = Math.min(
      Number(request.headers['content-length'] ?? maxBytes),
      maxBytes,
    );
    this.adjustReservation(ownerId, byteCount);
    try {
      const content = await readBinaryBody(request, contentType, maxBytes);
      await reportFullStorage(this.context, hubId, storeContent(content));
    } finally {
      this.adjustReservation(ownerId, -byteCount);
    }
  }

  private adjustReservation(ownerId: string | null, deltaBytes: number): void {
    const reservedBytes =
      (this.reservedBytesByOwner.get(ownerId) ?? 0) + deltaBytes;
    if (reservedBytes > MAX_BUFFERED_BYTES_PER_OWNER) {
      throw new ApiError(
        'rateLimited',
        'Too many uploads are running at once.',
      );
    }
    if (reservedBytes === 0) {
      this.reservedBytesByOwner.delete(ownerId);
    } else {
      this.reservedBytesByOwner.set(ownerId, reservedBytes);
    }
  }
}
