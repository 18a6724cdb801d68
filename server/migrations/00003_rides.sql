-- +goose Up
-- Erasure sets the coordinates to 0 and the text to '', and records erased_at.
CREATE TABLE ride_requests (
    id              uuid PRIMARY KEY,
    passenger_id    uuid NOT NULL REFERENCES users,
    pickup_lat      double precision NOT NULL,
    pickup_lng      double precision NOT NULL,
    pickup_address  text NOT NULL,
    pickup_cell     integer NOT NULL,
    pickup_note     text NOT NULL,
    dropoff_lat     double precision NOT NULL,
    dropoff_lng     double precision NOT NULL,
    dropoff_address text NOT NULL,
    vehicle_type    text NOT NULL CHECK (vehicle_type IN ('car', 'rickshaw')),
    distance_m      integer NOT NULL,
    duration_s      integer NOT NULL,
    estimate_fare   integer NOT NULL,
    offered_fare    integer NOT NULL,
    status          text NOT NULL CHECK (status IN ('open', 'matched', 'expired', 'cancelled')),
    created_at      timestamptz NOT NULL,
    expires_at      timestamptz NOT NULL,
    erased_at       timestamptz
);
CREATE UNIQUE INDEX ride_requests_one_open_per_passenger ON ride_requests (passenger_id) WHERE status = 'open';
CREATE INDEX ride_requests_open_by_cell ON ride_requests (pickup_cell) WHERE status = 'open';
CREATE INDEX ride_requests_by_passenger ON ride_requests (passenger_id);

-- The captains who hold the card of an open request. Losing the rows in a crash only resends cards.
CREATE UNLOGGED TABLE request_recipients (
    request_id uuid NOT NULL,
    captain_id uuid NOT NULL,
    PRIMARY KEY (request_id, captain_id)
);

CREATE TABLE offers (
    id         uuid PRIMARY KEY,
    request_id uuid NOT NULL REFERENCES ride_requests,
    captain_id uuid NOT NULL REFERENCES users,
    price      integer NOT NULL,
    eta_s      integer NOT NULL,
    status     text NOT NULL CHECK (status IN ('sent', 'accepted', 'declined', 'expired')),
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX offers_one_outstanding_per_captain ON offers (captain_id) WHERE status = 'sent';
CREATE INDEX offers_by_request ON offers (request_id);
CREATE INDEX offers_by_captain ON offers (captain_id, created_at);

CREATE TABLE trips (
    id                uuid PRIMARY KEY,
    request_id        uuid NOT NULL UNIQUE REFERENCES ride_requests,
    passenger_id      uuid NOT NULL REFERENCES users,
    captain_id        uuid NOT NULL REFERENCES users,
    vehicle_id        uuid NOT NULL REFERENCES vehicles,
    code              text NOT NULL,
    fare              integer NOT NULL,
    commission        integer NOT NULL,
    status            text NOT NULL
        CHECK (status IN ('heading', 'arrived', 'on_trip', 'completed', 'cancelled')),
    cash_collected    boolean,
    cancelled_by      text CHECK (cancelled_by IN ('passenger', 'captain', 'reviewer')),
    cancel_reason     text,
    -- True for a passenger's late cancellation, and for a captain's that counts toward her lock.
    cancel_counted    boolean NOT NULL DEFAULT false,
    rating_skip_count integer NOT NULL DEFAULT 0,
    created_at        timestamptz NOT NULL,
    arrived_at        timestamptz,
    started_at        timestamptz,
    ended_at          timestamptz,
    CHECK ((ended_at IS NOT NULL) = (status IN ('completed', 'cancelled')))
);
CREATE UNIQUE INDEX trips_one_active_per_passenger ON trips (passenger_id) WHERE ended_at IS NULL;
CREATE UNIQUE INDEX trips_one_active_per_captain ON trips (captain_id) WHERE ended_at IS NULL;
CREATE INDEX trips_by_passenger ON trips (passenger_id, created_at, id);
CREATE INDEX trips_by_captain ON trips (captain_id, created_at, id);
CREATE INDEX trips_ended_by_passenger ON trips (passenger_id, ended_at) WHERE ended_at IS NOT NULL;
CREATE INDEX trips_ended_by_captain ON trips (captain_id, ended_at) WHERE ended_at IS NOT NULL;
CREATE INDEX trips_cancelled_late_by_passenger ON trips (passenger_id) WHERE cancelled_by = 'passenger' AND cancel_counted;

CREATE TABLE location_pings (
    trip_id     uuid NOT NULL,
    recorded_at timestamptz NOT NULL,
    captain_id  uuid NOT NULL,
    lat         double precision NOT NULL,
    lng         double precision NOT NULL,
    heading     double precision NOT NULL,
    PRIMARY KEY (trip_id, recorded_at)
);
CREATE INDEX location_pings_by_age ON location_pings USING brin (recorded_at);

CREATE TABLE messages (
    id        uuid PRIMARY KEY,
    trip_id   uuid NOT NULL REFERENCES trips,
    sender_id uuid NOT NULL REFERENCES users,
    body      text NOT NULL,
    sent_at   timestamptz NOT NULL,
    read_at   timestamptz
);
CREATE INDEX messages_by_trip ON messages (trip_id, sent_at, id);

CREATE TABLE ratings (
    trip_id    uuid PRIMARY KEY REFERENCES trips,
    rater_id   uuid NOT NULL REFERENCES users,
    ratee_id   uuid NOT NULL REFERENCES users,
    stars      integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    tags       jsonb NOT NULL,
    comment    text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ratings_by_ratee ON ratings (ratee_id, created_at);
CREATE INDEX ratings_by_age ON ratings (created_at);

CREATE TABLE trip_shares (
    token_hash bytea PRIMARY KEY,
    trip_id    uuid NOT NULL REFERENCES trips,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX trip_shares_by_trip ON trip_shares (trip_id);

-- Two users who are never matched again. Each pair is stored in both directions.
CREATE TABLE match_blocks (
    passenger_id uuid NOT NULL REFERENCES users,
    captain_id   uuid NOT NULL REFERENCES users,
    PRIMARY KEY (passenger_id, captain_id)
);
