-- The switch itself is locations.monitoring_enabled.
CREATE TABLE monitoring_settings (
  location_id uuid PRIMARY KEY REFERENCES locations ON DELETE CASCADE,
  exit_delay_sec smallint NOT NULL DEFAULT 0 CHECK (exit_delay_sec BETWEEN 0 AND 120),
  zones_only boolean NOT NULL DEFAULT false,
  excluded_device_ids uuid[] NOT NULL DEFAULT '{}',
  -- [{name, phone}] in calling order.
  contacts jsonb NOT NULL DEFAULT '[]',
  entry_notes text NOT NULL DEFAULT '',
  -- scrypt-v1:SALT:HASH
  safe_word_hash text,
  -- Since when no monitored camera can detect a person, and whether the household knows.
  unprotected_since timestamptz(3),
  unprotected_notified boolean NOT NULL DEFAULT false
);

-- Every change to a case holds its location's row lock.
CREATE TABLE cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('police', 'fire', 'medical', 'alarm')),
  status text NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'agentReviewing', 'dispatched', 'cancelled', 'closed')),
  is_open boolean NOT NULL GENERATED ALWAYS AS (status NOT IN ('cancelled', 'closed')) STORED,
  practice boolean NOT NULL,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  -- A copy, so that editing the location cannot redirect responders.
  dispatch_address text NOT NULL,
  dispatchable boolean NOT NULL CHECK (NOT (dispatchable AND practice)),
  -- No foreign key: a removed agent's cases return to the queue as any absent agent's do.
  agent_id uuid,
  last_activity_at timestamptz(3) NOT NULL,

  -- These describe the latest alert. Activity after a quiet period resets them.
  alerted_at timestamptz(3) NOT NULL,
  -- The start of the 60 s deadline. Null once an agent has responded.
  waiting_since timestamptz(3),
  unanswered boolean NOT NULL DEFAULT false,
  confirmed boolean NOT NULL DEFAULT false,
  handed_off boolean NOT NULL DEFAULT false,
  -- The start of the latest event that was indoors or inside a zone.
  intrusion_at timestamptz(3),

  CHECK (NOT (practice AND (status = 'dispatched' OR handed_off)))
);
CREATE UNIQUE INDEX one_open_case ON cases (location_id, type, practice) WHERE is_open;
CREATE INDEX ON cases (location_id, creation_order);
CREATE INDEX ON cases (created_by);

CREATE TABLE case_entries (
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  kind text NOT NULL,
  actor_name text,
  text text NOT NULL,
  PRIMARY KEY (case_id, creation_order)
);

-- An event joins one case at most, so its later reports cannot reopen a cancelled alarm.
CREATE TABLE case_events (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  device_name text NOT NULL
);
CREATE INDEX ON case_events (case_id);

-- These events cannot be deleted, do not expire, and stay viewable without a plan.
CREATE VIEW held_events AS
  SELECT h.event_id FROM case_events h JOIN cases c ON c.id = h.case_id WHERE c.is_open;

-- One period of an agent's live access to one camera.
CREATE TABLE agent_live_grants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  staff_session_id uuid NOT NULL REFERENCES staff_sessions ON DELETE CASCADE,
  device_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON agent_live_grants (case_id);
