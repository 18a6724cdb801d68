-- +goose Up
-- balance equals the sum of the captain's successful wallet_transactions.
CREATE TABLE wallets (
    captain_id uuid PRIMARY KEY REFERENCES users,
    balance    integer NOT NULL
);

CREATE TABLE bonuses (
    id           uuid PRIMARY KEY,
    title        text NOT NULL,
    target_trips integer NOT NULL CHECK (target_trips > 0),
    reward       integer NOT NULL CHECK (reward > 0),
    period_start timestamptz NOT NULL,
    period_end   timestamptz NOT NULL CHECK (period_end > period_start),
    created_at   timestamptz NOT NULL
);

CREATE TABLE wallet_transactions (
    id              uuid PRIMARY KEY,
    captain_id      uuid NOT NULL REFERENCES users,
    type            text NOT NULL CHECK (type IN ('topup', 'commission', 'bonus', 'adjustment')),
    amount          integer NOT NULL,
    status          text NOT NULL CHECK (status IN ('pending', 'success', 'failed')),
    provider        text CHECK (provider IN ('jazzcash', 'easypaisa')),
    provider_ref    text UNIQUE,
    failure         text,
    -- Set while an unpaid top-up is still checked with its provider.
    next_inquiry_at timestamptz,
    -- The number of callbacks that brought an inquiry forward.
    callback_count  integer NOT NULL DEFAULT 0,
    trip_id         uuid REFERENCES trips,
    bonus_id        uuid REFERENCES bonuses,
    note            text,
    created_at      timestamptz NOT NULL
);
CREATE UNIQUE INDEX wallet_transactions_one_commission_per_trip ON wallet_transactions (trip_id)
    WHERE type = 'commission';
CREATE UNIQUE INDEX wallet_transactions_one_reward_per_bonus ON wallet_transactions (bonus_id, captain_id)
    WHERE type = 'bonus';
CREATE INDEX wallet_transactions_by_captain ON wallet_transactions (captain_id, created_at, id);
CREATE INDEX wallet_transactions_by_next_inquiry ON wallet_transactions (next_inquiry_at)
    WHERE next_inquiry_at IS NOT NULL;
