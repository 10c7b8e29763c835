-- What a hub sends when it registers. The server never sees the pairing code itself.
CREATE TABLE hub_registrations (
  hub_id uuid PRIMARY KEY REFERENCES hubs ON DELETE CASCADE,
  -- SHA-256 of the claim token, which the hub and the phone each derive from the code.
  claim_token_hash bytea NOT NULL UNIQUE,
  name text NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  -- The X25519 key to which phones seal camera passwords, in hexadecimal.
  public_key text NOT NULL CHECK (length(public_key) = 64),
  -- Proves to a phone that knows the code that public_key is the hub's.
  public_key_mac text NOT NULL CHECK (length(public_key_mac) = 64)
);
