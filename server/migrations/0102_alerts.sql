ALTER TABLE sessions ADD COLUMN push_token text;

-- A label without a row is enabled.
CREATE TABLE notification_prefs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  label text NOT NULL,
  enabled boolean NOT NULL,
  PRIMARY KEY (user_id, label)
);

CREATE TABLE snoozes (
  user_id uuid NOT NULL,
  location_id uuid NOT NULL,
  -- Null snoozes the whole location.
  device_id uuid REFERENCES devices ON DELETE CASCADE,
  ends_at timestamptz(3) NOT NULL,
  FOREIGN KEY (user_id, location_id) REFERENCES memberships (user_id, location_id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON snoozes (user_id, coalesce(device_id, location_id));
CREATE INDEX ON snoozes (device_id);

-- The outbox: one row for each user who is to be told.
CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null for an alert about the account. Otherwise the alert ends with the membership.
  location_id uuid,
  category text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  image_key text,
  collapse_key text NOT NULL,
  sound boolean NOT NULL,
  target jsonb NOT NULL,
  -- Deleting an event withdraws the alerts that open it.
  target_event_id uuid REFERENCES events ON DELETE CASCADE,
  -- The events that count as delivered once this alert is.
  reported_event_ids uuid[],
  -- The next attempt to mail it. Null if it is quiet, acknowledged or mailed.
  mail_at timestamptz(3),
  mail_is_limited boolean NOT NULL,
  FOREIGN KEY (user_id, location_id) REFERENCES memberships (user_id, location_id) ON DELETE CASCADE
);
CREATE INDEX ON alerts (user_id, collapse_key, creation_order);
CREATE INDEX ON alerts (created_at);
CREATE INDEX ON alerts (target_event_id);
CREATE INDEX ON alerts (mail_at) WHERE mail_at IS NOT NULL;

-- One row for each phone that has not yet acknowledged an alert.
CREATE TABLE pending_pushes (
  alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  PRIMARY KEY (alert_id, session_id)
);
CREATE INDEX ON pending_pushes (session_id);

-- The last push from each camera that sounded for a member, which later ones update quietly.
CREATE TABLE sounded_pushes (
  membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  label text NOT NULL,
  collapse_key text NOT NULL,
  sounded_at timestamptz(3) NOT NULL,
  PRIMARY KEY (membership_id, device_id)
);
CREATE INDEX ON sounded_pushes (device_id);

-- The last rate-limited alert that was mailed to a member.
CREATE TABLE limited_mails (
  user_id uuid NOT NULL,
  location_id uuid NOT NULL,
  alert_id uuid NOT NULL,
  mailed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, location_id),
  FOREIGN KEY (user_id, location_id) REFERENCES memberships (user_id, location_id) ON DELETE CASCADE
);
