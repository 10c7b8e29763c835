CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- SHA-256 of the bearer token.
  token_hash bytea NOT NULL UNIQUE,
  phone_name text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  last_seen_at timestamptz(3) NOT NULL,
  -- A lease that is renewed while the app is in the foreground, so it lapses if a server dies.
  foreground_until timestamptz(3)
);
CREATE INDEX ON sessions (user_id);

-- An address can have several valid codes, so that a stranger's request does not void the user's.
CREATE TABLE sign_in_codes (
  email text NOT NULL,
  -- Keyed with SECRET_KEY: a plain hash of 8 digits is easily reversed.
  code_hash text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (email, code_hash)
);

CREATE TABLE passkeys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  signature_count bigint NOT NULL,
  name text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3)
);
CREATE INDEX ON passkeys (user_id);

CREATE TABLE passkey_challenges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for sign-in, where the user is not yet known.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  challenge text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE subscriptions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  tier text NOT NULL CHECK (tier IN ('none', 'trial', 'paid')),
  trial_ends_at timestamptz(3) NOT NULL,
  renews_at timestamptz(3) CHECK ((renews_at IS NOT NULL) = (tier = 'paid')),
  cancelled boolean NOT NULL,
  -- The entitlement rule's result for the columns above. It can be infinity or -infinity.
  entitled_until timestamptz(3) NOT NULL,
  upgrade_requested_at timestamptz(3),
  -- The smallest "days left" threshold that the user has been warned of.
  warned_days_left smallint
);
CREATE INDEX ON subscriptions (entitled_until) WHERE tier <> 'none';
CREATE INDEX ON subscriptions (renews_at) WHERE NOT cancelled;
