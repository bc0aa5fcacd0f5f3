-- +goose Up
CREATE TABLE database_epoch (value TEXT NOT NULL);

INSERT INTO database_epoch (value) VALUES (lower(hex(randomblob(8))));

CREATE TABLE attempts (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    kind TEXT NOT NULL,
    subject_id TEXT,
    local_date TEXT NOT NULL,
    -- The regraded attempt, as the JSON of the SyncedAttempt schema.
    body TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE UNIQUE INDEX attempts_sequence ON attempts (user_id, sequence);

CREATE TABLE daily_activities (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    local_date TEXT NOT NULL,
    xp INTEGER NOT NULL,
    -- The part of xp that came from questions that the server could not grade.
    unverified_xp INTEGER NOT NULL,
    attempt_count INTEGER NOT NULL,
    is_streak_day BOOLEAN NOT NULL,
    PRIMARY KEY (user_id, local_date)
) WITHOUT ROWID;

CREATE TABLE records (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    fields TEXT NOT NULL,
    deleted BOOLEAN NOT NULL,
    sequence INTEGER NOT NULL,
    edit_session_id TEXT NOT NULL,
    edit_sequence INTEGER NOT NULL,
    other_edit_sequence INTEGER NOT NULL,
    PRIMARY KEY (user_id, collection, id)
);

CREATE UNIQUE INDEX records_sequence ON records (user_id, sequence);

CREATE TABLE applied_edits (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    edit_id TEXT NOT NULL,
    PRIMARY KEY (user_id, edit_id)
) WITHOUT ROWID;

-- +goose Down
DROP TABLE applied_edits;
DROP TABLE records;
DROP TABLE daily_activities;
DROP TABLE attempts;
DROP TABLE database_epoch;
