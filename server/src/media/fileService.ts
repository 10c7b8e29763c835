import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@lintel/domain';
import pLimit from 'p-limit';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import {
  type ByteRange,
  type MediaStorage,
  StorageFullError,
} from '../core/storage/storage';
import {
  claimTombstones,
  deleteExpiredFiles,
  deleteTombstones,
  type FileRole,
  insertFile,
  type StoredFile,
  upsertTombstone,
} from './fileQueries';

/** A file whose row is not inserted within this time is deleted. */
const WRITE_TIMEOUT_MS = 5 * MINUTE_MS;
const DELETE_RETRY_DELAY_MS = MINUTE_MS;
const DELETE_BATCH_SIZE = 500;
const DELETE_CONCURRENCY = 8;

/**
 * Writes a file, then runs `updateRows` and inserts the file's row in one transaction.
 * `updateRows` resolves to false when the file is no longer needed.
 */
export async function storeFile(
  { db, storage, clock }: Context,
  role: FileRole,
  content: Uint8Array,
  updateRows: (tx: Transaction) => Promise<boolean>,
): Promise<void> {
  const isVideo = role.kind === 'chunk' || role.kind === 'clip';
  const name = `${randomUUID()}.${role.kind}.${isVideo ? 'mp4' : 'jpg'}`;
  const deleteAt = addMilliseconds(clock.now(), WRITE_TIMEOUT_MS);
  await upsertTombstone(db, name, deleteAt);
  try {
    await storage.writeFile(name, content);
  } catch (error) {
    // After any other failure the write may still finish, so the tombstone keeps its time.
    if (error instanceof StorageFullError) {
      await upsertTombstone(db, name, clock.now());
    }
    throw error;
  }

  let isStored = false;
  try {
    isStored = await db.runTransaction(async tx => {
      const isNeeded = await updateRows(tx);
      if (isNeeded) {
        await insertFile(
          tx,
          { ...role, name, byteCount: content.length },
          deleteAt,
        );
      }
      return isNeeded;
    });
  } finally {
    if (!isStored) {
      await upsertTombstone(db, name, clock.now());
    }
  }
}

export function countBytes(files: StoredFile[]): number {
  return files.reduce((total, file) => total + file.byteCount, 0);
}

/** Reads `range` of the concatenation of `files`. */
export async function* readFiles(
  storage: MediaStorage,
  files: StoredFile[],
  range: ByteRange = { start: 0, end: Infinity },
): AsyncGenerator<Uint8Array> {
  let offset = 0;
  for (const { name, byteCount } of files) {
    const start = Math.max(range.start - offset, 0);
    const end = Math.min(range.end - offset, byteCount - 1);
    if (start <= end) {
      yield* storage.readFile(name, { start, end });
    }
    offset += byteCount;
  }
}

/** Tombstones one batch of superseded files. Resolves to true when more may remain. */
export async function expireFiles({ db, clock }: Context): Promise<boolean> {
  return (
    (await deleteExpiredFiles(db, DELETE_BATCH_SIZE, clock.now())) ===
    DELETE_BATCH_SIZE
  );
}

/** Deletes one batch of files, then their tombstones. Resolves to true when more may remain. */
export async function deleteTombstonedFiles({
  db,
  storage,
  clock,
}: Context): Promise<boolean> {
  const now = clock.now();
  const retryAt = addMilliseconds(now, DELETE_RETRY_DELAY_MS);
  const tombstones = await claimTombstones(db, DELETE_BATCH_SIZE, retryAt, now);
  const clearedNames: string[] = [];
  const errors: unknown[] = [];
  await pLimit(DELETE_CONCURRENCY).map(
    tombstones,
    async ({ name, isInUse }) => {
      try {
        if (!isInUse) {
          await storage.deleteFile(name);
        }
        clearedNames.push(name);
      } catch (error) {
        errors.push(error);
      }
    },
  );
  await deleteTombstones(db, clearedNames);
  if (errors.length > 0) {
    throw errors[0];
  }
  return tombstones.length === DELETE_BATCH_SIZE;
}
