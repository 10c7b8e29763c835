CREATE TABLE locations (
  id uuid PRIMARY KEY,
  -- The user whose plan counts. Other users can also have the owner role.
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  time_zone text NOT NULL,
  country_code text NOT NULL CHECK (country_code ~ '^[A-Z]{2}$'),
  dispatch_address text NOT NULL,
  current_mode_id uuid NOT NULL,
  mode_set_manually_at timestamptz(3),
  schedule_enabled boolean NOT NULL DEFAULT true,
  -- The schedule's next occurrence. Null when it is paused or has no rules.
  next_schedule_at timestamptz(3),
  next_schedule_mode_id uuid CHECK ((next_schedule_mode_id IS NULL) = (next_schedule_at IS NULL)),
  monitoring_enabled boolean NOT NULL DEFAULT false,
  creation_order bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON locations (owner_id);
CREATE INDEX ON locations (next_schedule_at) WHERE next_schedule_at IS NOT NULL;

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  -- Null while the invitation is pending, so a join on user_id finds only active members.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'member')),
  invited_email text NOT NULL,
  -- Set while the invitation is pending, so that it ends with its sender's membership.
  inviter_id uuid CHECK ((inviter_id IS NULL) = (user_id IS NOT NULL)),
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (location_id, invited_email),
  UNIQUE (user_id, location_id),
  FOREIGN KEY (inviter_id, location_id) REFERENCES memberships (user_id, location_id) ON DELETE CASCADE
);
CREATE INDEX ON memberships (invited_email) WHERE user_id IS NULL;

CREATE TABLE modes (
  id uuid PRIMARY KEY,
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('away', 'home', 'disarmed', 'custom')),
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  -- Lets foreign keys require that a mode belongs to the same location.
  UNIQUE (location_id, id)
);

-- Deferred, because a location and its modes are created in one transaction.
ALTER TABLE locations ADD FOREIGN KEY (id, current_mode_id)
  REFERENCES modes (location_id, id) DEFERRABLE INITIALLY DEFERRED;

-- Gives the mode at any past instant, by which a late event is judged.
CREATE TABLE mode_changes (
  id bigint GENERATED ALWAYS AS IDENTITY,
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  changed_at timestamptz(3) NOT NULL,
  -- Copies without a foreign key, since a custom mode can be deleted later.
  mode_id uuid NOT NULL,
  mode_name text NOT NULL,
  mode_kind text NOT NULL,
  source text NOT NULL CHECK (source IN ('user', 'schedule')),
  PRIMARY KEY (location_id, changed_at, id)
);

CREATE TABLE schedule_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  -- 0 is Sunday.
  days smallint[] NOT NULL CHECK (cardinality(days) > 0 AND days <@ '{0,1,2,3,4,5,6}'),
  -- Wall time in the location's time zone.
  start_time time(0) NOT NULL,
  mode_id uuid NOT NULL,
  -- The later-created rule wins a shared time.
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  FOREIGN KEY (location_id, mode_id) REFERENCES modes (location_id, id) ON DELETE CASCADE
);
CREATE INDEX ON schedule_rules (location_id);

CREATE TABLE history_entries (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  category text NOT NULL,
  actor_name text NOT NULL,
  text text NOT NULL,
  PRIMARY KEY (location_id, creation_order)
);
