-- The problems that a household has been told of, so that each is reported once.
CREATE TABLE health_problems (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('locationOffline', 'deviceOffline', 'batteryLow', 'recordingFailed')),
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  device_id uuid REFERENCES devices ON DELETE CASCADE CHECK ((device_id IS NULL) = (kind = 'locationOffline')),
  -- A resolved row stays for one grace period, in which the problem is not reported again.
  resolved_at timestamptz(3)
);
CREATE UNIQUE INDEX ON health_problems (location_id, kind, coalesce(device_id, location_id));
CREATE INDEX ON health_problems (device_id);
