-- +goose Up
CREATE TABLE uploads (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users,
    kind       text NOT NULL CHECK (kind IN ('photo', 'selfie')),
    path       text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX uploads_by_owner ON uploads (owner_id);

-- Suspension belongs to the user, so it is not one of the stored statuses.
-- The personal columns are null only after erasure.
CREATE TABLE captain_profiles (
    user_id       uuid PRIMARY KEY REFERENCES users,
    cnic          text UNIQUE CHECK (cnic ~ '^[0-9]{13}$'),
    dob           date,
    photo_id      uuid REFERENCES uploads,
    selfie_id     uuid REFERENCES uploads,
    status        text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    reject_reason text,
    rating_sum    integer NOT NULL DEFAULT 0,
    rating_count  integer NOT NULL DEFAULT 0,
    submitted_at  timestamptz NOT NULL
);
CREATE INDEX captain_profiles_queue ON captain_profiles (status, submitted_at, user_id);

-- A changed vehicle is a new row, so that earlier trips keep the vehicle that drove them.
CREATE TABLE vehicles (
    id         uuid PRIMARY KEY,
    captain_id uuid NOT NULL REFERENCES captain_profiles,
    type       text NOT NULL CHECK (type IN ('car', 'rickshaw')),
    make       text NOT NULL,
    model      text NOT NULL,
    colour     text NOT NULL,
    plate      text NOT NULL,
    year       integer NOT NULL,
    retired_at timestamptz
);
CREATE UNIQUE INDEX vehicles_one_current_per_captain ON vehicles (captain_id) WHERE retired_at IS NULL;
CREATE INDEX vehicles_by_plate ON vehicles (replace(plate, '-', ''));

CREATE TABLE captain_availabilities (
    captain_id   uuid PRIMARY KEY REFERENCES users,
    online       boolean NOT NULL,
    locked_until timestamptz
);

-- Rewritten on every ping. The spare page space and the two indexes keep updates heap-only.
CREATE TABLE captain_positions (
    captain_id  uuid PRIMARY KEY,
    lat         double precision NOT NULL,
    lng         double precision NOT NULL,
    heading     double precision NOT NULL,
    cell        integer NOT NULL,
    recorded_at timestamptz NOT NULL
) WITH (fillfactor = 50);
CREATE INDEX captain_positions_by_cell ON captain_positions (cell);
