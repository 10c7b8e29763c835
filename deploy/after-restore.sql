-- Run on a restored database before any server starts. See docs/backup.md.

-- These may have been revoked after the backup.
DELETE FROM sessions;
DELETE FROM staff_sessions;

-- These may have been sent, or their case cancelled, after the backup.
DELETE FROM alerts;
UPDATE receiver_signals
SET state = 'failed', next_attempt_at = NULL, last_error = 'The database was restored from a backup.'
WHERE next_attempt_at IS NOT NULL;

-- A dump has no planner statistics. ANALYZE warns of each system table that it skips.
SET client_min_messages = error;
ANALYZE;
