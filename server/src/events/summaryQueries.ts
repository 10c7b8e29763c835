import type { Label } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../core/db/database';

export interface Summary {
  userId: string;
  locationId: string;
  locationName: string;
  timeZone: string;
  firstStartedAt: string;
  eventIds: string[];
  /** One per event. */
  labels: Label[];
}

/** A member whose last late event was queued before `idleBefore`, or their first before `waitingBefore`. */
export function findDueSummary(
  db: Queryable,
  idleBefore: Date,
  waitingBefore: Date,
): Promise<{ membershipId: string; locationId: string } | null> {
  return db.queryOptional(sql`
    SELECT m.id AS "membershipId", m.location_id AS "locationId"
    FROM event_recipients r JOIN memberships m ON m.id = r.membership_id
    WHERE r.summary_queued_at IS NOT NULL
    GROUP BY m.id
    HAVING max(r.summary_queued_at) <= ${idleBefore} OR min(r.summary_queued_at) <= ${waitingBefore}
    LIMIT 1`);
}

/** Dequeues the member's late events. Returns null when another server already has. */
export function claimSummary(
  tx: Transaction,
  membershipId: string,
): Promise<Summary | null> {
  return tx.queryOptional(sql`
    WITH claimed AS (
      UPDATE event_recipients SET summary_queued_at = NULL
      WHERE membership_id = ${membershipId} AND summary_queued_at IS NOT NULL
      RETURNING membership_id, event_id, started_at, decision->>'label' AS label
    )
    SELECT m.user_id AS "userId", l.id AS "locationId", l.name AS "locationName", l.time_zone AS "timeZone",
      min(c.started_at) AS "firstStartedAt", array_agg(c.event_id::text) AS "eventIds",
      array_agg(c.label) AS labels
    FROM claimed c
    JOIN memberships m ON m.id = c.membership_id
    JOIN locations l ON l.id = m.location_id
    GROUP BY m.id, l.id`);
}
