-- +goose Up
CREATE TABLE reports (
    id               uuid PRIMARY KEY,
    number           bigint GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
    user_id          uuid NOT NULL REFERENCES users,
    trip_id          uuid REFERENCES trips,
    -- The other party of the trip, who never sees the report.
    other_user_id    uuid REFERENCES users,
    category         text NOT NULL CHECK (category IN
        ('safety', 'behaviour', 'fare', 'lost_item', 'wallet', 'account', 'app', 'other')),
    source           text NOT NULL CHECK (source IN
        ('form', 'sos', 'safety_cancellation', 'early_end', 'unpaid_fare')),
    priority         integer NOT NULL GENERATED ALWAYS AS
        (CASE WHEN source = 'sos' THEN 0 WHEN category = 'safety' THEN 1 ELSE 2 END) STORED,
    description      text NOT NULL,
    cancel_reason    text,
    lat              double precision,
    lng              double precision,
    status           text NOT NULL CHECK (status IN ('open', 'in_review', 'closed')),
    assignee_id      uuid REFERENCES users,
    has_unread_reply boolean NOT NULL DEFAULT false,
    created_at       timestamptz NOT NULL,
    taken_at         timestamptz,
    closed_at        timestamptz,
    -- When the on-call number is next texted. It is null once the text is sent or the SOS is taken.
    escalate_at      timestamptz
);
CREATE UNIQUE INDEX reports_one_sos_per_trip ON reports (trip_id, user_id) WHERE source = 'sos';
CREATE INDEX reports_awaiting_escalation ON reports (escalate_at) WHERE escalate_at IS NOT NULL;
CREATE INDEX reports_queue ON reports (status, priority, created_at, id);
CREATE INDEX reports_by_closing ON reports (status, closed_at, id);
CREATE INDEX reports_by_category_and_closing ON reports (status, category, closed_at, id);
CREATE INDEX reports_by_user ON reports (user_id, created_at, id);
CREATE INDEX reports_by_other_user ON reports (other_user_id) WHERE other_user_id IS NOT NULL;
CREATE INDEX reports_by_trip ON reports (trip_id) WHERE trip_id IS NOT NULL;

CREATE TABLE report_replies (
    id           uuid PRIMARY KEY,
    number       bigint GENERATED ALWAYS AS IDENTITY,
    report_id    uuid NOT NULL REFERENCES reports,
    author_id    uuid NOT NULL REFERENCES users,
    from_support boolean NOT NULL,
    body         text NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX report_replies_by_report ON report_replies (report_id, number);

CREATE TABLE audit_entries (
    id          uuid PRIMARY KEY,
    number      bigint GENERATED ALWAYS AS IDENTITY,
    reviewer_id uuid NOT NULL REFERENCES users,
    action      text NOT NULL,
    report_id   uuid REFERENCES reports,
    subject_id  uuid REFERENCES users,
    note        text NOT NULL,
    amount      integer,
    created_at  timestamptz NOT NULL
);
CREATE INDEX audit_entries_by_report ON audit_entries (report_id, number) WHERE report_id IS NOT NULL;
CREATE INDEX audit_entries_by_subject ON audit_entries (subject_id, number) WHERE subject_id IS NOT NULL;
