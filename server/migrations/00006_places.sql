-- +goose Up

-- Places that an operator adds to the bundled list. Servers search them in memory.
CREATE TABLE imported_places (
    key text PRIMARY KEY,
    name text NOT NULL,
    name_ur text NOT NULL,
    category text NOT NULL,
    region text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    aliases jsonb NOT NULL,
    population integer NOT NULL CHECK (population >= 0),
    source text NOT NULL
);

-- One row, whose number increases with each import that changes imported_places.
CREATE TABLE imported_places_revision (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    revision bigint NOT NULL
);
INSERT INTO imported_places_revision (revision) VALUES (0);
