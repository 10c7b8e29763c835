import { addMilliseconds, MINUTE_MS } from '@lintel/domain';
import pLimit from 'p-limit';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import {
  claimTimedOutUpload,
  type EventMedia,
  findEventMedia,
  lockEventMedia,
  settleUpload,
  updateClipState,
} from './clipQueries';
import { selectFiles } from './fileQueries';
import { countBytes, readFiles, storeFile } from './fileService';
import { MAX_URL_LIFETIME_MS } from './mediaUrls';
import { createRemuxer, type Remuxer } from './remuxer';

/** Bounds memory, since a remux holds its whole clip. */
const MAX_CONCURRENT_REMUXES = 2;
const RETRY_DELAY_MS = 2 * MINUTE_MS;

export async function setClipState(
  tx: Transaction,
  { eventId, locationId, clipState }: EventMedia,
  newState: EventMedia['clipState'],
): Promise<void> {
  if (newState !== clipState) {
    await updateClipState(tx, eventId, newState);
    tx.publish(locationChanged, { locationId, topics: ['events'] });
  }
}

/** Turns a clip's uploaded chunks into one seekable MP4. */
export class ClipFinalizer {
  private readonly limitRemuxes = pLimit(MAX_CONCURRENT_REMUXES);
  private readonly remuxer: Remuxer;

  constructor(private readonly context: Context) {
    this.remuxer = createRemuxer(MAX_CONCURRENT_REMUXES, context.logger);
  }

  async finalizeClip(
    eventId: string,
    { isCompleted }: { isCompleted: boolean },
  ): Promise<void> {
    const { db, clock } = this.context;
    const chunkCount = (await findEventMedia(db, eventId))?.chunkCount ?? 0;
    if (chunkCount > 0) {
      await this.limitRemuxes(() =>
        this.storeRemuxedClip(eventId, chunkCount - 1),
      );
    }
    await db.runTransaction(async tx => {
      const media = await lockEventMedia(tx, eventId);
      // The count differs when the hub resumed the upload during the remux.
      if (media?.chunkCount === chunkCount) {
        const expiresAt = addMilliseconds(clock.now(), MAX_URL_LIFETIME_MS);
        await settleUpload(tx, eventId, isCompleted, expiresAt);
        await setClipState(tx, media, chunkCount > 0 ? 'ready' : 'none');
      }
    });
  }

  /** Finalizes one clip whose hub has stopped uploading. Resolves to false when there is none. */
  async finalizeTimedOutClip(): Promise<boolean> {
    const { db, clock } = this.context;
    const now = clock.now();
    const upload = await claimTimedOutUpload(
      db,
      addMilliseconds(now, RETRY_DELAY_MS),
      now,
    );
    if (upload) {
      await this.finalizeClip(upload.eventId, { isCompleted: false });
    }
    return upload !== null;
  }

  close(): Promise<void> {
    return this.remuxer.close();
  }

  private async readChunks(
    eventId: string,
    chunkIndex: number,
  ): Promise<ArrayBuffer> {
    const { db, storage } = this.context;
    const chunks = await selectFiles(db, {
      kind: 'chunk',
      id: eventId,
      chunkIndex,
    });
    const content = new Uint8Array(countBytes(chunks));
    let offset = 0;
    for await (const bytes of readFiles(storage, chunks)) {
      content.set(bytes, offset);
      offset += bytes.length;
    }
    return content.buffer;
  }

  private async storeRemuxedClip(
    eventId: string,
    chunkIndex: number,
  ): Promise<void> {
    const { db, logger } = this.context;
    const role = { kind: 'clip', id: eventId, chunkIndex } as const;
    if ((await selectFiles(db, role)).length > 0) {
      return;
    }
    const result = await this.remuxer.remuxClip(
      await this.readChunks(eventId, chunkIndex),
    );
    if ('failure' in result) {
      logger.warn(
        { eventId, ...result },
        'Remux failed, so the clip is served as uploaded',
      );
      return;
    }
    await storeFile(
      this.context,
      role,
      new Uint8Array(result.clip),
      async tx =>
        (await lockEventMedia(tx, eventId)) !== null &&
        (await selectFiles(tx, role)).length === 0,
    );
  }
}
