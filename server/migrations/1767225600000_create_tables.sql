-- Times that devices see are whole milliseconds since 1970, so that they compare and add exactly.

-- Every write locks and updates its space's row. The spare room keeps those updates on one page.
CREATE TABLE spaces (
    id text COLLATE "C" PRIMARY KEY, -- the token's SHA-256
    last_changed_at bigint,
    summary numeric(20) NOT NULL DEFAULT 0,
    size bigint NOT NULL DEFAULT 0,
    closed boolean NOT NULL DEFAULT false
) WITH (fillfactor = 70);

CREATE INDEX spaces_to_erase ON spaces (id) WHERE closed;

CREATE TABLE records (
    space text COLLATE "C" NOT NULL,
    id uuid NOT NULL,
    type text NOT NULL,
    parent_id uuid,
    updated_at bigint NOT NULL,
    deleted_at bigint,
    changed_at bigint NOT NULL,
    purged boolean NOT NULL,
    cipher bytea,
    PRIMARY KEY (space, id)
);

-- The condition holds for every row. It keeps the planner from using this index to find a record
-- by id, which would read the whole space.
CREATE INDEX records_by_change ON records (space, changed_at) WHERE changed_at > 0;

CREATE TABLE photos (
    space text COLLATE "C" NOT NULL,
    id uuid NOT NULL,
    -- When to check that a record owns these bytes; null once one does.
    sweep_at timestamptz,
    bytes bytea NOT NULL,
    PRIMARY KEY (space, id)
);

CREATE INDEX photos_to_sweep ON photos (space, sweep_at) WHERE sweep_at IS NOT NULL;

-- Ciphertext doesn't compress.
ALTER TABLE records ALTER cipher SET STORAGE EXTERNAL;
ALTER TABLE photos ALTER bytes SET STORAGE EXTERNAL;
