import sql from 'sql-template-tag';
import type { Transaction } from '../core/db/database';

// Both functions first lock the parent row. The separate DELETE then also sees the file
// of a concurrent upload that committed meanwhile.

/** Sets the device's snapshot key and deletes the previous file's row. False if the device is gone. */
export async function replaceSnapshot(
  tx: Transaction,
  deviceId: string,
  key: string,
  takenAt: Date,
): Promise<boolean> {
  const rows = await tx.query(sql`
    UPDATE devices SET snapshot_key = ${key}, snapshot_at = ${takenAt} WHERE id = ${deviceId} RETURNING 1`);
  await tx.query(sql`DELETE FROM media_files WHERE device_id = ${deviceId}`);
  return rows.length > 0;
}

/** Increments the thumbnail's version and deletes the previous file's row. False if the event is gone. */
export async function replaceThumbnail(
  tx: Transaction,
  eventId: string,
): Promise<boolean> {
  const rows = await tx.query(sql`
    UPDATE events SET thumbnail_version = thumbnail_version + 1 WHERE id = ${eventId} RETURNING 1`);
  await tx.query(
    sql`DELETE FROM media_files WHERE event_id = ${eventId} AND kind = 'thumbnail'`,
  );
  return rows.length > 0;
}
