CREATE TABLE events (
  -- Chosen by the hub, which makes a report safe to repeat.
  id uuid PRIMARY KEY,
  -- No foreign keys: a cascade would make deleting a busy device slow. Queries join `devices`,
  -- which hides a deleted device's events until the purge reaches them.
  device_id uuid NOT NULL,
  location_id uuid NOT NULL,
  started_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  revision integer NOT NULL,
  duration_sec integer NOT NULL,
  -- The duration at the last report without a person. Any person appeared later than that.
  person_offset_sec integer NOT NULL DEFAULT 0,
  -- Highest priority first.
  labels text[] NOT NULL CHECK (cardinality(labels) > 0),
  package_removed boolean NOT NULL DEFAULT false,
  -- Copies, since zones and modes can be renamed or deleted later.
  zone_id uuid,
  zone_name text,
  mode_name text NOT NULL,
  -- Whether the location had a plan at the first report. It applies to the whole event.
  entitled boolean NOT NULL,
  clip_state text NOT NULL CHECK (clip_state IN ('none', 'uploading', 'ready')),
  -- Set while storage lacks the clip's file, which hides the event. The file is looked for again then.
  clip_recheck_at timestamptz(3),
  -- Counts uploads, so that a replaced thumbnail gets a new media key.
  thumbnail_version integer NOT NULL DEFAULT 0
);
CREATE INDEX ON events (expires_at);
CREATE INDEX ON events (clip_recheck_at) WHERE clip_recheck_at IS NOT NULL;

-- One member's view of one event.
CREATE TABLE event_recipients (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  -- No foreign key: a removed member's rows identify nobody, and go with their events.
  membership_id uuid NOT NULL,
  -- Copies from the event, for the Feed's indexes.
  device_id uuid NOT NULL,
  started_at timestamptz(3) NOT NULL,
  labels text[] NOT NULL,
  missed boolean NOT NULL,
  reviewed boolean NOT NULL DEFAULT false,
  -- {reason, label, zoneName, notifiedLabels}. Null for a member who joined after the event.
  decision jsonb,
  delivered_by text CHECK (delivered_by IN ('push', 'email')),
  -- Set while a late event waits for its summary push.
  summary_queued_at timestamptz(3),
  PRIMARY KEY (event_id, membership_id)
);
CREATE INDEX ON event_recipients (membership_id) WHERE summary_queued_at IS NOT NULL;

-- Every combination of Feed filters has an index that holds exactly its rows in time order,
-- so a page costs the same however many events it skips.
CREATE INDEX events_feed ON events (device_id, started_at, id) INCLUDE (clip_recheck_at);
CREATE INDEX missed_feed ON event_recipients (membership_id, device_id, started_at, event_id) WHERE missed;
DO $$
DECLARE
  label text;
BEGIN
  FOREACH label IN ARRAY '{ring,person,package,vehicle,animal,motion}'::text[] LOOP
    EXECUTE format(
      'CREATE INDEX %I ON events (device_id, started_at, id) INCLUDE (clip_recheck_at)
       WHERE %L = ANY(labels)', 'events_feed_' || label, label);
    EXECUTE format(
      'CREATE INDEX %I ON event_recipients (membership_id, device_id, started_at, event_id)
       WHERE missed AND %L = ANY(labels)', 'missed_feed_' || label, label);
  END LOOP;
END $$;

-- Keeps a repeated report from restoring an event that a user deleted.
CREATE TABLE deleted_events (
  id uuid PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

-- Deleted devices whose events a sweep has yet to delete.
CREATE TABLE event_purges (
  device_id uuid PRIMARY KEY
);

CREATE FUNCTION queue_event_purge() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO event_purges VALUES (OLD.id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER queue_event_purge AFTER DELETE ON devices
  FOR EACH ROW EXECUTE FUNCTION queue_event_purge();

-- Hubs choose device ids. A device that reused a deleted one's id would inherit its events and its purge.
CREATE FUNCTION reject_purged_device_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM event_purges WHERE device_id = NEW.id) THEN
    RAISE unique_violation USING MESSAGE = 'devices.id is still listed in event_purges';
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER reject_purged_device_id AFTER INSERT ON devices
  FOR EACH ROW EXECUTE FUNCTION reject_purged_device_id();
