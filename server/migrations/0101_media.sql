-- A row is inserted only after its file is written and synced. A file never changes.
CREATE TABLE media_files (
  name text PRIMARY KEY,
  -- A `chunk` is a piece of the fragmented MP4 that the hub uploads; a `clip` is the remuxed whole.
  kind text NOT NULL CHECK (kind IN ('snapshot', 'thumbnail', 'chunk', 'clip')),
  device_id uuid REFERENCES devices ON DELETE CASCADE CHECK ((device_id IS NOT NULL) = (kind = 'snapshot')),
  event_id uuid REFERENCES events ON DELETE CASCADE CHECK ((event_id IS NULL) = (kind = 'snapshot')),
  -- A chunk's index, or the index of the last chunk that a clip contains.
  chunk_index integer NOT NULL DEFAULT 0,
  byte_count integer NOT NULL CHECK (byte_count > 0),
  -- Set on a superseded file, which stays until the URLs that were issued for it have expired.
  expires_at timestamptz(3),
  UNIQUE (event_id, kind, chunk_index)
);
CREATE UNIQUE INDEX ON media_files (device_id) WHERE device_id IS NOT NULL;
CREATE INDEX ON media_files (expires_at) WHERE expires_at IS NOT NULL;

-- The only files that the server ever deletes. A tombstone is also written before each file and
-- cleared with the insertion of its row, so that a crash in between leaves no orphan.
CREATE TABLE media_tombstones (
  name text PRIMARY KEY,
  delete_at timestamptz(3) NOT NULL
);
CREATE INDEX ON media_tombstones (delete_at);

CREATE FUNCTION insert_media_tombstones() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO media_tombstones SELECT name, '-infinity' FROM deleted_files ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER insert_media_tombstones AFTER DELETE ON media_files
  REFERENCING OLD TABLE AS deleted_files
  FOR EACH STATEMENT EXECUTE FUNCTION insert_media_tombstones();

-- Exists from a clip's first chunk on.
CREATE TABLE clip_uploads (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  chunk_count integer NOT NULL CHECK (chunk_count > 0),
  byte_count integer NOT NULL,
  completed boolean NOT NULL DEFAULT false,
  -- If no further chunk arrives by this time, the stored ones are remuxed.
  timeout_at timestamptz(3)
);
CREATE INDEX ON clip_uploads (timeout_at) WHERE timeout_at IS NOT NULL;

CREATE TABLE storage_full_alerts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  alerted_at timestamptz(3) NOT NULL
);
