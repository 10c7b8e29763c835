-- Every timestamp has millisecond precision, so that it survives a round trip through JavaScript.

-- The API's timestamp format, for values that are nested in JSON.
CREATE FUNCTION iso_timestamp(value timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- One row per running server process. Heartbeats use PostgreSQL's clock, which all servers share.
CREATE TABLE servers (
  id uuid PRIMARY KEY,
  internal_url text NOT NULL,
  heartbeat_at timestamptz(3) NOT NULL DEFAULT now()
);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
