CREATE TABLE hubs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null while the hub is unclaimed.
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  -- SHA-256 of the bearer token.
  token_hash bytea NOT NULL UNIQUE,
  -- The server that holds the hub's socket. Null while the hub is disconnected.
  server_id uuid REFERENCES servers,
  -- Distinguishes the current socket from one that it replaced.
  connection_id uuid CHECK ((connection_id IS NULL) = (server_id IS NULL)),
  disconnected_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON hubs (owner_id);
CREATE INDEX ON hubs (server_id);

CREATE TABLE devices (
  id uuid PRIMARY KEY,
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  hub_id uuid NOT NULL REFERENCES hubs ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('camera', 'doorbell', 'floodlight')),
  name text NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  placement text NOT NULL CHECK (placement IN ('indoor', 'outdoor')),
  model text NOT NULL,
  firmware text NOT NULL,
  supports_zones boolean NOT NULL,
  capabilities jsonb NOT NULL,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,

  -- Desired state, derived from the mode, the zones and the plan. A change increments the version.
  desired_config jsonb,
  desired_version integer NOT NULL DEFAULT 0,

  -- Reported state. A device has confirmed its mode when it is online and the versions are equal.
  reported_state jsonb,
  reported_version integer,
  online boolean NOT NULL DEFAULT false,
  battery_pct smallint CHECK (battery_pct BETWEEN 0 AND 100),
  -- For an offline device, the time when it went offline.
  last_seen_at timestamptz(3) NOT NULL,

  snapshot_key text,
  snapshot_at timestamptz(3) CHECK ((snapshot_at IS NULL) = (snapshot_key IS NULL)),
  snapshot_requested_at timestamptz(3) NOT NULL DEFAULT '-infinity'
);
CREATE INDEX ON devices (location_id);
CREATE INDEX ON devices (hub_id);

-- Every mode has a row for every device at its location.
CREATE TABLE mode_device_rules (
  mode_id uuid NOT NULL REFERENCES modes ON DELETE CASCADE,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  motion boolean NOT NULL,
  record boolean NOT NULL,
  notify boolean NOT NULL,
  PRIMARY KEY (mode_id, device_id)
);
CREATE INDEX ON mode_device_rules (device_id);

CREATE TABLE zones (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  id uuid NOT NULL,
  position smallint NOT NULL CHECK (position BETWEEN 1 AND 3),
  name text NOT NULL,
  -- [{x, y}] with coordinates from 0 to 1.
  polygon jsonb NOT NULL CHECK (jsonb_array_length(polygon) BETWEEN 3 AND 8),
  -- Clients can supply the id, so it is unique only within a device.
  PRIMARY KEY (device_id, id)
);
