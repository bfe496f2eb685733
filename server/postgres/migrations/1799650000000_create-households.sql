-- Up Migration

CREATE TABLE households (
  id uuid PRIMARY KEY,
  code text NOT NULL UNIQUE,
  -- NULL once a device has joined.
  expires_at timestamptz
);
CREATE INDEX ON households (expires_at) WHERE expires_at IS NOT NULL;

-- Each row is updated every minute. The free space lets PostgreSQL do that without index writes.
CREATE TABLE members (
  id uuid PRIMARY KEY,
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  device_id_hash text COLLATE "C" NOT NULL UNIQUE,
  push_target uuid NOT NULL UNIQUE,
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  label text NOT NULL,
  battery double precision CHECK (battery BETWEEN 0 AND 1),
  charging boolean,
  monitoring_state text NOT NULL DEFAULT 'off'
    CHECK (monitoring_state IN ('off', 'monitoring', 'standby')),
  last_seen_at timestamptz NOT NULL
) WITH (fillfactor = 80);
CREATE INDEX ON members (household_id);

CREATE TABLE pushes (
  push_target uuid NOT NULL REFERENCES members (push_target) ON DELETE CASCADE,
  id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (push_target, id)
);

CREATE TABLE escalations (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  status text NOT NULL,
  attempted_at timestamptz NOT NULL,
  PRIMARY KEY (household_id, id)
);

-- Down Migration

DROP TABLE escalations, pushes, members, households;
