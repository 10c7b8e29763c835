CREATE SEQUENCE receiver_account_numbers START 100001;

-- The location's SIA DC-09 account number. The operator can replace it with the alarm centre's.
ALTER TABLE locations ADD receiver_account text NOT NULL UNIQUE
  DEFAULT nextval('receiver_account_numbers') CHECK (receiver_account ~ '^[0-9A-F]{3,16}$');

-- Skips the numbers that the operator has assigned.
CREATE FUNCTION allocate_receiver_account() RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  candidate text;
BEGIN
  LOOP
    candidate := nextval('receiver_account_numbers');
    EXIT WHEN NOT EXISTS (SELECT 1 FROM locations WHERE receiver_account = candidate);
  END LOOP;
  RETURN candidate;
END $$;
ALTER TABLE locations ALTER receiver_account SET DEFAULT allocate_receiver_account();

-- The outbox to the alarm centre. An account's signals are first attempted in id order.
CREATE TABLE receiver_signals (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- A cancellation is still delivered after its location is deleted.
  case_id uuid REFERENCES cases ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('alarm', 'cancel')),
  account text NOT NULL,
  -- The SIA event code and zone: PA001.
  event_code text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  state text NOT NULL DEFAULT 'sending' CHECK (state IN ('sending', 'received', 'failed')),
  attempt_count integer NOT NULL DEFAULT 0,
  -- Null when no attempt follows.
  next_attempt_at timestamptz(3),
  -- Set during an attempt. It lapses if that server is killed.
  leased_until timestamptz(3),
  last_error text
);
CREATE INDEX ON receiver_signals (case_id);
CREATE INDEX ON receiver_signals (account, id);
CREATE INDEX ON receiver_signals (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

CREATE TABLE receiver_links (
  url text PRIMARY KEY,
  -- The receiver's clock minus ours, learned from its NAKs.
  clock_offset_ms bigint NOT NULL DEFAULT 0,
  -- Whether the latest message got any valid reply. Null before the first.
  reachable boolean,
  -- Null when the latest message was acknowledged.
  last_error text,
  last_acknowledged_at timestamptz(3),
  last_heartbeat_at timestamptz(3) NOT NULL DEFAULT '-infinity'
);
