-- Retention sweeps.
CREATE INDEX ON history_entries (created_at);
CREATE INDEX ON mode_changes (changed_at);
CREATE INDEX ON deleted_events (expires_at);

-- Foreign keys that cascade.
CREATE INDEX ON passkey_challenges (user_id);
CREATE INDEX ON agent_live_grants (staff_session_id);

-- The operator's lists.
CREATE INDEX ON locations (creation_order);
CREATE INDEX ON subscriptions (upgrade_requested_at) WHERE upgrade_requested_at IS NOT NULL;

-- The devices that can have a health problem. Indexing `reported_state` itself would make every
-- confirmation update all of the table's indexes, whereas this column rarely changes.
ALTER TABLE devices ADD needs_health_check boolean NOT NULL GENERATED ALWAYS AS (
  NOT online OR battery_pct IS NOT NULL OR (reported_state->'recordingFailed')::boolean IS TRUE) STORED;
CREATE INDEX ON devices (location_id) WHERE needs_health_check;

-- Free space in each page lets arming update a row without touching the table's indexes.
ALTER TABLE locations SET (fillfactor = 80);
ALTER TABLE devices SET (fillfactor = 70);
