-- +goose Up
CREATE TABLE users (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    google_subject TEXT UNIQUE,
    student_code TEXT NOT NULL UNIQUE,
    -- The sequence number of the user's latest attempt or record change.
    sync_sequence INTEGER NOT NULL DEFAULT 0,
    created_at DATETIME NOT NULL
) WITHOUT ROWID;

CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    expires_at DATETIME NOT NULL
) WITHOUT ROWID;

CREATE INDEX sessions_user ON sessions (user_id);

-- A code can precede its account, so this table has no foreign key to users.
CREATE TABLE sign_in_codes (
    email TEXT PRIMARY KEY,
    code_hash BLOB NOT NULL,
    try_count INTEGER NOT NULL,
    expires_at DATETIME NOT NULL
) WITHOUT ROWID;

-- +goose Down
DROP TABLE sign_in_codes;
DROP TABLE sessions;
DROP TABLE users;
