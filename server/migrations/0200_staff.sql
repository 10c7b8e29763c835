-- Staff share nothing with `users`: the same address can be both, with separate sessions.
CREATE TABLE staff_members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('agent', 'operator')),
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE staff_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  staff_id uuid NOT NULL REFERENCES staff_members ON DELETE CASCADE,
  -- SHA-256 of the bearer token.
  token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz(3) NOT NULL,
  -- The duty switch counts only while `last_seen_at` is recent, so a closed console is off duty.
  on_duty boolean NOT NULL DEFAULT false,
  last_seen_at timestamptz(3) NOT NULL
);
CREATE INDEX ON staff_sessions (staff_id);
