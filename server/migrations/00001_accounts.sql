-- +goose Up
CREATE TABLE users (
    id                uuid PRIMARY KEY,
    phone             text NOT NULL,
    name              text NOT NULL DEFAULT '',
    gender_declared   text CHECK (gender_declared = 'female'),
    roles             jsonb NOT NULL DEFAULT '[]',
    active_role       text CHECK (active_role IN ('passenger', 'captain', 'reviewer')),
    suspension_reason text,
    created_at        timestamptz NOT NULL,
    deleted_at        timestamptz,
    erased_at         timestamptz
);
CREATE UNIQUE INDEX users_one_per_phone ON users (phone) WHERE deleted_at IS NULL;
CREATE INDEX users_reviewers ON users (id) WHERE roles @> '["reviewer"]';
CREATE INDEX users_awaiting_erasure ON users (deleted_at)
    WHERE deleted_at IS NOT NULL AND erased_at IS NULL;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- Keyed by a hash, so that a row can outlive an account without holding its phone number.
CREATE TABLE sign_in_challenges (
    phone_hash    bytea PRIMARY KEY,
    code_hash     bytea,
    attempt_count integer NOT NULL DEFAULT 0,
    send_times    jsonb NOT NULL DEFAULT '[]',
    locked_until  timestamptz,
    expires_at    timestamptz NOT NULL
);

-- Keyed hashes of the phone and CNIC of an account that was deleted while suspended.
CREATE TABLE suspension_markers (
    identifier_hash bytea PRIMARY KEY,
    created_at      timestamptz NOT NULL
);

CREATE TABLE saved_places (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    kind       text NOT NULL CHECK (kind IN ('home', 'work', 'other')),
    label      text NOT NULL,
    lat        double precision NOT NULL,
    lng        double precision NOT NULL,
    address    text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX saved_places_by_user ON saved_places (user_id);
